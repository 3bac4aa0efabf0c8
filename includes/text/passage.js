/** What lies between a word and the one before it in the source. */
export const GAP = { none: 0, space: 1, line: 2, paragraph: 3 };

/** How many words each pass over a passage handles before it yields. */
export const WORDS_A_STEP = 1000;

const PASSAGE_CHARACTERS = 16000;
const BLANK_LINE = /\n[ \t\r]{0,80}\n/y;

function paragraphEnd(text, from) {
    for (let offset = text.indexOf('\n', from); offset >= 0; offset = text.indexOf('\n', offset + 1)) {
        BLANK_LINE.lastIndex = offset;

        if (BLANK_LINE.test(text)) {
            return offset;
        }
    }

    return text.length;
}

/** Yields a text in passages of whole paragraphs, so that only one passage's words are in memory at a time. */
export function* splitPassages(text) {
    for (let start = 0, end; start < text.length; start = end) {
        end = paragraphEnd(text, start + PASSAGE_CHARACTERS);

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
