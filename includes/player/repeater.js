const REPEAT_MS = 400;

/** Repeats an action while a control is held. */
export function createRepeater(clock, interval = REPEAT_MS) {
    let timer = null;
    let firstRepeat = null;

    function arm(action, delay) {
        clock.clearTimeout(timer);
        timer = clock.setTimeout(() => {
            firstRepeat = null;
            arm(action, interval);
            action();
        }, delay);
    }

    return {
        /** Acts now, again after 400 ms, and then at the interval. */
        start(action) {
            firstRepeat = action;
            arm(action, REPEAT_MS);
            action();
        },

        /** Starts the wait for the first repeat again. */
        postpone() {
            if (firstRepeat) {
                arm(firstRepeat, REPEAT_MS);
            }
        },

        stop() {
            firstRepeat = null;
            clock.clearTimeout(timer);
        }
    };
}
