import fc from 'fast-check';

import { locate } from '../../includes/library/positions.js';
import { usualWidest } from '../../includes/player/layout/fitWord.js';
import { estimateWidth } from '../../includes/player/layout/ruler.js';
import { averageWidth, stretchAt } from '../../includes/player/layout/tape.js';
import { createPlayer } from '../../includes/player/player.js';
import { createSeekDrag } from '../../includes/player/seekDrag.js';
import { openBody, openBodyInPieces } from '../../includes/text/body.js';
import { prepareBody } from '../../includes/text/prepareBody.js';
import { createFakeClock } from '../support/fakeClock.js';
import { countingText } from '../support/testCatalog.js';
import { inPieces } from '../support/testLibrary.js';

const WORDS = 60000;
const { stored } = prepareBody([0, 20000, 40000].map(from => ({ title: '', text: countingText(from, from + 20000) })), { language: 'en' });
const { ends, assets } = inPieces(stored);
const whole = openBody(stored);

/** A player at 1000 wpm on a long text whose pieces each take `disk.ms` to read. */
async function reading(wordIndex = 0) {
    const clock = createFakeClock();
    const disk = { ms: 0, lost: new Set(), reads: [] };
    const saves = [];

    async function read(number) {
        disk.reads.push(number);
        await (disk.ms > 0 && new Promise(resolve => clock.setTimeout(resolve, disk.ms)));
        if (disk.lost.has(number)) {
            throw new Error('The piece is gone.');
        }

        return assets[number];
    }

    const body = await openBodyInPieces({ ends, read });
    const position = await locate(body, { wordIndex, finished: false });
    const settings = { wpm: 1000, punctuationPause: false };
    const player = createPlayer({ body, clock, position, settings, onSave: place => saves.push(place) });

    disk.ms = 30;

    return { player, body, clock, disk, saves, state: player.store.getState };
}

test('opening reads the header and the words round the place, however long the text', async () => {
    const { body, disk } = await reading(33333);

    expect(body.word(33333)).toBe('w33333');
    expect(ends.length).toBeGreaterThan(12);
    expect(disk.reads.length).toBeLessThanOrEqual(3);
});

test('the stream crosses pieces without losing a moment, and lets go of those far behind', async () => {
    const { player, body, clock, state } = await reading();

    player.play();
    await clock.run(15000 * 60);

    expect(state().wordIndex).toBe(15000);
    expect(() => body.word(1000)).toThrow('before they were loaded');
});

test('on a disk too slow to keep up, the stream waits and skips nothing', async () => {
    const { player, body, clock, disk, state } = await reading();
    const shown = [];

    disk.ms = 60000;
    player.store.subscribe(({ wordIndex }, before) => wordIndex !== before.wordIndex && shown.push(body.word(wordIndex)));
    player.play();
    await clock.run(600000);

    expect(state().wordIndex).toBeGreaterThan(6000);
    expect(state().wordIndex).toBeLessThan(10000);
    expect(shown.join(' ')).toBe(whole.slice(1, state().wordIndex + 1));
});

test('a far jump stands still until its words are there, and then lands as any other', async () => {
    const { player, clock, state, saves } = await reading(10);

    player.play();
    player.skipChapter(1);
    await clock.run(29);
    expect(state().wordIndex).toBe(10);
    await clock.run(600);
    expect(state()).toMatchObject({ wordIndex: 20000, status: 'playing', returnTo: 10 });
    expect(saves).toEqual([{ wordIndex: 20000, finished: false }]);
});

test('an interruption while a restart is loading lets it land, paused', async () => {
    const { player, clock, state } = await reading(50000);

    await Promise.all([player.body.cover(45000), player.body.cover(50000), clock.run(100)]);
    player.restart();
    player.interrupt();
    await clock.run(1000);

    expect(state()).toMatchObject({ status: 'paused', wordIndex: 0 });
    expect(clock.liveTimers()).toBe(0);
});

test.each([
    ['a rewind after a seek', player => [player.seek(50005), player.rewind()], 50000],
    ['a rewind after the other device\'s position', player => [player.follow({ wordIndex: 50000, finished: false }), player.rewind()], 49990],
    ['a second chapter jump', player => [player.skipChapter(1), player.skipChapter(1)], 40000],
    ['a jump after interrupted seeks', player => [player.seek(30000), player.interrupt(), player.seek(50000), player.interrupt(), player.forward()], 50010]
])('%s, made while loading, goes on from where the earlier move lands', async (name, steer, wordIndex) => {
    const { player, clock, saves } = await reading(5005);

    steer(player);
    await clock.run(200);

    expect(saves.at(-1)).toEqual({ wordIndex, finished: false });
});

test('a lost piece stops the player before it, says so, and keeps the place', async () => {
    const { player, body, clock, disk, state, saves } = await reading();

    disk.lost.add(2);
    player.play();
    await clock.run(1200000);

    expect(state()).toMatchObject({ status: 'paused', isDamaged: true });
    expect(body.word(saves.at(-1).wordIndex)).toBe(whole.word(state().wordIndex));
});

test('the progress bar shows the words under the finger without disturbing those on screen', async () => {
    const { player, body, clock } = await reading(10);
    const onPreview = jest.fn();
    const finger = createSeekDrag({ player, width: WORDS - 1, inset: 0, onPreview });

    [20000, 30000, 40000, 50000].forEach((x, at) => finger[at === 0 ? 'down' : 'move']({ x }));
    await clock.run(100);

    expect(onPreview).toHaveBeenLastCalledWith({ index: 50000, words: expect.stringMatching(/^W50000 w50001/) });
    expect(body.covers(10)).toBe(true);
});

test('under any steering, all that the screen asks for is loaded and right', async () => {
    const command = fc.oneof(
        fc.tuple(fc.constant('wait'), fc.constantFrom(5, 40, 700, 40000)),
        fc.tuple(fc.constantFrom('toggle', 'rewind', 'forward', 'goBack', 'restart', 'interrupt', 'stopSkipping')),
        fc.tuple(fc.constant('startSkipping'), fc.constantFrom('rewind', 'forward')),
        fc.tuple(fc.constant('seek'), fc.nat(WORDS)),
        fc.tuple(fc.constant('skipChapter'), fc.constantFrom(-1, 1)),
        fc.tuple(fc.constant('follow'), fc.record({ wordIndex: fc.nat(WORDS - 1), finished: fc.constant(false) }))
    );

    await fc.assert(fc.asyncProperty(fc.nat(WORDS - 1), fc.array(command, { maxLength: 25, size: 'max' }), async (start, commands) => {
        const { player, body, clock, state } = await reading(start);

        for (const [name, value] of commands) {
            await (name === 'wait' ? clock.run(value) : player[name](value));

            const at = state().wordIndex;
            const view = text => [text.word(at), usualWidest(text, at), averageWidth(text, stretchAt(text, at), estimateWidth)];

            expect(view(body)).toEqual(view(whole));
        }
        player.interrupt();
        await clock.run(1000);

        expect(state().isDamaged).toBe(false);
        expect(clock.liveTimers()).toBe(0);
    }), { numRuns: 40 });
});
