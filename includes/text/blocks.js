import { BLOCK_WORDS, HUNDREDTHS, isCode, LINK, linkIn, PACE, paceIn, toCode } from './format.js';

const CACHED_BLOCKS = 8;
const UNREADABLE_WORD = '\uFFFD';
const UNREADABLE_CODE = toCode(LINK.sentence, PACE.none);
const NO_BLOCK = { words: [], links: [], sums: [] };

// Always gives `count` words, so that damage inside a block stays inside it.
function decode(text, count, sumBefore) {
    const words = text.slice(count + 1).split(' ');
    const block = { words: [], links: [], sums: [sumBefore] };

    for (let index = 0; index < count; index++) {
        const code = isCode(text.charCodeAt(index)) ? text.charCodeAt(index) : UNREADABLE_CODE;

        block.words.push(words[index] || UNREADABLE_WORD);
        block.links.push(linkIn(code));
        block.sums.push(block.sums[index] + HUNDREDTHS[paceIn(code)]);
    }

    return block;
}

/** Returns a function from a word index to its decoded block. Only the last few blocks are kept. */
export function createBlockReader(source, { wordCount, offsets, sums, textStart }) {
    const cache = new Map();

    return function blockOf(index) {
        if (!(index >= 0 && index < wordCount)) {
            return NO_BLOCK;
        }

        const number = Math.floor(index / BLOCK_WORDS);
        let block = cache.get(number);

        if (!block) {
            const text = source.slice(textStart + offsets[number], textStart + offsets[number + 1]);

            block = decode(text, Math.min(BLOCK_WORDS, wordCount - number * BLOCK_WORDS), sums[number]);
            cache.set(number, block);

            if (cache.size > CACHED_BLOCKS) {
                cache.delete(cache.keys().next().value);
            }
        }

        return block;
    };
}
