import { createLinePacer } from './linePacer.js';
import { createSpeechPacer } from './speechPacer.js';
import { createWordPacer } from './wordPacer.js';

const PROGRESS_EVERY_MS = 1000;
const EASE_FROM = 0.6;
const EASE_WORDS = 10;

/**
 * Moves the position forward while text plays, through whichever pacer the settings call for. The
 * pacers share the `stream` object below, and only one of them runs at a time.
 */
export function createStream({ body, clock, speech, turns, store, onWord, onRest, onFinish, onSpeechFailure }) {
    const state = store.getState;
    let running = null;
    let wordsSinceResume = 0;
    let progressShownAt = 0;
    let longWord = { index: -1, parts: 1 };

    const stream = {
        body,
        clock,
        state,
        set(patch) {
            if (Object.keys(patch).some(key => patch[key] !== state()[key])) {
                store.setState(patch);
            }
        },
        isRunning: () => running !== null,
        partsOf: index => (longWord.index === index ? longWord.parts : 1),
        finish: onFinish,
        fail: onSpeechFailure,

        currentWpm() {
            const eased = Math.min(1, EASE_FROM + (1 - EASE_FROM) * wordsSinceResume / (EASE_WORDS - 1));

            return state().wpm * (state().easeIn ? eased : 1);
        },

        reach(wordIndex) {
            const passed = wordIndex - state().wordIndex;
            const showsProgress = clock.now() - progressShownAt >= PROGRESS_EVERY_MS;

            wordsSinceResume += Math.max(0, passed);
            progressShownAt = showsProgress ? clock.now() : progressShownAt;
            store.setState(showsProgress ? { wordIndex, part: 0, progressIndex: wordIndex } : { wordIndex, part: 0 });
            onWord(passed);
            // A voice keeps its own time, so nothing has to wait for a gap.
            if (running === pacers.speech) {
                onRest();
            }
        },

        /** Called once a word is on screen, when the next one is furthest off. */
        rest() {
            if (!onRest()) {
                turns.giveOne();
            }
        }
    };

    const pacers = { drip: createWordPacer(stream), scroll: createLinePacer(stream), speech: createSpeechPacer(stream, speech) };

    return {
        start(landingMs) {
            running = state().speaking ? pacers.speech : pacers[state().mode];
            progressShownAt = clock.now();
            turns.ration(running !== pacers.speech);
            running.start(landingMs);
        },

        stop() {
            const stopping = running;

            if (stopping) {
                running = null;
                stopping.stop();
                turns.ration(false);
            }
        },

        isRunning: stream.isRunning,
        retune: pacers.speech.retune,
        lineReached: pacers.scroll.lineReached,

        easeInAgain() {
            wordsSinceResume = 0;
        },

        /** The view says when a token is too big for the screen; each of its parts then gets a word's time. */
        showsInParts(index, parts) {
            longWord = { index, parts };
        }
    };
}
