import { clamp, MAX_WPM, MIN_WPM, WPM_STEP } from './speed.js';

/** Angles are in degrees, clockwise from the top. The gap is at the bottom. */
const DIAL_END = 135;

// Everyday speeds get more of the ring, and round numbers more again, so that a finger lands on them.
const shareOf = wpm => (wpm <= 500 ? 2 : 1) * (wpm % 50 === 0 ? 4 : 1);

const SPEEDS = Array.from({ length: (MAX_WPM - MIN_WPM) / WPM_STEP + 1 }, (_, step) => MIN_WPM + step * WPM_STEP);
const shareUpTo = wpm => SPEEDS.filter(speed => speed <= wpm).reduce((sum, speed) => sum + shareOf(speed), 0);
const DEGREES_PER_SHARE = 2 * DIAL_END / shareUpTo(MAX_WPM);
const ENDS = SPEEDS.map(wpm => shareUpTo(wpm) * DEGREES_PER_SHARE - DIAL_END);

export const angleOfSpeed = wpm => ENDS[SPEEDS.indexOf(wpm)] - shareOf(wpm) * DEGREES_PER_SHARE / 2;

export const speedAtAngle = angle => SPEEDS[ENDS.findIndex(end => angle < end)] ?? MAX_WPM;

export function pointAtAngle(angle, radius) {
    return { x: radius * Math.sin(angle * Math.PI / 180), y: -radius * Math.cos(angle * Math.PI / 180) };
}

const RING_FROM = 0.62;
const MIDDLE = 0.45;
const DEAD_CENTRE = 0.2;
const END_SLACK = 8;
const SWIPE_SHARE = 0.25;

/**
 * Follows a finger round a dial of the given width. It counts the whole turn, so it never jumps across the gap.
 * A finger that goes rightward through the middle instead calls `onSwipeAway`, if that is given.
 */
export function createDialDrag(size, onSpeed, onSwipeAway) {
    let turned = null;
    let start = null;

    function polar({ x, y }) {
        const dx = x - size / 2;
        const dy = size / 2 - y;

        return { angle: Math.atan2(dx, dy) * 180 / Math.PI, reach: Math.hypot(dx, dy) / (size / 2) };
    }

    function move(point) {
        const { angle, reach } = polar(point);
        const isSwipe = start && point.x - start.x > Math.max(size * SWIPE_SHARE, 2 * Math.abs(point.y - start.y)) && reach < MIDDLE;

        if (isSwipe && onSwipeAway) {
            end();
            onSwipeAway();
        } else if (turned !== null && reach > DEAD_CENTRE) {
            turned += ((angle - turned) % 360 + 540) % 360 - 180;
            onSpeed(speedAtAngle(clamp(turned, -DIAL_END, DIAL_END)));
        }
    }

    function end() {
        turned = null;
        start = null;
    }

    return {
        down(point) {
            const { angle, reach } = polar(point);

            start = point;
            turned = reach >= RING_FROM && Math.abs(angle) <= DIAL_END + END_SLACK ? angle : null;
            move(point);
        },
        move,
        up: end,
        cancel: end
    };
}
