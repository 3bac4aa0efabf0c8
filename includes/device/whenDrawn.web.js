import { callAt } from './timers';

const FRAME_MS = 1000 / 60;
// A frame that starts this close to the next one's time cannot be drawn before it.
const LEAST_DRAW_MS = 1;

/** The start of the frame that `time` falls in. A frame that a busy spell held up still carries the `stamp` at which it was due. */
const frameAt = (time, stamp) => stamp + Math.max(0, Math.floor((time - stamp) / FRAME_MS)) * FRAME_MS;

/**
 * Calls back at `time`, but not before the frame due at `lastFrame` is over. Asking for that frame uses it up:
 * a browser that had nothing to draw at its start would otherwise draw a later change in it.
 */
function callAfterFrame(lastFrame, time, callback) {
    const justBefore = lastFrame - FRAME_MS / 2;
    const overAt = lastFrame + FRAME_MS;
    let cancel = time > overAt ? callAt(time, callback) : callAt(justBefore, awaitFrame);

    function awaitFrame() {
        if (performance.now() > overAt) {
            callback();

            return;
        }

        const request = requestAnimationFrame(stamp => {
            if (frameAt(performance.now(), stamp) > justBefore) {
                cancel = callAt(time, callback);
            } else {
                awaitFrame();
            }
        });

        cancel = () => cancelAnimationFrame(request);
    }

    return () => cancel();
}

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
        timer = setTimeout(callback, 0, committedAt + minimumMs, (time, replace) => callAfterFrame(lastFrame, time, replace));

        // Read last, as near to the drawing as it can be.
        const lastFrame = frameAt(performance.now() + LEAST_DRAW_MS, stamp) + (Math.ceil(minimumMs / FRAME_MS) - 1) * FRAME_MS;
    });

    return () => {
        cancelAnimationFrame(request);
        clearTimeout(timer);
    };
}
