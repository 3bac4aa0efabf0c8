import { INVISIBLE } from './characters.js';
import { splitToken } from './splitToken.js';

/** Begins a line that continues the token of the line before. */
export const JOINED = '\b';

const CHARACTERS_A_STEP = 32000;
const REWRITES_A_STEP = 250;

// Anything but ASCII, the common alphabets and curly quotes needs a closer look, and so does a double hyphen.
const UNUSUAL = /[^\n\r -~\xA1-\xAC\xAE-\u02FF\u0370-\u05FF\u0620-\u0DFF‘-‟…\uAC00-\uD7A3]|--|\r(?!\n)/g;
const TOKEN_END = /[ \n]|\r\n/g;
const WHITE_SPACE = /[ \n]/g;

// With the space and line feed, these are Unicode's white space. JavaScript's \s lacks U+0085 and includes U+FEFF.
const ODD_SPACE = /[\t\xA0\u1680\u2000-\u200A\u202F\u205F\u3000]/g;
const ODD_LINE_BREAK = /[\v\f\r\x85\u2028]/g;
const PARAGRAPH_SEPARATOR = /\u2029/g;

// Terminal colour codes, controls, soft hyphens, direction marks, word joiners, byte-order marks and stand-ins for pictures.
const REMOVED = /\x1B\[[\d;]{0,24}m|[\0-\x09\x0B-\x1F\x7F-\x9F\xAD\u061C\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF\uFFF9-\uFFFC]/g;

// Half a surrogate pair cannot be written to a file. Without the `u` flag, which Babel would rewrite inexactly.
const LONE_SURROGATE = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|[\uDC00-\uDFFF](?<![\uD800-\uDBFF].)/g;
const VISIBLE = new RegExp(`[^${INVISIBLE}]`, 'u');

// Thai, Lao, Myanmar and Khmer mark their word breaks with a zero-width space. Elsewhere it is only a wrapping hint.
const ZERO_WIDTH_SPACE = '\u200B';
const WRAPPING_HINT = /\u200B(?<![\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF].)/g;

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
        .replace(LONE_SURROGATE, '')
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

// Adds the tidy form of `text` to `pieces`, yielding the offset reached. Most of a book is copied as it is.
function* tidyInto(pieces, text) {
    let copied = 0;
    let rewrites = 0;

    for (let found = search(UNUSUAL, text, 0); found < text.length; found = search(UNUSUAL, text, copied)) {
        const end = search(TOKEN_END, text, found);
        let offset = found;

        while (offset > copied && text[offset - 1] !== ' ' && text[offset - 1] !== '\n') {
            offset--;
        }

        pieces.push(text.slice(copied, offset));
        copied = end;

        for (const piece of rewrite(text.slice(offset, end))) {
            pieces.push(piece);
            offset++;

            if (++rewrites % REWRITES_A_STEP === 0) {
                yield Math.min(offset, end);
            }
        }
    }

    pieces.push(text.slice(copied));

    yield text.length;
}

/**
 * Returns a text with only spaces, LF and CRLF as white space, without the characters that go, and with a `JOINED` line
 * at each break inside a token. Yields the fraction done.
 */
export function* tidy(text) {
    let tidied = '';

    for (let start = 0, end; start < text.length; start = end) {
        const pieces = [];

        end = search(WHITE_SPACE, text, start + CHARACTERS_A_STEP) + 1;

        for (const offset of tidyInto(pieces, text.slice(start, end))) {
            tidied += pieces.splice(0).join('');

            yield (start + offset) / text.length;
        }
    }

    return tidied;
}
