const FRAME_MS = 1000 / 60;
const MARGIN_MS = 1;

/**
 * See whenDrawn.js. A browser draws on the JavaScript thread, so a busy spell can come between a change and
 * its frame. Time on screen is therefore also counted in frames, from the one that really showed it.
 */
export function whenDrawn(minimumMs, callback) {
    let committedAt = 0;

    queueMicrotask(() => {
        committedAt = performance.now();
    });

    const request = requestAnimationFrame(frameAt => {
        const lastFrameNeeded = frameAt + (Math.ceil(minimumMs / FRAME_MS) - 1) * FRAME_MS;

        callback(Math.max(committedAt + minimumMs, lastFrameNeeded) + MARGIN_MS);
    });

    return () => cancelAnimationFrame(request);
}
