/** The real clock. `now` is monotonic; `date` is wall time, for stamps only. */
export const clock = {
    now: () => performance.now(),
    date: () => Date.now(),
    setTimeout: (callback, delay) => setTimeout(callback, delay),
    clearTimeout: handle => clearTimeout(handle)
};
