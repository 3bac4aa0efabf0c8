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

// A word's link and pace are stored as one character. None of the 30 needs an escape in JSON.
const FIRST_CODE = '0'.charCodeAt(0);

export const toCode = (link, pace) => FIRST_CODE + link * HUNDREDTHS.length + pace;
export const linkIn = code => Math.floor((code - FIRST_CODE) / HUNDREDTHS.length);
export const paceIn = code => (code - FIRST_CODE) % HUNDREDTHS.length;
export const isCode = code => code >= FIRST_CODE && linkIn(code) <= LINK.paragraph;
