import { INVISIBLE } from './characters.js';
import { splitToken } from './splitToken.js';

/** Begins a line that continues the token of the line before. */
export const JOINED = '\b';

const REWRITES_A_STEP = 250;

// Anything but ASCII, the common alphabets and curly quotes needs a closer look, and so does a double hyphen.
const UNUSUAL = /[^\n\r -~\xA1-\xAC\xAE-\u02FF\u0370-\u05FF\u0620-\u0DFF‘-‟…\uAC00-\uD7A3]|--|\r(?!\n)/g;
const TOKEN_END = /[ \n]|\r\n|$/g;

// With the space and line feed, these are Unicode's white space. JavaScript's \s lacks U+0085 and includes U+FEFF.
const ODD_SPACE = /[\t\xA0\u1680\u2000-\u200A\u202F\u205F\u3000]/g;
const ODD_LINE_BREAK = /[\v\f\r\x85\u2028]/g;
const PARAGRAPH_SEPARATOR = /\u2029/g;

// Controls, soft hyphens, direction marks, word joiners, byte-order marks, picture stand-ins and half surrogate pairs.
const REMOVED = /[\0-\x09\x0B-\x1F\x7F-\x9F\xAD\u061C\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF\uFFF9-\uFFFC\uD800-\uDFFF]/gu;
const VISIBLE = new RegExp(`[^${INVISIBLE}]`, 'u');

// Thai, Lao, Myanmar and Khmer mark their word breaks with a zero-width space. Elsewhere it is only a wrapping hint.
const ZERO_WIDTH_SPACE = '\u200B';
const WRAPPING_HINT = /(?<![\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF])\u200B/g;

function search(pattern, text, from) {
    pattern.lastIndex = from;

    return pattern.exec(text)?.index ?? text.length;
}

// Yields the tidy form of a stretch without plain white space, a word or a break at a time.
function* rewrite(stretch) {
    const cleaned = stretch
        .replace(ODD_SPACE, ' ')
        .replace(ODD_LINE_BREAK, '\n')
        .replace(PARAGRAPH_SEPARATOR, '\n\n')
        .replace(REMOVED, '')
        .replace(WRAPPING_HINT, '');

    for (const token of cleaned.split(/([ \n])/)) {
        let separator = '';

        for (const piece of token.split(ZERO_WIDTH_SPACE)) {
            for (const word of VISIBLE.test(piece) ? splitToken(piece) : []) {
                yield separator + word;
                separator = `\n${JOINED}`;
            }
        }
    }
}

/**
 * Returns a text with only spaces, LF and CRLF as white space, without the characters that go, and with a `JOINED` line
 * at each break inside a token. Yields the fraction done. Most of a book is copied as it is.
 */
export function* tidy(text) {
    const pieces = [];
    let copied = 0;
    let nextStep = REWRITES_A_STEP;

    for (let found = search(UNUSUAL, text, 0); found < text.length; found = search(UNUSUAL, text, copied)) {
        const end = search(TOKEN_END, text, found);
        let start = found;

        while (start > copied && text[start - 1] !== ' ' && text[start - 1] !== '\n') {
            start--;
        }

        pieces.push(text.slice(copied, start));

        for (const piece of rewrite(text.slice(start, end))) {
            pieces.push(piece);
            start++;

            if (pieces.length >= nextStep) {
                nextStep = pieces.length + REWRITES_A_STEP;
                yield Math.min(start, end) / text.length;
            }
        }

        copied = end;
    }

    pieces.push(text.slice(copied));

    return pieces.join('');
}
