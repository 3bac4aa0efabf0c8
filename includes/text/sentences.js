import { ABBREVIATION, classifyDot } from './abbreviations.js';
import { endsSentence } from './boundaries.js';
import { findAlphanumeric } from './characters.js';
import { isBullet, nextListMarker } from './lists.js';
import { finalMark, MARK } from './marks.js';
import { GAP, WORDS_A_STEP } from './words.js';

export const MAX_SENTENCE_WORDS = 150;

const OPENS = /^[\p{Ps}\p{Pd}\p{Sm}“‘«‹¿¡*#•‣⁃◦▪●]/u;
const FOOTNOTE = /^\[[\d,–-]{1,12}\]$/;

const hasContent = word => findAlphanumeric(word) < word.length;

// A closing quote, a further mark, an emoji or a footnote number that stands alone belongs to the sentence before it.
const trails = word => hasContent(word) ? FOOTNOTE.test(word) : !OPENS.test(word);

// Where to cut a run that has grown too long: after its last clause mark, else at its last line break, else here.
function findCut({ gaps, marks }, start, here) {
    let lineBreak = 0;

    for (let index = here; index > start; index--) {
        if (marks[index - 1] === MARK.clause) {
            return index;
        }

        lineBreak ||= gaps[index] === GAP.line ? index : 0;
    }

    return lineBreak || here;
}

/**
 * Finds the sentences in `{ words, gaps }`, yielding the fraction done. Returns `starts` (1 where a word begins a
 * sentence) and `marks` (the mark that each word pauses for).
 */
export function* findSentences({ words, gaps }) {
    const starts = new Uint8Array(words.length);
    const marks = new Uint8Array(words.length);
    const passage = { words, gaps, marks };
    let lastStart = 0;
    let firstContent = -1;
    let candidate = null;
    let listMarker = null;

    for (let index = 0; index < words.length; index++) {
        const word = words[index];
        let isStart = gaps[index] === GAP.paragraph;

        if (isStart) {
            listMarker = null;
        } else if (word === listMarker || (firstContent >= 0 && isBullet(word))) {
            isStart = true;
        }

        if (candidate && (isStart || !trails(word))) {
            isStart ||= endsSentence(passage, candidate, index);

            if (isStart) {
                marks[candidate.at] = candidate.mark;
            }

            candidate = null;
        }

        if (isStart) {
            lastStart = index;
            firstContent = -1;
            starts[index] = 1;
            listMarker = nextListMarker(word) ?? listMarker;
        } else if (index - lastStart === MAX_SENTENCE_WORDS) {
            lastStart = findCut(passage, lastStart, index);
            starts[lastStart] = 1;
        }

        if (firstContent < 0 && hasContent(word)) {
            firstContent = index;
        }

        const mark = finalMark(word);

        marks[index] = mark;

        if (mark === MARK.clause) {
            candidate = null;
        } else if (mark !== MARK.none && firstContent >= 0) {
            const isLast = index + 1 === words.length;
            const abbreviation = mark === MARK.dot && !isLast
                ? classifyDot(word, index > firstContent ? words[index - 1] : '', words[index + 1])
                : ABBREVIATION.none;

            candidate = { start: firstContent, at: index, mark: word === '.' && candidate ? MARK.ellipsis : mark, abbreviation };

            if (abbreviation !== ABBREVIATION.none) {
                marks[index] = MARK.none;
            }
        }

        if ((index + 1) % WORDS_A_STEP === 0) {
            yield index / words.length;
        }
    }

    return { starts, marks };
}
