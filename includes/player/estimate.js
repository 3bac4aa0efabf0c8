import { baseDelay, spokenWpm } from './speed.js';

/** How long the words from `from` to the end take, in ms, as the player would really pace them. */
export function timeToEnd(body, from, { wpm, mode, punctuationPause, speaking }) {
    const words = body.wordCount - from;

    if (speaking) {
        return words * baseDelay(spokenWpm(wpm));
    }

    return (mode === 'drip' && punctuationPause ? body.factorSum(from, body.wordCount) : words) * baseDelay(wpm);
}
