import { angleOfSpeed, createDialDrag, pointAtAngle, speedAtAngle } from '../../includes/player/dial.js';

const RADIUS = 86;

function dial() {
    const speeds = [];
    const drag = createDialDrag(192, wpm => speeds.push(wpm));
    const at = (angle, radius = RADIUS) => ({ x: 96 + pointAtAngle(angle, radius).x, y: 96 + pointAtAngle(angle, radius).y });

    return { speeds, drag, at };
}

test('every speed from 60 to 1000 has its place on the ring, in order', () => {
    const speeds = Array.from({ length: 95 }, (_, step) => 60 + step * 10);

    expect(speeds.map(wpm => speedAtAngle(angleOfSpeed(wpm)))).toEqual(speeds);
    expect([speedAtAngle(-135), speedAtAngle(135)]).toEqual([60, 1000]);
});

test('on a 192 dp watch, a finger within 6 dp of 300 lands on 300', () => {
    const { speeds, drag, at } = dial();
    const degrees = 6 / RADIUS * 180 / Math.PI;

    drag.down(at(angleOfSpeed(300) - degrees));
    drag.move(at(angleOfSpeed(300) + degrees));

    expect(speeds).toEqual([300, 300]);
});

test.each([[1, 1000], [-1, 60]])('dragging on through the gap (%i) stays at %i', (direction, end) => {
    const { speeds, drag, at } = dial();

    drag.down(at(direction * 135));
    for (let angle = 140; angle < 300; angle += 10) {
        drag.move(at(direction * angle));
    }

    expect(new Set(speeds)).toEqual(new Set([end]));
});

test('a touch in the gap or inside the ring turns nothing', () => {
    const { speeds, drag, at } = dial();

    [at(180), at(0, 30)].forEach(start => {
        drag.down(start);
        drag.move(at(20));
        drag.up();
    });

    expect(speeds).toEqual([]);
});
