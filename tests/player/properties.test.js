import fc from 'fast-check';

import { baseDelay } from '../../includes/player/speed.js';
import { BEHAVIOURS, STAND_IN_VOICES } from '../support/speechStandIn.js';
import { testPlayer } from '../support/testPlayer.js';

const word = fc.constantFrom('a', 'tide', 'Boats', 'sank.', 'Why?', 'well,', 'extraordinary', '“Go!”', 'Mr.', 'up—down', '\n\n');
const chapters = fc.array(fc.array(word, { maxLength: 60, size: 'max' }).map(words => `So ${words.join(' ')}`), { minLength: 1, maxLength: 3 });
const call = (name, argument = fc.constant()) => argument.map(value => ({ name, value }));

const commands = voices => fc.array(fc.oneof(
    { weight: 8, arbitrary: call('wait', fc.integer({ min: 1, max: 1500 })) },
    { weight: 3, arbitrary: call('play') },
    call('block', fc.integer({ min: 1, max: 600 })),
    ...['pause', 'toggle', 'rewind', 'forward', 'restart', 'goBack', 'interrupt', 'stopSkipping'].map(name => call(name)),
    call('startSkipping', fc.constantFrom('rewind', 'forward')),
    call('hold', fc.constant('touch')),
    call('release', fc.constant('touch')),
    call('seek', fc.integer({ min: -10, max: 250 })),
    call('skipChapter', fc.constantFrom(-1, 1)),
    call('configure', fc.record({
        wpm: fc.constantFrom(60, 250, 400, 1000),
        mode: fc.constantFrom('drip', 'drip', 'scroll'),
        punctuationPause: fc.boolean(),
        easeIn: fc.boolean(),
        voice: fc.constantFrom(...voices)
    }, { requiredKeys: [] }))
), { maxLength: 60, size: 'max' });

function perform({ player, clock }, { name, value }) {
    ({ wait: clock.advance, block: clock.block }[name] ?? player[name])(value);
}

function letGo({ player }) {
    player.stopSkipping();
    player.release('touch');
}

test('under any steering the index stays in range, one timer at most is live, and the place is saved', () => {
    fc.assert(fc.property(chapters, commands([null]), (text, sequence) => {
        const reader = testPlayer({ text });

        sequence.forEach(command => {
            perform(reader, command);
            expect(reader.index()).toBeGreaterThanOrEqual(0);
            expect(reader.index()).toBeLessThan(reader.player.body.wordCount);
            expect(reader.clock.liveTimers()).toBeLessThanOrEqual(1);
        });
        reader.player.interrupt();

        expect(reader.clock.liveTimers()).toBe(0);
        expect(reader.saves.at(-1)?.wordIndex ?? 0).toBe(reader.index());
    }));
});

test('under any steering and any stalls, the clock skips no word and cuts none below 70%', () => {
    fc.assert(fc.property(chapters, commands([null]), fc.constantFrom(0, 1000 / 60), (text, sequence, frameMs) => {
        const reader = testPlayer({ text, frameMs });
        let since = 0;
        let fastest = 300;

        reader.player.store.subscribe((now, before) => {
            const moved = now.wordIndex !== before.wordIndex;

            if (moved && now.cut === before.cut) {
                expect(now.wordIndex).toBe(before.wordIndex + 1);
                expect(reader.clock.now() - since).toBeGreaterThanOrEqual(0.7 * baseDelay(fastest) - 1e-6);
            }
            since = moved ? reader.clock.now() : since;
            fastest = moved ? now.wpm : Math.max(fastest, now.wpm);
        });
        sequence.forEach(command => perform(reader, command));
        letGo(reader);
        reader.player.configure({ mode: 'drip' });
        reader.player.play();
        reader.clock.advance(3600000);

        expect(reader.status()).toBe('ended');
    }));
});

describe.each(Object.entries(BEHAVIOURS))('with a speech engine that is %s', (name, engine) => {
    test('steering never overlaps utterances, leaves one sounding, or sticks in playing', () => {
        fc.assert(fc.property(chapters, commands([null, ...STAND_IN_VOICES]), (text, sequence) => {
            const reader = testPlayer({ text, engine, voice: STAND_IN_VOICES[0] });
            const { player, clock, speech, state } = reader;
            const speak = speech.speak;
            let latest = null;

            // Whatever a replaced or stopped utterance calls must change nothing.
            speech.speak = (sentence, { voice, rate, ...callbacks }) => {
                const watched = Object.entries(callbacks).map(([event, callback]) => [event, value => {
                    const before = state();
                    const isStale = latest !== callbacks || (speech.sounding() === 0 && !['onDone', 'onError'].includes(event));

                    callback(value);
                    expect(isStale && state() !== before).toBe(false);
                }]);

                expect(speech.sounding()).toBe(0);
                latest = callbacks;
                speak(sentence, { voice, rate, ...Object.fromEntries(watched) });
            };

            sequence.forEach(command => {
                perform(reader, command);
                expect(speech.sounding()).toBeLessThanOrEqual(state().status === 'playing' && state().speaking ? 1 : 0);
                expect(clock.liveTimers() - speech.ownTimers()).toBeLessThanOrEqual(1);
            });
            letGo(reader);
            player.configure({ voice: STAND_IN_VOICES[0] });
            clock.advance(3600000);

            expect(state().status).not.toBe('playing');
            expect(speech.sounding()).toBe(0);
        }));
    });
});
