import { timeToEnd } from '../../includes/player/estimate.js';
import { bodyOf, durations, testPlayer } from '../support/testPlayer.js';

const rounded = shown => durations(shown).map(Math.round);

test('check 2: 30 words at 300 wpm without pauses take 6 s', () => {
    const { player, clock, shown } = testPlayer();

    player.play();
    clock.advance(7000);

    expect(shown[29]).toEqual({ index: 30, at: 6000 });
});

test('pauses multiply: ×2 at a sentence end, ×1.5 at a clause mark, ×1.3 for a long word', () => {
    const { player, clock, shown } = testPlayer({ text: 'Well, wonderful boats sank. Mr. Pike left immediately. End', punctuationPause: true });

    player.play();
    clock.advance(5000);

    expect(rounded(shown)).toEqual([300, 260, 200, 400, 200, 200, 200, 520]);
});

test('with the pause off every word gets the base delay', () => {
    const { player, clock, shown } = testPlayer({ text: 'Well, wonderful boats sank. End' });

    player.play();
    clock.advance(5000);

    expect(rounded(shown)).toEqual([200, 200, 200, 200]);
});

test('a new speed applies from the next word', () => {
    const { player, clock, shown } = testPlayer();

    player.play();
    clock.advance(250);
    player.configure({ wpm: 600 });
    clock.advance(350);

    expect(rounded(shown)).toEqual([200, 200, 100, 100]);
});

test('speeds do not add up across changes and pauses', () => {
    const { player, clock, index } = testPlayer();

    player.play();
    [310, 320, 330].forEach(wpm => player.configure({ wpm }));
    player.pause();
    [340, 600].forEach(wpm => player.configure({ wpm }));
    player.play();
    player.play();
    clock.advance(1050);

    expect(index()).toBe(10);
    expect(clock.liveTimers()).toBe(1);
});

test('resuming shows the current word for its full time', () => {
    const { player, clock, index } = testPlayer();

    player.play();
    clock.advance(390);
    player.pause();
    expect(clock.liveTimers()).toBe(0);
    player.play();
    clock.advance(199);
    expect(index()).toBe(1);
    clock.advance(1);
    expect(index()).toBe(2);
});

test('the last word gets its full time, even when the stream is late', () => {
    const { player, clock, status } = testPlayer({ text: 'Nearly done' });

    player.play();
    clock.block(300);
    clock.advance(199);
    expect(status()).toBe('playing');
    clock.advance(1);
    expect(status()).toBe('ended');
    expect(clock.liveTimers()).toBe(0);
});

test('Ease in starts each resume at 60% and is at full speed by the tenth word', () => {
    const { player, clock, shown } = testPlayer({ easeIn: true });

    player.play();
    clock.advance(4000);

    const times = durations(shown);

    expect(times[0]).toBeCloseTo(200 / 0.6);
    expect(times.slice(1, 10).every((time, at) => time < times[at])).toBe(true);
    expect(times[9]).toBeCloseTo(200);

    player.pause();
    player.play();
    clock.advance(400);
    expect(shown.at(-1).at).toBeCloseTo(4000 + 200 / 0.6);
});

test('each part of a huge token gets a word\'s time', () => {
    const { player, clock, state } = testPlayer();

    player.showsInParts(0, 3);
    player.play();
    clock.advance(400);
    expect(state()).toMatchObject({ wordIndex: 0, part: 2 });
    clock.advance(200);
    expect(state()).toMatchObject({ wordIndex: 1, part: 0 });
});

describe('the clock', () => {
    test.each([300, 600, 900, 1000])('does not drift at %i wpm on timers that fire only on frames', wpm => {
        const { player, clock, shown } = testPlayer({ wpm, frameMs: 1000 / 60 });

        player.play();
        clock.advance(1001 * 60000 / wpm);

        expect(Math.abs(shown[999].at - 1000 * 60000 / wpm)).toBeLessThan(17);
    });

    test('pays lateness back, and no word gets under 70% of its time', () => {
        const { player, clock, shown } = testPlayer();

        player.play();
        clock.block(350);
        clock.advance(1000);

        expect(rounded(shown)).toEqual([350, 140, 140, 170, 200, 200]);
    });

    test('forgives lateness beyond 250 ms, and skips no word', () => {
        const { player, clock, shown } = testPlayer();

        player.play();
        clock.block(5000);
        clock.advance(2000);

        expect(shown.map(word => word.index).slice(0, 11)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
        expect(shown[10].at).toBe(5000 - 250 + 10 * 200);
    });

    test('moves the progress about once a second, and at once on pause', () => {
        const { player, clock, state } = testPlayer({ wpm: 1000 });
        const seen = new Set();

        player.store.subscribe(({ progressIndex }) => seen.add(progressIndex));
        player.play();
        clock.advance(5500);
        expect(seen.size).toBe(6);
        player.pause();
        expect(state().progressIndex).toBe(state().wordIndex);
    });

    test('gives background work one turn just after each word, and any number when paused', async () => {
        const { player, clock, turns } = testPlayer();
        const times = [];

        player.play();
        await clock.run(50);
        [1, 2, 3, 4].forEach(() => turns.take().then(() => times.push(clock.now())));
        await clock.run(400);
        player.pause();
        await clock.run(1);

        expect(times).toEqual([200, 400, 450, 450]);
    });

    test('lets background work go on without timers while the app is hidden', async () => {
        const { turns } = testPlayer();
        const before = turns.take();

        turns.setHidden(true);

        await expect(Promise.all([before, turns.take()])).resolves.toHaveLength(2);
    });
});

describe('time estimates', () => {
    const text = 'Yes, no. Well, maybe. Stop, go. '.repeat(50);

    test('match the clock on heavily punctuated text', () => {
        const { player, clock, state, status } = testPlayer({ text, wpm: 400, punctuationPause: true });
        const estimate = timeToEnd(player.body, 0, state());

        player.play();
        clock.advance(estimate - 1);
        expect(status()).toBe('playing');
        clock.advance(2);
        expect(status()).toBe('ended');
    });

    test.each([
        ['scroll mode', { mode: 'scroll', wpm: 600 }, 30000],
        ['speech, at its upper limit', { speaking: true, wpm: 1000 }, 45000],
        ['speech, at its lower limit', { speaking: true, wpm: 60 }, 180000]
    ])('count words at one speed in %s', (name, settings, ms) => {
        expect(timeToEnd(bodyOf(text), 0, { mode: 'drip', punctuationPause: true, ...settings })).toBe(ms);
    });
});
