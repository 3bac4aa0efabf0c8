/** What lies between a word and the one before it in the source. */
export const GAP = { none: 0, space: 1, line: 2, paragraph: 3 };

/** How many words each pass over a passage handles before it yields. */
export const WORDS_A_STEP = 1000;

const PASSAGE_CHARACTERS = 6000;
const PARAGRAPH_BREAK = /\n[ \t\r]{0,80}\n|\r\r(?!\n)|\u2029/g;

/** Yields a text in passages of whole paragraphs, so that only one passage's words are in memory at a time. */
export function* splitPassages(text) {
    for (let start = 0, end; start < text.length; start = end) {
        PARAGRAPH_BREAK.lastIndex = start + PASSAGE_CHARACTERS;
        end = PARAGRAPH_BREAK.test(text) ? PARAGRAPH_BREAK.lastIndex : text.length;

        yield text.slice(start, end);
    }
}

/**
 * The words of a passage. Making a string of each would double the time that a book takes to prepare, so they stay in
 * `text`, with one space before each: word `i` lies between the offsets `spaces[i]` and `spaces[i + 1]`.
 */
export function createPassage(text, spaces, gaps) {
    const length = gaps.length;

    return { text, spaces, gaps, length, word: index => index < length ? text.slice(spaces[index] + 1, spaces[index + 1]) : '' };
}
