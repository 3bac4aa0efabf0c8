import { useRef } from 'react';

import { clock } from '../../includes/device/clock';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DP = 32;

function tapOf({ target, nativeEvent }) {
    const { pageX, pageY } = nativeEvent.changedTouches?.[0] ?? nativeEvent;

    return { target, x: pageX, y: pageY, at: clock.now() };
}

/**
 * Props for the root view. They swallow the second half of a double tap when the first has put another
 * button under the finger, such as a chapter row under a title. Two taps on one button both count.
 */
export function useDoubleTapGuard() {
    const last = useRef(null);
    const startedAt = useRef(0);
    const isSwallowing = useRef(false);

    return {
        onStartShouldSetResponderCapture(event) {
            const [first, second] = [last.current, tapOf(event)];

            startedAt.current = second.at;
            isSwallowing.current = first !== null
                && second.at - first.at < DOUBLE_TAP_MS
                && Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DP
                && second.target !== first.target;

            return isSwallowing.current;
        },

        onTouchEndCapture(event) {
            last.current = clock.now() - startedAt.current < DOUBLE_TAP_MS ? tapOf(event) : null;
            // A browser presses on the click that follows, whoever the responder is.
            if (isSwallowing.current && event.cancelable) {
                event.preventDefault();
            }
        }
    };
}
