/**
 * Waits for the change just made to be drawn, then calls back with the earliest time at which replacing it
 * leaves it `minimumMs` on screen. Returns a function that cancels the wait.
 *
 * React commits a store change in a microtask, and the UI thread draws it however busy JavaScript then is.
 */
export function whenDrawn(minimumMs, callback) {
    let isWanted = true;

    Promise.resolve().then(() => isWanted && callback(performance.now() + minimumMs));

    return () => {
        isWanted = false;
    };
}
