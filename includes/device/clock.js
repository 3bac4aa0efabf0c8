import { whenDrawn } from './whenDrawn';

/** The real clock. `now` is monotonic; `date` is wall time, for stamps only. */
export const clock = {
    now: () => performance.now(),
    date: () => Date.now(),
    // Timers drop the fraction of a delay, which would make them early.
    setTimeout: (callback, delay) => setTimeout(callback, Math.max(0, Math.ceil(delay))),
    clearTimeout: handle => clearTimeout(handle),
    whenDrawn
};
