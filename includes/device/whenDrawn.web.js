import { callAt } from './timers';

const FRAME_MS = 1000 / 60;
// A frame that starts this close to the next one's time cannot be drawn before it.
const LEAST_DRAW_MS = 0.5;

/** When the running frame counts as drawn. One that a busy spell held up still carries the `stamp` at which it was due. */
const frameTime = stamp => stamp + Math.floor((performance.now() + LEAST_DRAW_MS - stamp) / FRAME_MS) * FRAME_MS;

/**
 * Calls back at `time`, but not before the frame due at `lastFrame` is over. Asking for that frame uses it up:
 * a browser that had nothing to draw at its start would otherwise draw a later change in it.
 */
function callAfterFrame(lastFrame, time, callback) {
    const justBefore = lastFrame - FRAME_MS / 2;
    let cancel = time > lastFrame + FRAME_MS ? callAt(time, callback) : callAt(justBefore, awaitFrame);

    function awaitFrame() {
        const request = requestAnimationFrame(stamp => {
            if (frameTime(stamp) > justBefore) {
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
        const lastFrame = frameTime(stamp) + (Math.ceil(minimumMs / FRAME_MS) - 1) * FRAME_MS;

        timer = setTimeout(callback, 0, committedAt + minimumMs, (time, replace) => callAfterFrame(lastFrame, time, replace));
    });

    return () => {
        cancelAnimationFrame(request);
        clearTimeout(timer);
    };
}
