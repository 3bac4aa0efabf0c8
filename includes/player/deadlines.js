/** Several named deadlines on one timer. */
export function createDeadlines(clock) {
    const pending = new Map();
    let timer = null;

    function arm() {
        const [first] = [...pending].sort(([, a], [, b]) => a.at - b.at);

        clock.clearTimeout(timer);
        if (first) {
            const [name, { at, action }] = first;

            timer = clock.setTimeout(() => {
                pending.delete(name);
                arm();
                action();
            }, at - clock.now());
        }
    }

    return {
        set(name, at, action) {
            pending.set(name, { at, action });
            arm();
        },

        cancel(name) {
            pending.delete(name);
            arm();
        },

        cancelAll() {
            pending.clear();
            arm();
        }
    };
}
