import { createBlockReader } from './blocks.js';
import { BLOCK_WORDS, isJoinedLink, LINK, startsSentence } from './format.js';
import { readHeader } from './header.js';
import { createPieceWindow } from './pieceWindow.js';

export { DamagedBodyError } from './header.js';

/** While a body `covers` a word, this many words on each side of it can be read. */
export const NEAR_WORDS = 1200;
// Loaded beyond that, so that reading on does not need a load at once.
const SPARE_WORDS = 800;

/** Opens a body that is wholly in memory. Only its header is parsed now; words are decoded as they are asked for. */
export function openBody(stored) {
    const whole = { slice: (from, to) => stored.slice(from, to), keeps: () => true, load: async () => {}, fork: () => whole };

    return bodyOver(readHeader(stored), whole);
}

/** Opens a body that is stored in pieces, reading only its header. Call `cover` before asking for words. */
export async function openBodyInPieces(pieces) {
    const first = [await pieces.read(0)];

    while (!first.at(-1).includes('\n') && first.length < pieces.ends.length) {
        first.push(await pieces.read(first.length));
    }

    return bodyOver(readHeader(first.join(''), pieces.ends.at(-1)), createPieceWindow(pieces, first));
}

function bodyOver(header, source) {
    const { language, wordCount, offsets, textStart } = header;
    const blockOf = createBlockReader(source, header);
    const chapters = header.chapters.map(([startWord, title], index) => (
        { index, title, startWord, endWord: header.chapters[index + 1]?.[0] ?? wordCount }
    ));

    const word = index => blockOf(index).words[index % BLOCK_WORDS];
    const link = index => blockOf(index).links[index % BLOCK_WORDS];
    const isJoined = index => isJoinedLink(link(index));
    const nearestWord = index => Math.max(0, Math.min(index, wordCount - 1));

    const offsetsRound = (index, reach) => [
        textStart + offsets[Math.floor(nearestWord(index - reach) / BLOCK_WORDS)],
        textStart + offsets[Math.floor(nearestWord(index + reach) / BLOCK_WORDS) + 1]
    ];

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
        covers: index => source.keeps(...offsetsRound(index, NEAR_WORDS)),
        /** Loads the words round `index` in place of those further off. Rejects if they are missing or damaged. */
        cover: (index, reach = NEAR_WORDS) => source.load(...offsetsRound(index, reach + SPARE_WORDS)),
        /** The same text with a window of its own, for looking elsewhere without disturbing this one. */
        fork: () => bodyOver(header, source.fork()),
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
