import { chooseVoice } from '../../includes/player/chooseVoice.js';
import { speechRate } from '../../includes/player/speed.js';
import { utteranceAt } from '../../includes/player/utterance.js';
import { BEHAVIOURS, STAND_IN_VOICES } from '../support/speechStandIn.js';
import { bodyOf, testPlayer } from '../support/testPlayer.js';

const text = 'The tide went out at noon. We walked over the sand. Nobody spoke.';
const [voice] = STAND_IN_VOICES;

function speaking(options) {
    const reader = testPlayer({ text, voice, ...options });

    reader.player.play();

    return { ...reader, said: () => reader.speech.spoken.map(utterance => utterance.text) };
}

test.each([[60, 0.5], [100, 0.5], [250, 1.25], [400, 2], [1000, 2]])('%i wpm is spoken at rate %f', (wpm, rate) => {
    expect(speechRate(wpm)).toBe(rate);
});

test.each(['drip', 'scroll'])('in %s mode each sentence is spoken once, and the word follows the boundaries', mode => {
    const { clock, speech, said, shown, status } = speaking({ mode, engine: { wordMs: 700 } });

    clock.advance(13 * 700);

    expect(said()).toEqual(['The tide went out at noon.', 'We walked over the sand.', 'Nobody spoke.']);
    expect(speech.spoken[0]).toMatchObject({ rate: 1.5, voice });
    expect(shown).toEqual(Array.from({ length: 12 }, (_, at) => ({ index: at + 1, at: (at + 1) * 700 })));
    expect(status()).toBe('ended');
});

test('pause stops the voice, and resume speaks the rest of the sentence', () => {
    const { player, clock, speech, said } = speaking();

    clock.advance(650);
    player.pause();
    expect(speech.sounding()).toBe(0);
    player.play();

    expect(said().at(-1)).toBe('went out at noon.');
});

test('a jump stops the voice, and speaks from the landing word after its 600 ms', () => {
    const { player, clock, speech, said } = speaking();

    player.forward();
    clock.advance(599);
    expect(speech.sounding()).toBe(0);
    clock.advance(1);

    expect(said().at(-1)).toBe('We walked over the sand.');
});

test('a speed change speaks again once the control has settled', () => {
    const { player, clock, speech } = speaking();

    [310, 320, 330, 340].forEach(wpm => {
        player.configure({ wpm });
        clock.advance(100);
    });
    expect(speech.spoken).toHaveLength(1);
    clock.advance(250);

    expect(speech.spoken.slice(1)).toEqual([{ text: 'went out at noon.', rate: 1.7, voice }]);
});

test('neither a mode switch nor a speed change past the limit breaks into the sentence', () => {
    const { player, clock, speech } = speaking({ wpm: 500 });

    player.configure({ mode: 'scroll' });
    player.configure({ wpm: 600 });
    clock.advance(1000);

    expect(speech.spoken).toHaveLength(1);
});

test('speech turns off and on in mid-sentence', () => {
    const { player, clock, speech, said, index } = speaking();

    clock.advance(300);
    player.configure({ voice: null });
    expect(speech.sounding()).toBe(0);
    clock.advance(400);
    expect(index()).toBe(3);
    player.configure({ voice });

    expect(said().at(-1)).toBe('out at noon.');
});

describe('without boundaries', () => {
    test('the word runs on timing at the clamped rate, and waits at the end of the sentence', () => {
        const { clock, shown, index } = speaking({ wpm: 1000, engine: { ...BEHAVIOURS['no boundaries'], wordMs: 500 } });

        clock.advance(2999);
        expect(index()).toBe(5);
        clock.advance(701);

        expect(shown.slice(5)).toEqual([3000, 3150, 3300, 3450, 3600].map((at, step) => ({ index: 6 + step, at })));
    });

    test('a voice that is faster than the timing is caught up with at the next sentence', () => {
        const { clock, index } = speaking({ wpm: 100, engine: { ...BEHAVIOURS['no boundaries'], wordMs: 200 } });

        clock.advance(1200);

        expect(index()).toBe(6);
    });

    test('an engine that marks only the start of each utterance counts as sending none', () => {
        const { clock, index } = speaking({ engine: { boundaries: () => [0], wordMs: 300 } });

        clock.advance(1800 + 650);

        expect(index()).toBe(9);
    });
});

