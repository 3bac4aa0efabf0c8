import { createDeadlines } from './deadlines.js';
import { baseDelay, speechRate, spokenWpm } from './speed.js';
import { utteranceAt } from './utterance.js';

const START_LIMIT_MS = 15000;
const SLOW_START_MS = 700;
const FIRST_BOUNDARY_MS = 400;
const SETTLE_MS = 350;
const STALL_MARGIN_MS = 5000;
// Generous, since digits and Chinese characters take far longer to say than letters do.
const STALL_MS_PER_CHARACTER = 250;

/** Lets a voice set the pace, a sentence at a time. */
export function createSpeechPacer(stream, speech) {
    const { body, clock, state } = stream;
    const deadlines = createDeadlines(clock);
    let current = null;
    // Unknown until the engine has sent a boundary, or finished a sentence without one.
    let sendsBoundaries = null;

    function watchForStall() {
        const allowance = current.charactersFrom(state().wordIndex) * STALL_MS_PER_CHARACTER / current.rate;

        deadlines.set('stall', clock.now() + STALL_MARGIN_MS + allowance, stream.fail);
    }

    function stepByTiming(due, notBefore = 0) {
        if (current && state().wordIndex < current.to - 1) {
            deadlines.set('step', Math.max(due, notBefore), () => {
                stream.reach(state().wordIndex + 1);
                stepByTiming(due + current?.wordMs, clock.now() + current?.wordMs * 0.7);
            });
        }
    }

    function onStart() {
        if (current.hasStarted) {
            return;
        }

        current.hasStarted = true;
        deadlines.cancel('slowStart');
        stream.set({ speechNote: null });
        watchForStall();
        if (!sendsBoundaries) {
            stepByTiming(clock.now() + current.wordMs, sendsBoundaries === null ? clock.now() + FIRST_BOUNDARY_MS : 0);
        }
    }

    function onBoundary(charIndex) {
        const index = current.wordAt(charIndex);
        // The first real boundary corrects any guess that timing has made; after that the display only moves on.
        const moves = current.hasMoved ? index > state().wordIndex : index !== state().wordIndex;

        onStart();
        // Some engines mark nothing but the start of an utterance.
        if (index === current.from && sendsBoundaries === false) {
            return;
        }

        sendsBoundaries = true;
        current.hasMoved ||= index > current.from;
        deadlines.cancel('step');
        if (moves) {
            stream.reach(index);
        }
        if (current) {
            watchForStall();
        }
    }

    function onDone() {
        const { from, to, hasMoved } = current;

        if (to - from > 2) {
            sendsBoundaries = hasMoved;
        }
        if (to === body.wordCount) {
            stream.finish();

            return;
        }

        stream.reach(to);
        if (stream.isRunning()) {
            speak();
        }
    }

    function speak() {
        const { wordIndex, wpm, voice } = state();
        const utterance = { ...utteranceAt(body, wordIndex), rate: speechRate(wpm), wordMs: baseDelay(spokenWpm(wpm)), hasMoved: false };
        const ifCurrent = callback => value => current === utterance && callback(value);

        current = utterance;
        deadlines.cancelAll();
        deadlines.set('stall', clock.now() + START_LIMIT_MS, stream.fail);
        deadlines.set('slowStart', clock.now() + SLOW_START_MS, () => stream.set({ speechNote: 'starting' }));
        speech.speak(utterance.text, {
            voice,
            rate: utterance.rate,
            onStart: ifCurrent(onStart),
            onBoundary: ifCurrent(onBoundary),
            onDone: ifCurrent(onDone),
            onError: ifCurrent(stream.fail)
        });
    }

    function stop() {
        current = null;
        deadlines.cancelAll();
        speech.stop();
        stream.set({ speechNote: null });
    }

    return {
        start(landingMs) {
            if (landingMs > 0) {
                deadlines.set('landing', clock.now() + landingMs, speak);
            } else {
                speak();
            }
        },

        stop,

        /** An utterance keeps its rate, so a new speed means speaking again, once the control has settled. */
        retune() {
            if (current && current.rate !== speechRate(state().wpm)) {
                deadlines.set('settle', clock.now() + SETTLE_MS, () => {
                    stop();
                    speak();
                });
            } else {
                deadlines.cancel('settle');
            }
        }
    };
}
