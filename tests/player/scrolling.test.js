import { testPlayer } from '../support/testPlayer.js';

function scrolling(options) {
    const reader = testPlayer({ mode: 'scroll', ...options });

    reader.player.play();

    return { ...reader, reach: index => reader.player.lineReached(reader.state().cut, index) };
}

test('the line runs at the set speed with no timer, and the word under the marker is the position', () => {
    const { clock, state, saves, reach } = scrolling({ punctuationPause: true });

    reach(9);
    expect(state()).toMatchObject({ wordIndex: 9, lineWpm: 300 });
    reach(20);
    expect(saves).toEqual([{ wordIndex: 20, finished: false }]);
    expect(clock.liveTimers()).toBe(0);
});

test('a new speed applies from the next word', () => {
    const { player, state, reach } = scrolling();

    player.configure({ wpm: 500 });
    expect(state().lineWpm).toBe(300);
    reach(1);
    expect(state().lineWpm).toBe(500);
});

test('Ease in slows the line too', () => {
    const { state, reach } = scrolling({ easeIn: true });

    expect(state().lineWpm).toBe(180);
    reach(9);
    expect(state().lineWpm).toBe(300);
});

test('a report that was under way during a pause or a jump moves nothing', () => {
    const { player, clock, state, index, reach } = scrolling({ position: 25 });
    const { cut } = state();

    player.pause();
    reach(26);
    expect(index()).toBe(25);
    player.play();
    player.rewind();
    clock.advance(600);
    player.lineReached(cut, 26);
    expect(index()).toBe(20);
});

test('the line stands still for 600 ms after a jump', () => {
    const { player, clock, state } = scrolling();

    player.forward();
    clock.advance(599);
    expect(state().lineWpm).toBe(0);
    clock.advance(1);
    expect(state().lineWpm).toBe(300);
});

test('the text ends once its last word has passed the marker', () => {
    const { state, reach } = scrolling({ position: 1198 });

    reach(1199);
    expect(state().status).toBe('playing');
    reach(1200);
    expect(state()).toMatchObject({ status: 'ended', wordIndex: 1199, lineWpm: 0 });
});

test('switching mode keeps the word and goes on playing, both ways', () => {
    const { player, clock, state } = testPlayer({ position: 120 });

    player.play();
    player.configure({ mode: 'scroll' });
    clock.advance(2000);
    expect(state()).toMatchObject({ wordIndex: 120, status: 'playing', lineWpm: 300 });
    player.configure({ mode: 'drip' });
    expect(state()).toMatchObject({ wordIndex: 120, lineWpm: 0 });
    clock.advance(600);
    expect(state().wordIndex).toBe(121);
});
