import { isAlphanumeric, KIND, kindAt } from './characters.js';
import { PACE } from './format.js';

/** The mark that a word ends in. From `dot` up they can end a sentence, and `fullStop` does whatever follows. */
export const MARK = { none: 0, clause: 1, dot: 2, ellipsis: 3, exclamation: 4, fullStop: 5 };

export const LONGEST_SHORT_WORD = 8;

const MARKS = new Map([
    [MARK.clause, ',;:，、；：､﹐﹑﹔﹕،؛\u0387՝፣፤፥፦၊៖᠂'],
    [MARK.dot, '.'],
    [MARK.ellipsis, '…‥⋯'],
    [MARK.exclamation, '!?‼⁇⁈⁉‽\u037E'],
    [MARK.fullStop, '。｡．！？﹒﹖﹗؟۔।॥։׃።፧။។៕།᠃᙮']
].flatMap(([mark, characters]) => [...characters].map(character => [character, mark])));

const LONGEST_ENDING = 64;
const LONGEST_FOOTNOTE = 20;
const FOOTNOTE = /\[(?:[\d,–-]+|[a-z])\]$/i;
const GREEK = /[\u0370-\u03FF\u1F00-\u1FFF]/;

// Normalised Greek has these in place of its own question mark and raised dot.
const GREEK_MARKS = new Map([[';', MARK.exclamation], ['·', MARK.clause]]);

export const markOfCharacter = character => MARKS.get(character) ?? MARK.none;

/** The offset of a word's final mark, looking through quotes, brackets, dashes, emoji and footnote numbers; else -1. */
export function findFinalMark(word) {
    const first = Math.max(0, word.length - LONGEST_ENDING);

    for (let offset = word.length - 1; offset >= first && !isAlphanumeric(kindAt(word, offset)); offset--) {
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

/** Whether the word from `from` to `to` in a text has more than eight code points, without the punctuation around it. */
export function isLong(text, from, to) {
    let start = from;
    let end = to;

    while (end > start && kindAt(text, end - 1) === KIND.punctuation) {
        end--;
    }

    while (start < end && kindAt(text, start) === KIND.punctuation) {
        start++;
    }

    for (let count = 0; count < LONGEST_SHORT_WORD && start < end; count++) {
        start += text.codePointAt(start) > 0xFFFF ? 2 : 1;
    }

    return start < end;
}

export function pauseOf(mark) {
    if (mark === MARK.none) {
        return PACE.none;
    }

    return mark === MARK.clause ? PACE.clause : PACE.stop;
}
