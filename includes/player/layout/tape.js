import { NEAR_WORDS } from '../../text/body.js';
import { openingAt } from './cues.js';
import { countParts, partOf } from './parts.js';
import { SPACE_WIDTH } from './ruler.js';
import { sampleRuns } from './sample.js';

// The scrolling line is a tape of cells, one a word, laid out in em from the word that it started on.
// Cells come in chunks, and only the chunks near the marker exist.

const CELLS_PER_CHUNK = 6;
// A longer token takes several cells, because a very wide text view can fail to draw.
const CELL_CHARACTERS = 48;
const SAMPLE_CHARACTERS = 1500;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;

const sampleOf = (body, [from, to]) => body.slice(from, to) + (body.isJoined(to) ? '' : ' ');

/** The words whose average width sets the line's speed at `index`: its chapter, or an equal share of a long one. */
export function stretchAt(body, index) {
    const { startWord, endWord } = body.chapterAt(index);
    const length = Math.ceil((endWord - startWord) / Math.ceil((endWord - startWord + 1) / NEAR_WORDS));
    const start = index - (index - startWord) % length;

    return { startWord: start, endWord: Math.min(endWord, start + length) };
}

/** The average rendered width of a stretch's words with their spaces. */
export function averageWidth(body, { startWord, endWord }, widthOf) {
    const runs = sampleRuns(startWord, endWord, Infinity);
    const widths = runs.map(run => {
        const text = sampleOf(body, run);
        const measured = text.slice(0, SAMPLE_CHARACTERS).trimEnd();

        return (widthOf(measured) + (text.endsWith(' ') ? SPACE_WIDTH : 0)) * text.trimEnd().length / measured.length;
    });

    return widths.reduce((sum, width) => sum + width) / runs.reduce((sum, [from, to]) => sum + to - from, 0);
}

export function readsRightToLeft(body, { startWord, endWord }) {
    const text = sampleRuns(startWord, endWord, 3).map(run => sampleOf(body, run).slice(0, SAMPLE_CHARACTERS)).join('');

    return 2 * (text.match(RIGHT_TO_LEFT)?.length ?? 0) > (text.match(/\p{L}/gu)?.length ?? 0);
}

export function createTape(body, firstIndex) {
    const partsIn = index => countParts(body.word(index), CELL_CHARACTERS);
    let kept = [];

    function beside({ index, part }, step) {
        if (part + step >= 0 && part + step < partsIn(index)) {
            return { index, part: part + step };
        }

        const next = index + step;

        return next >= 0 && next < body.wordCount ? { index: next, part: step > 0 ? 0 : partsIn(next) - 1 } : null;
    }

    // A cell owns half of the space on each side of it.
    function measure({ index, part }, widthOf) {
        const text = partOf(body.word(index), part, CELL_CHARACTERS);
        const before = part === 0 && !body.isJoined(index) ? SPACE_WIDTH / 2 : 0;
        const after = part === partsIn(index) - 1 && !body.isJoined(index + 1) ? SPACE_WIDTH / 2 : 0;
        const textWidth = widthOf(text);

        return { index, part, text, before, textWidth, width: before + textWidth + after, opens: part === 0 && openingAt(body, index) };
    }

    /** The chunk that grows from `first` in the direction of `step`, starting at `edge`. */
    function layChunk(first, step, edge, widthOf, isExact) {
        const cells = [];

        for (let place = first; place && cells.length < CELLS_PER_CHUNK; place = beside(place, step)) {
            cells[step > 0 ? 'push' : 'unshift'](measure(place, widthOf));
        }

        const width = cells.reduce((sum, cell) => sum + cell.width, 0);
        const start = step > 0 ? edge : edge - width;

        cells.reduce((at, cell) => (cell.start = at) + cell.width, start);

        return {
            key: `${cells[0].index}.${cells[0].part}`,
            cells,
            start,
            end: start + width,
            endsText: beside(cells.at(-1), 1) === null,
            isExact: isExact()
        };
    }

    return {
        /**
         * The chunks within `reach` of a point, which is the position `x` or, given an `index`, the middle of that word
         * (of its part nearest `x`, for a huge token). Position 0 is the middle of the first word.
         * A chunk that stays keeps its identity and its place.
         */
        around({ x = 0, index = null }, reach, widthOf, isExact) {
            const chunks = kept.filter(chunk => chunk.isExact);

            function grow(step) {
                const outer = chunks.at(step > 0 ? -1 : 0);
                const next = beside(outer.cells.at(step > 0 ? -1 : 0), step);

                if (next) {
                    chunks[step > 0 ? 'push' : 'unshift'](layChunk(next, step, step > 0 ? outer.end : outer.start, widthOf, isExact));
                }

                return next !== null;
            }

            if (chunks.length === 0) {
                const { before, textWidth } = measure({ index: firstIndex, part: 0 }, widthOf);

                chunks.push(layChunk({ index: firstIndex, part: 0 }, 1, -before - textWidth / 2, widthOf, isExact));
            }

            const cellsOfWord = () => chunks.flatMap(chunk => chunk.cells).filter(cell => cell.index === index);

            while (index !== null && cellsOfWord().length === 0 && grow(index > chunks[0].cells[0].index ? 1 : -1)) {
                // Each pass adds a chunk.
            }

            const cell = cellsOfWord().findLast(each => each.start <= x) ?? cellsOfWord()[0];
            const point = cell ? cell.start + cell.before + cell.textWidth / 2 : x;

            while ((chunks.at(-1).end < point + reach && grow(1)) || (chunks[0].start > point - reach && grow(-1))) {
                // Each pass adds a chunk.
            }

            const near = chunks.filter(chunk => chunk.end >= point - reach && chunk.start <= point + reach);

            // Until all is measured, the chunks that fix the tape's place have to stay.
            kept = isExact() ? near : chunks;

            return { chunks: near, point };
        }
    };
}
