import { testPlayer } from '../support/testPlayer.js';

test.each([[25, 20], [23, 20], [22, 10], [20, 10], [2, 0], [0, 0]])('rewind from word %i goes to %i', (position, target) => {
    const { player, index } = testPlayer({ position });

    player.rewind();

    expect(index()).toBe(target);
});

test.each([[20, 30], [29, 30], [1193, 1199], [1199, 1199]])('fast-forward from word %i goes to %i', (position, target) => {
    const { player, index } = testPlayer({ position });

    player.forward();

    expect(index()).toBe(target);
});

test('a jump keeps the playing or paused state', () => {
    const { player, status } = testPlayer({ position: 25 });

    player.play();
    player.rewind();
    expect(status()).toBe('playing');
    player.pause();
    player.forward();
    expect(status()).toBe('paused');
});

test('the landing word stays 600 ms, so a second rewind at 1000 wpm reaches the sentence before', () => {
    const { player, clock, index } = testPlayer({ position: 25, wpm: 1000 });

    player.play();
    player.rewind();
    clock.advance(599);
    expect(index()).toBe(20);
    player.rewind();
    expect(index()).toBe(10);
    clock.advance(600);
    expect(index()).toBe(11);
});

test('a held control repeats every 400 ms while the stream stands still, and saves once it settles', () => {
    const { player, clock, shown, saves } = testPlayer({ position: 55, wpm: 1000 });

    player.play();
    player.startSkipping('rewind');
    clock.advance(1100);
    expect(shown).toEqual([{ index: 50, at: 0 }, { index: 40, at: 400 }, { index: 30, at: 800 }]);
    expect(saves).toEqual([]);

    player.stopSkipping();
    expect(saves).toEqual([{ wordIndex: 30, finished: false }]);
    clock.advance(600);
    expect(shown.at(-1)).toEqual({ index: 31, at: 1700 });
});

describe('the end', () => {
    function finished() {
        const reader = testPlayer({ position: 1198 });

        reader.player.play();
        reader.clock.advance(400);

        return reader;
    }

    test('is saved as finished, and ignores play and fast-forward', () => {
        const { player, saves, status } = finished();

        player.toggle();
        player.forward();

        expect(status()).toBe('ended');
        expect(saves).toEqual([{ wordIndex: 1199, finished: true }]);
    });

    test('Restart plays from the first word', () => {
        const { player, state } = finished();

        player.restart();

        expect(state()).toMatchObject({ status: 'playing', wordIndex: 0 });
    });

    test('a jump back gives paused', () => {
        const { player, state, saves } = finished();

        player.rewind();

        expect(state()).toMatchObject({ status: 'paused', wordIndex: 1190 });
        expect(saves.at(-1)).toEqual({ wordIndex: 1190, finished: false });
    });

    test('a finished text reopens as ended', () => {
        expect(testPlayer({ position: { wordIndex: 1199, finished: true } }).status()).toBe('ended');
    });

    test('a saved position past the end opens on the last word, and is left as it was', () => {
        const { player, index, saves } = testPlayer({ position: 5000 });

        player.interrupt();

        expect(index()).toBe(1199);
        expect(saves).toEqual([]);
    });

    test('a one-word text plays, ends and restarts', () => {
        const { player, clock, status } = testPlayer({ text: 'Hello' });

        player.play();
        clock.advance(200);
        expect(status()).toBe('ended');
        player.restart();
        expect(status()).toBe('playing');
    });
});

describe('Back to where I was', () => {
    test('undoes a run of chapter jumps', () => {
        const { player, index, state } = testPlayer({ position: 123 });

        player.skipChapter(1);
        player.skipChapter(1);
        player.skipChapter(1);
        expect(index()).toBe(900);
        player.skipChapter(-1);
        expect(index()).toBe(400);
        player.goBack();
        expect(state()).toMatchObject({ wordIndex: 123, returnTo: null });
    });

    test('is offered after a long seek, and not after a short one', () => {
        const { player, state } = testPlayer({ position: 100 });

        player.seek(110);
        expect(state().returnTo).toBeNull();
        player.seek(700);
        expect(state().returnTo).toBe(110);
    });

    test('leads to the latest place that was really read, and goes once the reader has read on', () => {
        const { player, clock, state } = testPlayer();

        player.play();
        player.seek(500);
        clock.advance(600 + 29 * 200);
        player.seek(100);
        expect(state().returnTo).toBe(530);
        clock.advance(600 + 500 * 200);
        expect(state().returnTo).toBeNull();
    });
});

describe('saving', () => {
    test('happens every 20 words and on pause', () => {
        const { player, clock, saves } = testPlayer();

        player.play();
        clock.advance(45 * 200);
        player.pause();

        expect(saves.map(place => place.wordIndex)).toEqual([20, 40, 45]);
    });

    test('does not happen for merely opening a text or changing a setting', () => {
        const { player, saves } = testPlayer({ position: 40 });

        player.configure({ wpm: 500, mode: 'scroll' });
        player.interrupt();

        expect(saves).toEqual([]);
    });

    test('an interruption pauses, saves and lets go of a held control', () => {
        const { player, clock, state, saves } = testPlayer({ position: 5 });

        player.play();
        player.startSkipping('forward');
        player.interrupt();
        clock.advance(5000);

        expect(state()).toMatchObject({ status: 'paused', wordIndex: 10 });
        expect(saves).toEqual([{ wordIndex: 10, finished: false }]);
    });
});

test('a position from the other device moves a player that is not playing, and is not saved again', () => {
    const { player, state, saves } = testPlayer();

    player.follow({ wordIndex: 500, finished: false });
    expect(state()).toMatchObject({ wordIndex: 500, status: 'idle', returnTo: 0 });
    player.follow({ wordIndex: 1199, finished: true });
    expect(state().status).toBe('ended');
    expect(saves).toEqual([]);
});

test('one that arrives while playing moves nothing, and the next save replaces it', () => {
    const { player, saves } = testPlayer({ position: 500 });

    player.play();
    player.follow({ wordIndex: 800, finished: false });
    player.pause();

    expect(saves).toEqual([{ wordIndex: 500, finished: false }]);
});

test('10,000 words with no punctuation can still be rewound a little at a time', () => {
    const { player, index } = testPlayer({ text: 'drift '.repeat(10000), position: 5010 });

    player.rewind();

    expect(5010 - index()).toBeGreaterThan(0);
    expect(5010 - index()).toBeLessThanOrEqual(153);
});
