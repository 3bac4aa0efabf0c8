/** What a character is to the word, sentence and pause rules. Letters and digits come first. */
export const KIND = { upper: 1, lower: 2, caseless: 3, ideograph: 4, digit: 5, attached: 6, punctuation: 7, symbol: 8 };

/** Joiners, variation selectors, tags and fillers: a character class of what draws nothing by itself. */
export const INVISIBLE = '\\u034F\\u115F\\u1160\\u17B4\\u17B5\\u180B-\\u180F\\u200C\\u200D\\u2800\\u3164\\uFE00-\\uFE0F\\uFFA0\\u{E0000}-\\u{E0FFF}';

// The first match wins. `ideograph` is Han and kana, the scripts that are cut into runs.
const PATTERNS = [
    [KIND.attached, new RegExp(`[\\p{M}\\uDC00-\\uDFFF\\u309B\\u309C\\uFF9E\\uFF9F${INVISIBLE}]`, 'u')],
    [KIND.punctuation, /\p{P}/u],
    [KIND.ideograph, /[\u3005-\u3007\u3041-\u30FF\u31F0-\u31FF\u3400-\u4DBF\u4E00-\u9FFF\uF900-\uFAFF\uFF66-\uFF9D\u{20000}-\u{323AF}]/u],
    // Georgian letters count as lower case in Unicode, but its sentences have no capitals.
    [KIND.caseless, /[\u10D0-\u10FF]/],
    [KIND.upper, /[\p{Lu}\p{Lt}]/u],
    [KIND.lower, /\p{Ll}/u],
    [KIND.caseless, /\p{L}/u],
    [KIND.digit, /[\p{Nd}\p{Nl}]/u]
];

// Kinds found so far, up to the last emoji. A typed array ignores writes past its end.
const known = new Uint8Array(0x20000);

function classify(codePoint) {
    const character = String.fromCodePoint(codePoint);

    return PATTERNS.find(([, pattern]) => pattern.test(character))?.[0] ?? KIND.symbol;
}

/** The kind of the character at an offset. The second half of a surrogate pair is `attached`; past the end is 0. */
export function kindAt(text, offset) {
    if (offset >= text.length) {
        return 0;
    }

    const codePoint = text.codePointAt(offset);

    return known[codePoint] ||= classify(codePoint);
}

export const isAlphanumeric = kind => kind >= KIND.upper && kind <= KIND.digit;

/** The offset of the first letter or digit from `from` on, or the text's length if there is none. */
export function findAlphanumeric(text, from = 0) {
    let offset = from;

    while (offset < text.length && !isAlphanumeric(kindAt(text, offset))) {
        offset++;
    }

    return offset;
}

/** The kind of a word's first letter or digit, or 0 if it has none. */
export const firstKind = word => kindAt(word, findAlphanumeric(word));
