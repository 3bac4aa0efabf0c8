// A cue is a few words that mark a place in a text. Editions differ in case, spacing and punctuation, so only letters count.
const lettersOf = text => text.toLowerCase().replace(/\P{L}/gu, '');

// Far more than a cue and its punctuation, and far quicker to search than whole paragraphs.
const REACH = 80;

export const opensWith = (text, cue) => lettersOf(text.slice(0, REACH)).startsWith(lettersOf(cue));

export const closesWith = (text, cue) => lettersOf(text.slice(-REACH)).endsWith(lettersOf(cue));
