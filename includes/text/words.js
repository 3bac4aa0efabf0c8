import { createPassage, GAP, WORDS_A_STEP } from './passage.js';
import { JOINED } from './tidy.js';

const EXTRA_SPACES = / {2,}/g;

/** Splits a tidy text into the words of a passage, yielding the fraction done. The first word starts a paragraph. */
export function* splitWords(text) {
    const mostWords = Math.ceil(text.length / 2);
    const spaces = new Int32Array(mostWords + 1);
    const gaps = new Uint8Array(mostWords).fill(GAP.space);
    const lines = [''];
    let count = 0;
    let nextStep = WORDS_A_STEP;
    let gap = GAP.paragraph;

    for (const rawLine of text.split('\n')) {
        let line = rawLine.trim();

        if (line === '') {
            gap = GAP.paragraph;
            continue;
        }

        if (line[0] === JOINED) {
            gap = GAP.none;
            line = line.slice(1);
        }

        const lineStart = spaces[count] + 1;
        let space = -1;

        gaps[count] = gap;
        gap = GAP.line;

        do {
            const wordStart = space + 1;

            space = line.indexOf(' ', wordStart);

            if (space === wordStart) {
                line = line.replace(EXTRA_SPACES, ' ');
                space = line.indexOf(' ', wordStart);
            }

            spaces[++count] = lineStart + (space < 0 ? line.length : space);

            if (count === nextStep) {
                nextStep += WORDS_A_STEP;
                yield (spaces[count] - 1) / text.length;
            }
        } while (space >= 0);

        lines.push(line);
    }

    return createPassage(lines.join(' '), spaces, gaps.subarray(0, count));
}
