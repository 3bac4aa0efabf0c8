// What the writer and the reader of a stored body agree on. docs/text.md describes the format.
export const FORMAT_VERSION = 1;
export const BLOCK_WORDS = 256;

/** How a word follows the one before it. */
export const LINK = { space: 0, joined: 1, sentence: 2, joinedSentence: 3, paragraph: 4 };

export const isJoinedLink = link => link === LINK.joined || link === LINK.joinedSentence;
export const startsSentence = link => link >= LINK.sentence;

/** Delay multipliers by pace code, in hundredths so that their sums are exact. */
export const HUNDREDTHS = [100, 130, 150, 195, 200, 260];

/** A pace code is one of the pauses, plus `long` for a long word. */
export const PACE = { none: 0, long: 1, clause: 2, stop: 4 };

const FIRST_LETTER = 'A'.charCodeAt(0);

/** What is written before a word, by `link * HUNDREDTHS.length + pace`. Most words need only the space. */
export const PREFIXES = Array.from(
    { length: Object.keys(LINK).length * HUNDREDTHS.length },
    (_, code) => code === 0 ? ' ' : `\t${String.fromCharCode(FIRST_LETTER + code + (code > 25 ? 6 : 0))}`
);
export const ANY_PREFIX = /( |\t.)/;
