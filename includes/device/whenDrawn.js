import { callAt } from './timers';

/**
 * Waits for the change just made to be drawn, then calls back with the earliest time at which replacing it
 * leaves it `minimumMs` on screen, and with `replaceAt(time, replace)` to schedule that. Both this function and
 * `replaceAt` return one that cancels their wait.
 *
 * React commits a store change in a microtask, and hands it to the UI thread once all microtasks are done.
 * That thread then draws it, however busy JavaScript is.
 */
export function whenDrawn(minimumMs, callback) {
    let committedAt = 0;

    Promise.resolve().then(() => {
        committedAt = performance.now();
    });

    const timer = setTimeout(() => callback(committedAt + minimumMs, callAt), 0);

    return () => clearTimeout(timer);
}
