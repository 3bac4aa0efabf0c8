import { BLOCK_WORDS, FORMAT_VERSION, HUNDREDTHS, PREFIXES } from './format.js';

/** Collects words in reading order and turns them into the stored string. */
export function createBodyWriter(language) {
    const chapters = [];
    const blocks = [];
    const offsets = [0];
    const sums = [0];
    let parts = [];
    let wordCount = 0;
    let sum = 0;

    function closeBlock() {
        const block = parts.join('');

        blocks.push(block);
        offsets.push(offsets[offsets.length - 1] + block.length);
        sums.push(sum);
        parts = [];
    }

    return {
        startChapter(title) {
            chapters.push([wordCount, title]);
        },

        addWord(word, link, pace) {
            parts.push(PREFIXES[link * HUNDREDTHS.length + pace], word);
            sum += HUNDREDTHS[pace];

            if (++wordCount % BLOCK_WORDS === 0) {
                closeBlock();
            }
        },

        finish() {
            if (parts.length > 0) {
                closeBlock();
            }

            const header = JSON.stringify({ version: FORMAT_VERSION, language, wordCount, chapters, offsets, sums });

            return { stored: [`${header}\n`, ...blocks].join(''), wordCount };
        }
    };
}
