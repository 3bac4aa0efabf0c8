const FRAME_MS = 1000 / 60;
// A frame can start a little after it is due, and would then take in a change made in between.
const FRAME_MARGIN_MS = 6;

/**
 * See whenDrawn.js. A browser draws on the JavaScript thread, so a busy spell can come between a change and
 * its frame. Time on screen is therefore also counted in frames, from the one that really showed it.
 */
export function whenDrawn(minimumMs, callback) {
    let committedAt = 0;
    let timer = null;

    queueMicrotask(() => {
        committedAt = performance.now();
    });

    const request = requestAnimationFrame(stamp => {
        // A frame that a busy spell held up still carries the time at which it was due.
        const frameAt = stamp + Math.floor((performance.now() - stamp) / FRAME_MS) * FRAME_MS;
        const lastFrameNeeded = frameAt + (Math.ceil(minimumMs / FRAME_MS) - 1) * FRAME_MS;

        timer = setTimeout(callback, 0, Math.max(committedAt + minimumMs, lastFrameNeeded + FRAME_MARGIN_MS));
    });

    return () => {
        cancelAnimationFrame(request);
        clearTimeout(timer);
    };
}
