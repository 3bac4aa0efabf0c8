import { baseDelay } from './speed.js';

const SHORTEST_SHARE = 0.7;
const MOST_DEBT_MS = 250;

/**
 * Paces word mode. Each word is due at an absolute time, so timer error never adds up. Lateness is
 * paid back by the words that follow, each of which still keeps 70% of its time on screen.
 */
export function createWordPacer(stream) {
    const { body, clock, state } = stream;
    let due = 0;
    let stopWaitingForDraw = () => {};
    let stopWaitingForNext = () => {};

    function delayOfCurrent() {
        const { wordIndex, punctuationPause } = state();

        return baseDelay(stream.currentWpm()) * (punctuationPause ? body.factor(wordIndex) : 1);
    }

    /** The schedule starts from when the first word is drawn, so a slow start is no debt. */
    function keepFor(duration, share, isFirst = false) {
        stopWaitingForDraw = clock.whenDrawn(duration * share, (earliest, replaceAt) => {
            due = isFirst ? earliest : due + duration;
            stopWaitingForNext = replaceAt(Math.max(due, earliest), next);
            stream.rest();
        });
    }

    function next() {
        const { wordIndex, part } = state();
        const hasMoreParts = part + 1 < stream.partsOf(wordIndex);

        if (!hasMoreParts && wordIndex === body.wordCount - 1) {
            stream.finish();

            return;
        }

        due = Math.max(due, clock.now() - MOST_DEBT_MS);
        if (hasMoreParts) {
            stream.set({ part: part + 1 });
        } else {
            stream.reach(wordIndex + 1);
        }

        // A listener may have stopped the stream on hearing of this word.
        if (stream.isRunning()) {
            keepFor(delayOfCurrent(), state().wordIndex === body.wordCount - 1 ? 1 : SHORTEST_SHARE);
        }
    }

    return {
        start: landingMs => keepFor(Math.max(delayOfCurrent(), landingMs), 1, true),

        stop() {
            stopWaitingForDraw();
            stopWaitingForNext();
        }
    };
}
