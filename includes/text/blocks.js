import { ANY_PREFIX, BLOCK_WORDS, HUNDREDTHS, LINK, PREFIXES } from './format.js';

const CACHED_BLOCKS = 8;
const UNREADABLE_WORD = '\uFFFD';
const CODES = new Map(PREFIXES.map((prefix, code) => [prefix, code]));
const CODE_OF_UNREADABLE = LINK.sentence * HUNDREDTHS.length;
const NO_BLOCK = { words: [], links: [], sums: [] };

// Always gives `count` words, so that damage inside a block stays inside it.
function decode(text, count, sumBefore) {
    const parts = text.split(ANY_PREFIX);
    const block = { words: [], links: [], sums: [sumBefore] };

    for (let i = 0; i < count; i++) {
        const code = CODES.get(parts[2 * i + 1]) ?? CODE_OF_UNREADABLE;

        block.words.push(parts[2 * i + 2] || UNREADABLE_WORD);
        block.links.push(Math.floor(code / HUNDREDTHS.length));
        block.sums.push(block.sums[i] + HUNDREDTHS[code % HUNDREDTHS.length]);
    }

    return block;
}

/** Returns a function from a word index to its decoded block. Only the last few blocks are kept. */
export function createBlockReader(stored, { wordCount, offsets, sums, textStart }) {
    const cache = new Map();

    return function blockOf(index) {
        if (!(index >= 0 && index < wordCount)) {
            return NO_BLOCK;
        }

        const number = Math.floor(index / BLOCK_WORDS);
        let block = cache.get(number);

        if (!block) {
            const text = stored.slice(textStart + offsets[number], textStart + offsets[number + 1]);

            block = decode(text, Math.min(BLOCK_WORDS, wordCount - number * BLOCK_WORDS), sums[number]);
            cache.set(number, block);

            if (cache.size > CACHED_BLOCKS) {
                cache.delete(cache.keys().next().value);
            }
        }

        return block;
    };
}
