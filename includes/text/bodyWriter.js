import { BLOCK_WORDS, FORMAT_VERSION, HUNDREDTHS, LINK, PACE, toCode } from './format.js';
import { isLong, LONGEST_SHORT_WORD, pauseOf } from './marks.js';
import { GAP } from './passage.js';

const [PLAIN_HUNDREDTHS] = HUNDREDTHS;
const PLAIN_CODE = toCode(LINK.space, PACE.none);

function linkOf(gap, startsSentence) {
    if (gap === GAP.none) {
        return startsSentence ? LINK.joinedSentence : LINK.joined;
    }

    if (gap === GAP.paragraph) {
        return LINK.paragraph;
    }

    return startsSentence ? LINK.sentence : LINK.space;
}

/** Collects passages in reading order and turns them into the stored string. */
export function createBodyWriter(language) {
    const chapters = [];
    const blocks = [];
    const offsets = [0];
    const sums = [0];
    const codes = new Uint8Array(BLOCK_WORDS).fill(PLAIN_CODE);
    let blockText = '';
    let wordCount = 0;
    let sum = 0;

    // Three words in four keep the plain code that the block starts out with.
    function writeWords({ text, spaces, gaps }, { starts, marks }, from, to) {
        const shift = wordCount % BLOCK_WORDS - from;

        for (let index = from; index < to; index++) {
            const mayBeLong = spaces[index + 1] - spaces[index] - 1 > LONGEST_SHORT_WORD;

            if (mayBeLong || marks[index] || starts[index] || !gaps[index]) {
                const long = mayBeLong && isLong(text, spaces[index] + 1, spaces[index + 1]);
                const pace = pauseOf(marks[index]) + (long ? PACE.long : PACE.none);

                codes[index + shift] = toCode(linkOf(gaps[index], starts[index]), pace);
                sum += HUNDREDTHS[pace] - PLAIN_HUNDREDTHS;
            }
        }

        blockText += text.slice(spaces[from], spaces[to]);
        sum += (to - from) * PLAIN_HUNDREDTHS;
        wordCount += to - from;
    }

    function closeBlock(count) {
        blocks.push(String.fromCharCode.apply(null, codes.subarray(0, count)), blockText);
        offsets.push(offsets[offsets.length - 1] + count + blockText.length);
        sums.push(sum);
        codes.fill(PLAIN_CODE);
        blockText = '';
    }

    return {
        /** Begins a chapter, in place of the one before if that got no words. */
        startChapter(title) {
            if (chapters[chapters.length - 1]?.[0] === wordCount) {
                chapters.pop();
            }

            chapters.push([wordCount, title]);
        },

        /** Adds a passage with its sentences, yielding the fraction done. */
        * addPassage(passage, sentences) {
            for (let from = 0, to; from < passage.length; from = to) {
                to = Math.min(passage.length, from + BLOCK_WORDS - wordCount % BLOCK_WORDS);
                writeWords(passage, sentences, from, to);

                if (wordCount % BLOCK_WORDS === 0) {
                    closeBlock(BLOCK_WORDS);
                }

                yield to / passage.length;
            }
        },

        finish() {
            if (wordCount % BLOCK_WORDS > 0) {
                closeBlock(wordCount % BLOCK_WORDS);
            }

            const header = {
                version: FORMAT_VERSION,
                language,
                wordCount,
                chapters: chapters.filter(([startWord]) => startWord < wordCount),
                offsets,
                sums
            };

            return { stored: [`${JSON.stringify(header)}\n`, ...blocks].join(''), wordCount };
        }
    };
}
