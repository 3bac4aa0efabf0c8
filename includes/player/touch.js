const LONG_PRESS_MS = 500;
const TAP_SLOP = 12;
const SWIPE_DISTANCE = 24;
const DRAG_DISTANCE = 16;
const DP_PER_SPEED_STEP = 20;
const LEAVING_EDGE = 0.1;
// A word hears of a touch just before or just after the reading area does.
const SAME_TOUCH_MS = 150;

/**
 * Turns one finger on the reading area into one gesture. The stream stands still from touch-down, so
 * each gesture acts from the word that the reader saw. `onLongPress` and `onLeave` are optional.
 */
export function createTouchSteering({ player, clock, width, onSpeedSteps, onLongPress, onLeave }) {
    let touch = null;
    let timer = null;
    let touchedWord = null;

    function become(gesture) {
        clock.clearTimeout(timer);
        touch.gesture = gesture;
    }

    function longPress() {
        become('spent');
        onLongPress();
    }

    function decide(dx, dy) {
        if (Math.abs(dx) >= SWIPE_DISTANCE && Math.abs(dx) > Math.abs(dy)) {
            if (dx > 0 && touch.isAtEdge && onLeave) {
                become('spent');
                player.pause();
                onLeave();
            } else {
                become('swipe');
                touch.travel = Math.abs(dx);
                player.startSkipping(dx > 0 ? 'rewind' : 'forward');
            }
        } else if (Math.abs(dy) >= DRAG_DISTANCE && Math.abs(dy) >= Math.abs(dx)) {
            become('drag');
            player.release('touch');
        } else if (Math.hypot(dx, dy) > TAP_SLOP) {
            become('moving');
        }
    }

    function cancel() {
        clock.clearTimeout(timer);
        if (touch?.gesture === 'swipe') {
            player.stopSkipping();
        }
        touch = null;
        player.release('touch');
    }

    function move({ x, y }) {
        if (!touch) {
            return;
        }

        const dx = x - touch.x;
        const dy = y - touch.y;

        if (touch.gesture === 'tap' || touch.gesture === 'moving') {
            decide(dx, dy);
        }

        if (touch?.gesture === 'drag') {
            const steps = Math.round(-dy / DP_PER_SPEED_STEP);

            if (steps !== touch.steps) {
                onSpeedSteps(steps - touch.steps);
                touch.steps = steps;
            }
        } else if (touch?.gesture === 'swipe' && Math.abs(dx) > touch.travel + TAP_SLOP / 2) {
            // A finger that is still travelling is a slow swipe, not yet a hold.
            touch.travel = Math.abs(dx);
            player.postponeRepeat();
        }
    }

    return {
        down({ x, y }) {
            cancel();
            touch = { x, y, at: clock.now(), gesture: 'tap', steps: 0, isAtEdge: x < width * LEAVING_EDGE };
            player.hold('touch');
            timer = clock.setTimeout(onLongPress ? longPress : () => become('spent'), LONG_PRESS_MS);
        },

        /** The finger came down on a word of the paused sentence, so a tap moves there instead of playing. */
        touchWord(index) {
            touchedWord = { index, at: clock.now() };
        },

        move,

        up(point) {
            move(point);
            if (touch?.gesture === 'tap' && Math.abs(touchedWord?.at - touch.at) < SAME_TOUCH_MS) {
                player.seek(touchedWord.index);
                touchedWord = null;
            } else if (touch?.gesture === 'tap') {
                player.toggle();
            }
            cancel();
        },

        cancel
    };
}
