import { ABBREVIATION, classifyDot } from './abbreviations.js';
import { endsSentence } from './boundaries.js';
import { firstKind } from './characters.js';
import { BULLETS, nextListMarker } from './lists.js';
import { finalMark, MARK, markOfCharacter } from './marks.js';
import { GAP, WORDS_A_STEP } from './passage.js';

const MAX_SENTENCE_WORDS = 150;
const OPENS = new RegExp(`^[\\p{Ps}\\p{Pd}\\p{Sm}“‘«‹¿¡*#${BULLETS}]`, 'u');
const FOOTNOTE = /^\[[\d,–-]{1,12}\]$/;
const [LETTER_A, LETTER_Z, COMMA] = [...'az,'].map(character => character.charCodeAt(0));

const hasContent = word => firstKind(word) !== 0;

// A closing quote, a further mark, an emoji or a footnote number that stands alone belongs to the sentence before it.
const trails = word => hasContent(word) ? word[0] === '[' && FOOTNOTE.test(word) : !OPENS.test(word);

// Where to cut a run that has grown too long: after its last clause mark, else at its last line break, else here.
function findCut(gaps, marks, start, here) {
    let lineBreak = 0;

    for (let index = here; index > start; index--) {
        if (marks[index - 1] === MARK.clause) {
            return index;
        }

        lineBreak ||= gaps[index] === GAP.line ? index : 0;
    }

    return lineBreak || here;
}

// Passes over the words that no rule has to look at: those inside a paragraph that end in a small letter or a comma.
function skipOrdinaryWords({ text, spaces, gaps }, marks, from, to) {
    const { paragraph } = GAP;
    let index = from;

    for (; index < to && gaps[index] !== paragraph; index++) {
        const last = text.charCodeAt(spaces[index + 1] - 1);

        if (last === COMMA) {
            marks[index] = MARK.clause;
        } else if (last < LETTER_A || last > LETTER_Z) {
            break;
        }
    }

    return index;
}

function createSentenceFinder(passage) {
    const { gaps, length } = passage;
    const starts = new Uint8Array(length);
    const marks = new Uint8Array(length);
    const hasBullets = [...BULLETS].some(bullet => passage.text.includes(bullet));
    let runStart = 0;
    // The sentence's first word with a letter or digit in it, or -1 before there is one.
    let firstContent = -1;
    // A mark that may have ended the sentence. The next word that does not trail it decides.
    let candidate = null;
    let listMarker = null;

    function startsListItem(index, word) {
        return word === listMarker
            || (hasBullets && BULLETS.includes(word[0]))
            || (word === '1.' && passage.word(index - 1).endsWith(':'));
    }

    function markStart(index, word) {
        const startsParagraph = gaps[index] === GAP.paragraph;
        let isStart = startsParagraph || (firstContent >= 0 && startsListItem(index, word));

        if (candidate && (isStart || !trails(word))) {
            isStart ||= endsSentence(passage, candidate, index);

            if (isStart) {
                marks[candidate.at] = candidate.mark;
            }

            candidate = null;
        }

        if (isStart) {
            runStart = index;
            firstContent = -1;
            listMarker = nextListMarker(word) ?? (startsParagraph ? null : listMarker);
        } else if (index - runStart === MAX_SENTENCE_WORDS) {
            runStart = findCut(gaps, marks, runStart, index);
        }

        starts[runStart] = 1;
    }

    function markEnd(index, word) {
        const mark = finalMark(word);

        marks[index] = mark;

        if (mark === MARK.clause && markOfCharacter(word[word.length - 1]) === MARK.clause) {
            candidate = null;
        } else if (mark > MARK.clause && firstContent >= 0 && index + 1 < length) {
            const before = index > firstContent ? passage.word(index - 1) : '';
            const abbreviation = mark === MARK.dot ? classifyDot(word, before, passage.word(index + 1)) : ABBREVIATION.none;
            const isSpacedEllipsis = candidate && word === '.';

            candidate = { start: firstContent, at: index, mark: isSpacedEllipsis ? MARK.ellipsis : mark, abbreviation };
            marks[index] = abbreviation === ABBREVIATION.none ? mark : MARK.none;
        }
    }

    return {
        starts,
        marks,

        /** Reads the word at `index` and any ordinary ones after it. Returns the index of the next word to read. */
        read(index) {
            const word = passage.word(index);

            markStart(index, word);

            if (firstContent < 0 && hasContent(word)) {
                firstContent = index;
            }

            markEnd(index, word);

            if (candidate || firstContent < 0 || hasBullets) {
                return index + 1;
            }

            return skipOrdinaryWords(passage, marks, index + 1, Math.min(length, runStart + MAX_SENTENCE_WORDS));
        }
    };
}

/**
 * Finds the sentences of a passage, yielding the fraction done. Returns `starts` (1 where a word begins a sentence)
 * and `marks` (the mark that each word pauses for).
 */
export function* findSentences(passage) {
    const { starts, marks, read } = createSentenceFinder(passage);

    for (let index = 0; index < passage.length;) {
        const stepEnd = Math.min(passage.length, index + WORDS_A_STEP);

        while (index < stepEnd) {
            index = read(index);
        }

        yield index / passage.length;
    }

    return { starts, marks };
}
