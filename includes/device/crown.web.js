import { host } from './host';
import { createStepCounter } from './stepCounter';

const NOTCH = 100;
// By `deltaMode`: a notch is 100 pixels, three lines or one page.
const PIXELS_PER_UNIT = [1, NOTCH / 3, NOTCH];

/** On a watch page, the mouse wheel is the crown. */
export function onCrown(handler) {
    const count = createStepCounter(NOTCH);

    function turn(event) {
        // With Ctrl, and in a pinch, the wheel zooms the page.
        if (event.ctrlKey) {
            return;
        }

        const pixels = -event.deltaY * PIXELS_PER_UNIT[event.deltaMode];

        event.preventDefault();

        if (pixels !== 0) {
            handler({ steps: count(pixels, event.timeStamp), pixels });
        }
    }

    if (host.isWatch) {
        window.addEventListener('wheel', turn, { capture: true, passive: false });
    }

    return () => window.removeEventListener('wheel', turn, { capture: true });
}
