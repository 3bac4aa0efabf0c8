import { INVISIBLE } from './characters.js';
import { splitToken } from './splitToken.js';

/** What lies between a word and the one before it in the source. */
export const GAP = { none: 0, space: 1, line: 2, paragraph: 3 };

/** How many words each pass handles before it yields. */
export const WORDS_A_STEP = 1000;

// Unicode's white space. JavaScript's \s lacks U+0085 and includes the byte-order mark.
const SPACES = '\\t-\\r \\x85\\xA0\\u1680\\u2000-\\u200A\\u2028\\u2029\\u202F\\u205F\\u3000';
const LINE_BREAKS = new Map([['\n', 1], ['\r', 1], ['\v', 1], ['\f', 1], ['\x85', 1], ['\u2028', 1], ['\u2029', 2]]);

// Anything but ASCII, the common alphabets and curly quotes needs a closer look, and so does a double hyphen.
const UNUSUAL = /[^!-~\xAE-\u02FF\u0370-\u05FF‘-‟…]|--/;

// Controls, soft hyphens, direction marks, word joiners, byte-order marks, picture stand-ins and half surrogate pairs.
const REMOVED = /[\0-\x1F\x7F-\x9F\xAD\u061C\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF\uFFF9-\uFFFC\uD800-\uDFFF]/gu;
const VISIBLE = new RegExp(`[^${INVISIBLE}]`, 'u');

// Thai, Lao, Myanmar and Khmer mark their word breaks with a zero-width space. Elsewhere it is only a wrapping hint.
const ZERO_WIDTH_SPACE = '\u200B';
const WRAPPING_HINT = /(?<![\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF])\u200B/g;

function countLineBreaks(text, from, to) {
    let count = 0;

    for (let offset = from; offset < to; offset++) {
        if (text[offset] !== '\r' || text[offset + 1] !== '\n') {
            count += LINE_BREAKS.get(text[offset]) ?? 0;
        }
    }

    return count;
}

function* wordsOf(token) {
    for (const piece of token.replace(REMOVED, '').replace(WRAPPING_HINT, '').split(ZERO_WIDTH_SPACE)) {
        if (VISIBLE.test(piece)) {
            yield* splitToken(piece);
        }
    }
}

/** Splits a text into `{ words, gaps }`, yielding the fraction done. The first word starts a paragraph. */
export function* splitWords(text) {
    const tokens = new RegExp(`[^${SPACES}]+`, 'g');
    const words = [];
    const gaps = [];
    let lineBreaks = 2;
    let end = 0;
    let work = 0;

    for (let match = tokens.exec(text); match; match = tokens.exec(text)) {
        const token = match[0];
        let offset = match.index;

        if (offset !== end + 1 || text[end] !== ' ') {
            lineBreaks += countLineBreaks(text, end, offset);
        }

        let gap = lineBreaks < 2 ? GAP.space + lineBreaks : GAP.paragraph;

        end = offset + token.length;

        if (UNUSUAL.test(token)) {
            for (const word of wordsOf(token)) {
                words.push(word);
                gaps.push(gap);
                gap = GAP.none;
                lineBreaks = 0;
                offset += word.length;

                if (++work % WORDS_A_STEP === 0) {
                    yield offset / text.length;
                }
            }
        } else {
            words.push(token);
            gaps.push(gap);
            lineBreaks = 0;
        }

        if (++work % WORDS_A_STEP === 0) {
            yield end / text.length;
        }
    }

    return { words, gaps };
}
