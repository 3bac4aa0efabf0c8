import { NEAR_WORDS } from '../../text/body.js';
import { countParts, partOf } from './parts.js';
import { estimateWidth } from './ruler.js';
import { sampleRuns } from './sample.js';

const SMALLEST_FONT = 16;
export const LINE_HEIGHT = 1.4;
// From the top of a line box to the baseline, in em: half the leading plus the font's ascent.
const BASELINE = 1.034;
// Kerning and pixel rounding make a word a little wider or narrower than its advances.
const SLACK = 1.03;
const RIM = 5;
const SIDE_MARGIN = 0.04;
const WRAP_SHARE = 0.75;
// Ragged wrapping can double this, and five lines still fit a watch.
const MOST_LINES = 2.5;
const LONGEST_WHOLE_WORD = 200;
const WIDEST_REAL_WORD = 12;
// Above the promised 95%, because a sample stands in for the text.
const SHARE_UNSHRUNK = 0.97;

/** The widest line whose box stays on the glass when it reaches `reach` dp above or below the centre. */
export function widthAt({ width, isRound }, reach) {
    return isRound ? 2 * Math.sqrt(Math.max(0, (width / 2 - RIM) ** 2 - reach ** 2)) : width * (1 - 2 * SIDE_MARGIN);
}

const roomFor = (stage, size) => widthAt(stage, size * LINE_HEIGHT / 2) / SLACK;

/** The width, in em, that nearly all words round `index` stay within. One long word never decides it, nor does a web address. */
export function usualWidest(body, index) {
    const widths = sampleRuns(Math.max(0, index - NEAR_WORDS), Math.min(body.wordCount, index + NEAR_WORDS), 12)
        .flatMap(([from, to]) => Array.from({ length: to - from }, (_, at) => body.word(from + at)))
        .map(word => estimateWidth(word.slice(0, LONGEST_WHOLE_WORD)))
        .filter(width => width <= WIDEST_REAL_WORD);

    return Float32Array.from(widths).sort()[Math.min(Math.floor(widths.length * SHARE_UNSHRUNK), widths.length - 2)] ?? 0;
}

/** The size asked for, lowered until nearly every word fits, so that the size does not keep jumping. */
export function baseFontSize(stage, wanted, widest) {
    let size = Math.round(Math.min(wanted, stage.height / 3));

    while (size > SMALLEST_FONT && size * widest > roomFor(stage, size)) {
        size--;
    }

    return Math.max(size, SMALLEST_FONT);
}

/**
 * How to show a word: `{ text, fontSize, parts }` with either `top`, from the stage's centre, which keeps
 * every size on one baseline, or `wrapWidth` for a word that needs several lines.
 */
export function fitWord(word, part, { stage, baseSize, widthOf }) {
    const width = word.length > LONGEST_WHOLE_WORD ? Infinity : widthOf(word);
    const fontSize = Math.min(baseSize, Math.floor(roomFor(stage, baseSize) / width));

    if (fontSize >= SMALLEST_FONT) {
        return { text: word, fontSize, parts: 1, top: baseSize * (BASELINE - LINE_HEIGHT / 2) - fontSize * BASELINE };
    }

    const wrapWidth = stage.width * WRAP_SHARE;
    const capacity = MOST_LINES * wrapWidth / SMALLEST_FONT;

    if (width <= capacity) {
        return { text: word, fontSize: SMALLEST_FONT, parts: 1, wrapWidth };
    }

    // No common glyph is much wider than an em.
    const length = Math.max(16, Math.min(48, Math.floor(capacity)));
    const parts = countParts(word, length);

    return { text: partOf(word, Math.min(part, parts - 1), length), fontSize: SMALLEST_FONT, parts, wrapWidth };
}

/** Whether a word needs more than one line, and so more room than the paused view usually leaves it. */
export const wraps = (word, stage, baseSize) => 'wrapWidth' in fitWord(word, 0, { stage, baseSize, widthOf: estimateWidth });
