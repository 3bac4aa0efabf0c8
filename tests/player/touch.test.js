import fc from 'fast-check';

import { createSeekDrag } from '../../includes/player/seekDrag.js';
import { createTouchSteering } from '../../includes/player/touch.js';
import { testPlayer } from '../support/testPlayer.js';

const at = (x, y = 96) => ({ x, y });

function playing(options) {
    const reader = testPlayer({ position: 55, wpm: 1000, ...options });
    const heard = { onSpeedSteps: jest.fn(), onLongPress: jest.fn(), onLeave: jest.fn() };
    const finger = createTouchSteering({ player: reader.player, clock: reader.clock, width: 192, ...heard });

    reader.player.play();

    return { ...reader, ...heard, finger };
}

test('a tap pauses on the word that showed at touch-down', () => {
    const { finger, clock, state } = playing();

    finger.down(at(96));
    clock.advance(300);
    finger.up(at(100));

    expect(state()).toMatchObject({ status: 'paused', wordIndex: 55 });
});

test.each([['right', 150, 50], ['left', 40, 60]])('a swipe %s jumps once from the word at touch-down, and does nothing else', (name, x, target) => {
    const { finger, clock, state, onSpeedSteps } = playing();

    finger.down(at(96));
    clock.advance(400);
    finger.move(at(x));
    finger.move(at(x, 20));
    finger.up(at(x, 20));

    expect(state()).toMatchObject({ status: 'playing', wordIndex: target });
    expect(onSpeedSteps).not.toHaveBeenCalled();
});

test('a flick too quick for any move event is still a swipe', () => {
    const { finger, index } = playing();

    finger.down(at(60));
    finger.up(at(150));

    expect(index()).toBe(50);
});

test('keeping the finger down after a swipe repeats it, and opens no menu', () => {
    const { finger, clock, index, onLongPress } = playing();

    finger.down(at(60));
    finger.move(at(120));
    clock.advance(800);

    expect(index()).toBe(30);
    expect(onLongPress).not.toHaveBeenCalled();
});

test('a slow swipe does not repeat while the finger is still travelling', () => {
    const { finger, clock, index } = playing();

    finger.down(at(30));
    for (let x = 40; x <= 170; x += 10) {
        finger.move(at(x));
        clock.advance(80);
    }

    expect(index()).toBe(50);
});

test('a vertical drag steps the speed both ways, and the stream runs on under it', () => {
    const { finger, clock, state, onSpeedSteps } = playing();

    finger.down(at(96, 140));
    finger.move(at(96, 100));
    clock.advance(120);
    expect(state().wordIndex).toBe(57);
    finger.move(at(170, 120));
    finger.up(at(170, 120));

    expect(onSpeedSteps.mock.calls).toEqual([[2], [-1]]);
    expect(state()).toMatchObject({ status: 'playing', cut: 0 });
});

test('a long press opens the menu on the word at touch-down, and is no tap', () => {
    const { finger, clock, state, onLongPress } = playing();

    finger.down(at(96));
    clock.advance(500);
    finger.up(at(160));

    expect(onLongPress).toHaveBeenCalledTimes(1);
    expect(state()).toMatchObject({ status: 'playing', wordIndex: 55 });
});

test('a swipe from the left edge leaves without rewinding', () => {
    const { finger, index, onLeave } = playing();

    finger.down(at(10));
    finger.move(at(90));

    expect(onLeave).toHaveBeenCalledTimes(1);
    expect(index()).toBe(55);
});

test('a tap on a word of the paused sentence moves there, and a later tap elsewhere plays', () => {
    const { player, finger, clock, state } = playing();
    const tap = () => [finger.down(at(96)), finger.up(at(96))];

    player.pause();
    finger.touchWord(52);
    tap();
    expect(state()).toMatchObject({ wordIndex: 52, status: 'paused' });
    finger.touchWord(57);
    clock.advance(1000);
    tap();
    expect(state()).toMatchObject({ wordIndex: 52, status: 'playing' });
});

test('a cancelled touch does nothing, and the stream runs on', () => {
    const { finger, clock, state } = playing();

    finger.down(at(96));
    finger.cancel();
    clock.advance(60);

    expect(state()).toMatchObject({ status: 'playing', wordIndex: 56 });
});

test('any one touch is at most one gesture, and leaves nothing held', () => {
    const point = fc.record({ x: fc.nat(192), y: fc.nat(192), wait: fc.nat(300) });

    fc.assert(fc.property(fc.array(point, { minLength: 1, maxLength: 8 }), path => {
        const { finger, clock, state, onSpeedSteps, onLongPress, onLeave } = playing({ position: 500 });

        finger.down(path[0]);
        path.forEach(each => {
            finger.move(each);
            clock.advance(each.wait);
        });
        finger.up(path.at(-1));

        const called = [onSpeedSteps, onLongPress].map(handler => handler.mock.calls.length > 0);

        expect([...called, state().cut > 0, state().status === 'paused'].filter(Boolean).length).toBeLessThanOrEqual(1);
        expect(onLeave.mock.calls.length).toBeLessThanOrEqual(1);
        expect(clock.liveTimers()).toBe(state().status === 'playing' ? 1 : 0);
    }));
});

test('dragging the progress bar holds the stream, previews, and seeks on release', () => {
    const { player, clock, state } = playing();
    const onPreview = jest.fn();
    const finger = createSeekDrag({ player, width: 120, inset: 10, onPreview });

    finger.down(at(60));
    finger.move(at(500));
    clock.advance(1000);
    expect(state().wordIndex).toBe(55);
    finger.up(at(35));

    expect(onPreview.mock.calls.flat()).toEqual([{ index: 600, words: expect.stringMatching(/^W600 /) }, { index: 1199, words: 'w1199.' }, null]);
    expect(state()).toMatchObject({ wordIndex: 300, status: 'playing', returnTo: 55 });
});
