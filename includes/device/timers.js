// Timers drop the fraction of a delay, which would make them early.
export const setTimer = (callback, delay) => setTimeout(callback, Math.max(0, Math.ceil(delay)));

/** Calls back at `time` on the monotonic clock. Returns a function that cancels it. */
export function callAt(time, callback) {
    const timer = setTimer(callback, time - performance.now());

    return () => clearTimeout(timer);
}
