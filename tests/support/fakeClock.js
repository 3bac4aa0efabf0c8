/**
 * A clock that moves only when told to. With `frameMs`, timers fire only on display frames,
 * as React Native's do.
 */
export function createFakeClock({ frameMs = 0, epoch = Date.UTC(2027, 0, 1) } = {}) {
    const timers = new Map();
    let time = 0;
    let lastHandle = 0;

    function firesAt(delay) {
        const due = time + Math.max(0, delay);

        return frameMs ? Math.max(Math.ceil(due / frameMs - 1e-9), Math.floor(time / frameMs + 1e-9) + 1) * frameMs : due;
    }

    function fireNext(until) {
        let next = null;

        for (const timer of timers.values()) {
            if (timer.at <= until && (!next || timer.at < next.at)) {
                next = timer;
            }
        }

        if (next) {
            timers.delete(next.handle);
            time = Math.max(time, next.at);
            next.callback();
        }

        return next !== null;
    }

    function setTimer(callback, delay = 0) {
        lastHandle += 1;
        timers.set(lastHandle, { handle: lastHandle, callback, at: firesAt(delay) });

        return lastHandle;
    }

    function callAt(at, callback) {
        const handle = setTimer(callback, at - time);

        return () => timers.delete(handle);
    }

    const settle = () => new Promise(resolve => setImmediate(resolve));

    return {
        now: () => time,
        date: () => Math.round(epoch + time),
        setTimeout: setTimer,
        clearTimeout: handle => timers.delete(handle),
        whenDrawn(minimumMs, callback) {
            callback(time + minimumMs, callAt);

            return () => {};
        },
        liveTimers: () => timers.size,

        /** Lets time pass with the thread blocked: no timer fires. */
        block(ms) {
            time += ms;
        },

        advance(ms) {
            const until = time + ms;

            while (fireNext(until)) {
                // Each pass fires one timer.
            }
            time = Math.max(time, until);
        },

        /** Like `advance`, but lets promises settle between timers. */
        async run(ms) {
            const until = time + ms;

            do {
                await settle();
            } while (fireNext(until));
            time = Math.max(time, until);
        }
    };
}
