import { clock } from '../../includes/device/clock';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DP = 32;

let screenChangedAt = -Infinity;
let startedAt = 0;
let lastTap = null;
let isSwallowing = false;

const pointOf = ({ nativeEvent }) => nativeEvent.changedTouches?.[0] ?? nativeEvent;

export function noteScreenChange() {
    screenChangedAt = clock.now();
}

function isSecondHalf(x, y) {
    return lastTap !== null
        && screenChangedAt >= lastTap.startedAt
        && clock.now() - lastTap.endedAt < DOUBLE_TAP_MS
        && Math.hypot(x - lastTap.pageX, y - lastTap.pageY) < DOUBLE_TAP_DP;
}

/**
 * Props for the root view. They swallow the second half of a double tap when the first has changed the screen,
 * and so put another button under the finger, such as a chapter row under a title.
 */
export const doubleTapGuard = {
    onStartShouldSetResponderCapture(event) {
        const { pageX, pageY } = pointOf(event);

        startedAt = clock.now();
        isSwallowing = isSecondHalf(pageX, pageY);

        return isSwallowing;
    },

    onTouchEndCapture(event) {
        const { pageX, pageY } = pointOf(event);

        lastTap = clock.now() - startedAt < DOUBLE_TAP_MS ? { pageX, pageY, startedAt, endedAt: clock.now() } : null;
        // A browser presses on the click that follows, whoever the responder is.
        if (isSwallowing && event.cancelable) {
            event.preventDefault();
        }
    }
};

/** The same guard for the `tracker` of a touch area, whose gestures do not ask the root view. */
export function guardTracker(tracker) {
    let isIgnoring = false;

    return {
        down(point) {
            isIgnoring = isSecondHalf(point.absoluteX, point.absoluteY);
            if (!isIgnoring) {
                tracker.down(point);
            }
        },
        move: point => isIgnoring || tracker.move(point),
        up: point => isIgnoring || tracker.up(point),
        cancel: tracker.cancel
    };
}
