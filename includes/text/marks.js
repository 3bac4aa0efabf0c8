import { isAlphanumeric, isLowSurrogate, KIND, kindAt } from './characters.js';
import { PACE } from './format.js';

/** The mark that a word ends in. From `dot` up they can end a sentence, and `fullStop` does whatever follows. */
export const MARK = { none: 0, clause: 1, dot: 2, ellipsis: 3, exclamation: 4, fullStop: 5 };

const MARKS = new Map([
    [MARK.clause, ',;:，、；：､﹐﹑﹔﹕،؛\u0387՝፣፤፥፦၊៖᠂'],
    [MARK.dot, '.'],
    [MARK.ellipsis, '…‥⋯'],
    [MARK.exclamation, '!?‼⁇⁈⁉‽\u037E'],
    [MARK.fullStop, '。｡．！？﹒﹖﹗؟۔।॥։׃።፧။។៕།᠃᙮']
].flatMap(([mark, characters]) => [...characters].map(character => [character, mark])));

const LONGEST_SHORT_WORD = 8;
const LONGEST_FOOTNOTE = 20;
const FOOTNOTE = /\[(?:[\d,–-]+|[a-z])\]$/i;
const GREEK = /[\u0370-\u03FF\u1F00-\u1FFF]/;

// Normalised Greek has these in place of its own question mark and raised dot.
const GREEK_MARKS = new Map([[';', MARK.exclamation], ['·', MARK.clause]]);

export const markOfCharacter = character => MARKS.get(character) ?? MARK.none;

/** The offset of a word's final mark, looking through quotes, brackets, dashes, emoji and footnote numbers; else -1. */
export function findFinalMark(word) {
    for (let offset = word.length - 1; offset >= 0 && !isAlphanumeric(kindAt(word, offset)); offset--) {
        if (MARKS.has(word[offset]) || GREEK_MARKS.has(word[offset])) {
            return offset;
        }

        if (word[offset] === ']') {
            offset -= (FOOTNOTE.exec(word.slice(Math.max(0, offset - LONGEST_FOOTNOTE), offset + 1))?.[0].length ?? 1) - 1;
        }
    }

    return -1;
}

export function finalMark(word) {
    const offset = findFinalMark(word);

    if (offset < 0) {
        return MARK.none;
    }

    const character = word[offset];

    if (GREEK_MARKS.has(character) && GREEK.test(word.slice(Math.max(0, offset - 2), offset))) {
        return GREEK_MARKS.get(character);
    }

    return character === '.' && word[offset - 1] === '.' ? MARK.ellipsis : markOfCharacter(character);
}

function isLong(word) {
    let start = 0;
    let end = word.length;
    let codePoints = 0;

    while (end > 0 && kindAt(word, end - 1) === KIND.punctuation) {
        end--;
    }

    while (start < end && kindAt(word, start) === KIND.punctuation) {
        start++;
    }

    if (end - start <= LONGEST_SHORT_WORD) {
        return false;
    }

    for (let offset = start; offset < end && codePoints <= LONGEST_SHORT_WORD; offset++) {
        codePoints += isLowSurrogate(word.charCodeAt(offset)) ? 0 : 1;
    }

    return codePoints > LONGEST_SHORT_WORD;
}

/** The pace code of a word that pauses for `mark`. */
export function paceOf(word, mark) {
    const length = word.length > LONGEST_SHORT_WORD && isLong(word) ? PACE.long : PACE.none;

    if (mark === MARK.none) {
        return length;
    }

    return length + (mark === MARK.clause ? PACE.clause : PACE.stop);
}
