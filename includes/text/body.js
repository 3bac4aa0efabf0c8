import { createBlockReader } from './blocks.js';
import { BLOCK_WORDS, isJoinedLink, LINK, startsSentence } from './format.js';
import { readHeader } from './header.js';

export { DamagedBodyError } from './header.js';

/** Opens a stored body for reading. Only its header is parsed now; words are decoded as they are asked for. */
export function openBody(stored) {
    const header = readHeader(stored);
    const { language, wordCount } = header;
    const blockOf = createBlockReader(stored, header);
    const chapters = header.chapters.map(([startWord, title], index) => (
        { index, title, startWord, endWord: header.chapters[index + 1]?.[0] ?? wordCount }
    ));

    const word = index => blockOf(index).words[index % BLOCK_WORDS];
    const link = index => blockOf(index).links[index % BLOCK_WORDS];
    const isJoined = index => isJoinedLink(link(index));
    const nearestWord = index => Math.max(0, Math.min(index, wordCount - 1));

    function sumBefore(index) {
        if (index >= wordCount) {
            return header.sums[header.sums.length - 1];
        }

        return index > 0 ? blockOf(index).sums[index % BLOCK_WORDS] : 0;
    }

    return {
        wordCount,
        language,
        chapters,
        word,
        isJoined,
        startsParagraph: index => link(index) === LINK.paragraph,
        factorSum: (from, to) => Math.max(0, sumBefore(to) - sumBefore(from)) / 100,

        factor(index) {
            const { sums } = blockOf(index);

            return (sums[index % BLOCK_WORDS + 1] - sums[index % BLOCK_WORDS]) / 100;
        },

        sentenceStart(index) {
            let start = nearestWord(index);

            while (start > 0 && !startsSentence(link(start))) {
                start--;
            }

            return start;
        },

        sentenceEnd(index) {
            let end = nearestWord(index) + 1;

            while (end < wordCount && !startsSentence(link(end))) {
                end++;
            }

            return end;
        },

        chapterAt(index) {
            let low = 0;
            let high = chapters.length - 1;

            while (low < high) {
                const middle = Math.ceil((low + high) / 2);

                if (chapters[middle].startWord <= index) {
                    low = middle;
                } else {
                    high = middle - 1;
                }
            }

            return chapters[low];
        },

        slice(from, to) {
            let line = '';

            for (let index = Math.max(0, from); index < Math.min(to, wordCount); index++) {
                line += line === '' || isJoined(index) ? word(index) : ` ${word(index)}`;
            }

            return line;
        }
    };
}
