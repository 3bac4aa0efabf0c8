const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60000;

/** Calls `onTimeout(item)` for items that stay unanswered, less often each time. One timer runs, and none when nothing is watched. */
export function createRetries(clock, onTimeout) {
    const watched = new Map();
    let timer = null;

    function arm() {
        if (timer !== null) {
            clock.clearTimeout(timer);
        }
        const due = [...watched.values()].reduce((soonest, { dueAt }) => Math.min(soonest, dueAt), Infinity);

        timer = watched.size > 0 ? clock.setTimeout(fire, Math.max(1, due - clock.now())) : null;
    }

    function wait(item, timeouts) {
        watched.set(item, { timeouts, dueAt: clock.now() + Math.min(FIRST_WAIT_MS * 2 ** timeouts, LONGEST_WAIT_MS) });
    }

    function fire() {
        for (const [item, { timeouts, dueAt }] of watched) {
            if (dueAt <= clock.now()) {
                wait(item, timeouts + 1);
                onTimeout(item);
            }
        }
        arm();
    }

    return {
        /** Starts the wait afresh. */
        watch(item) {
            wait(item, 0);
            arm();
        },

        forget(item) {
            if (watched.delete(item)) {
                arm();
            }
        },

        timeoutsOf: item => watched.get(item)?.timeouts ?? 0
    };
}
