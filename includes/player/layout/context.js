import { estimateWidth, SPACE_WIDTH } from './ruler.js';

const LONGEST_SHOWN = 40;

/** A token as the paused view shows it: a huge one is cut short. */
export function shortened(word) {
    return word.length > LONGEST_SHOWN ? `${[...word.slice(0, LONGEST_SHOWN)].slice(0, -1).join('')}…` : word;
}

/**
 * The indexes of the sentence's words on one side of a word (`step` -1 or 1), in reading order: as many of
 * the nearest as fit in `lines` lines of `width` em.
 */
export function wordsBeside(body, index, step, { width, lines }) {
    const limit = step > 0 ? body.sentenceEnd(index) : body.sentenceStart(index) - 1;
    const indexes = [];
    let line = 1;
    let used = 0;

    for (let at = index + step; at !== limit; at += step) {
        const wordWidth = estimateWidth(shortened(body.word(at))) + SPACE_WIDTH;

        if (used > 0 && used + wordWidth > width) {
            line++;
            used = 0;
        }
        if (line > lines) {
            break;
        }

        used += wordWidth;
        indexes.push(at);
    }

    return step > 0 ? indexes : indexes.reverse();
}