describe('a troubled engine', () => {
    test.each([['fails', 0], ['never starts', 0], ['never finishes', 5]])('that %s pauses the player on its word, with a note', (name, wordIndex) => {
        const { clock, speech, state } = speaking({ engine: BEHAVIOURS[name] });

        clock.advance(15000);

        expect(state()).toMatchObject({ status: 'paused', wordIndex, speechNote: 'failed' });
        expect(speech.sounding()).toBe(0);
        expect(clock.liveTimers()).toBe(0);
    });

    test('that starts late is waited for, and the reader is told', () => {
        const { clock, state } = speaking({ engine: BEHAVIOURS['starts late'] });

        clock.advance(9999);
        expect(state()).toMatchObject({ status: 'playing', wordIndex: 0, speechNote: 'starting' });
        clock.advance(301);
        expect(state()).toMatchObject({ wordIndex: 1, speechNote: null });
    });

    test('that calls back after stop moves nothing', () => {
        const { player, clock, state } = speaking({ engine: BEHAVIOURS['calls back after stop'] });

        clock.advance(300);
        player.pause();
        clock.advance(10000);

        expect(state()).toMatchObject({ status: 'paused', wordIndex: 1 });
    });
});

describe('boundary offsets', () => {
    test.each([
        ['quotes', '“Wait,” he said softly', 'he', 'he'],
        ['an opening quote', 'He said “wait here” softly', 'wait', '“wait'],
        ['a dash', 'The harbour—silent now—slept', 'silent', 'silent'],
        ['emoji', 'We 👨‍👩‍👧 love 🎉 boats', 'boats', 'boats'],
        ['the middle of a word', 'A well-fed cat', 'fed', 'well-fed'],
        ['the space before a word', 'A fat cat', ' cat', 'cat']
    ])('find the word with %s', (name, sentence, spokenFrom, word) => {
        const body = bodyOf(sentence);
        const utterance = utteranceAt(body, 0);

        expect(utterance.text).toBe(sentence);
        expect(body.word(utterance.wordAt(sentence.indexOf(spokenFrom)))).toBe(word);
    });

    test('find the run that holds each Chinese character', () => {
        const sentence = '我们明天早上去海边看日出。';
        const body = bodyOf(sentence);
        const utterance = utteranceAt(body, 0);

        expect(utterance.text).toBe(sentence);
        [...sentence].forEach((character, at) => expect(body.word(utterance.wordAt(at))).toContain(character));
    });

    test('may repeat within a word, skip words or come out of order', () => {
        const { clock, shown } = speaking({ engine: { boundaries: () => [0, 4, 6, 14, 9, 21] } });

        clock.advance(1700);

        expect(shown.map(word => word.index)).toEqual([1, 3, 5]);
    });

    test('a sentence too long for the engine is spoken in pieces, with no word lost', () => {
        const long = `${'x'.repeat(99)} `.repeat(100).trim();
        const { clock, said } = speaking({ text: long });

        clock.advance(100 * 300);

        expect(said().every(piece => piece.length < 4000)).toBe(true);
        expect(said().join(' ')).toBe(long);
    });
});

describe('choosing a voice', () => {
    test.each([
        ['the reader\'s choice', { storedId: 'ash', textLanguage: 'en' }, 'ash'],
        ['the reader\'s choice for a text of unknown language', { storedId: 'lucia', textLanguage: null }, 'lucia'],
        ['the text\'s language before the reader\'s choice', { storedId: 'ash', textLanguage: 'es-MX' }, 'lucia'],
        ['the text\'s region', { textLanguage: 'en_GB' }, 'ash'],
        ['the device\'s language when the stored voice has gone', { storedId: 'gone', deviceLanguage: 'es-AR' }, 'lucia']
    ])('takes %s', (name, wishes, identifier) => {
        expect(chooseVoice(STAND_IN_VOICES, { deviceLanguage: 'en-US', ...wishes }).identifier).toBe(identifier);
    });

    test('gives none when there is none', () => {
        expect(chooseVoice([], { storedId: 'ash', deviceLanguage: 'en-US' })).toBeNull();
    });
});
