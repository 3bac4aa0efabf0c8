import { setTimer } from './timers';
import { whenDrawn } from './whenDrawn';

/** The real clock. `now` is monotonic; `date` is wall time, for stamps only. */
export const clock = {
    now: () => performance.now(),
    date: () => Date.now(),
    setTimeout: setTimer,
    clearTimeout: handle => clearTimeout(handle),
    whenDrawn
};
