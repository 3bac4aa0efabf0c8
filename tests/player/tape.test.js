import fc from 'fast-check';

import { createRuler, estimateWidth, SPACE_WIDTH } from '../../includes/player/layout/ruler.js';
import { averageWidth, createTape, readsRightToLeft, stretchAt } from '../../includes/player/layout/tape.js';
import { mobyDick } from '../support/mobyDick.js';
import { bodyOf, COUNTING } from '../support/testPlayer.js';

const around = (tape, point, reach = 20) => tape.around(point, reach, estimateWidth, () => true);
const cellsOf = ({ chunks }) => chunks.flatMap(chunk => chunk.cells);
const cellAt = (view, x) => cellsOf(view).find(cell => cell.start <= x && x < cell.start + cell.width);

test('the tape starts with its word centred on the marker', () => {
    const view = around(createTape(bodyOf(COUNTING), 120), { x: 0 });
    const cell = cellAt(view, 0);

    expect(cell.index).toBe(120);
    expect(cell.start + cell.before + cell.textWidth / 2).toBeCloseTo(0);
});

test('as the window moves on, it stays small and gapless, and no word shifts or is left out', () => {
    const word = fc.constantFrom('a', 'tide.', 'up—down', '今天下雨。', 'x'.repeat(200), '\n\n');

    fc.assert(fc.property(fc.array(word, { maxLength: 150, size: 'max' }), words => {
        const body = bodyOf(['Start', `${words.join(' ')} end`]);
        const tape = createTape(body, 0);
        const seen = new Map();

        for (let x = 0, view = around(tape, { x }); cellAt(view, x); x += 8, view = around(tape, { x })) {
            const cells = cellsOf(view);

            expect(cells.length).toBeLessThan(70);
            expect(cells.slice(1).filter((cell, at) => Math.abs(cells[at].start + cells[at].width - cell.start) > 1e-6)).toEqual([]);
            expect(cells.filter(cell => (seen.get(`${cell.index}.${cell.part}`) ?? cell).start !== cell.start)).toEqual([]);
            cells.forEach(cell => seen.set(`${cell.index}.${cell.part}`, cell));
        }

        expect([...seen.values()].map(cell => cell.text).join('')).toBe(body.slice(0, body.wordCount).replaceAll(' ', ''));
    }), { numRuns: 25 });
});

test('joined words have no space between them, and others have one', () => {
    const [a, dashed, b] = cellsOf(around(createTape(bodyOf('A cat—slept'), 0), { x: 0 }));
    const gap = (left, right) => right.start + right.before - (left.start + left.before + left.textWidth);

    expect(gap(a, dashed)).toBeCloseTo(SPACE_WIDTH);
    expect(gap(dashed, b)).toBeCloseTo(0);
});

test('the tape finds a spoken word outside its window, either way', () => {
    const tape = createTape(bodyOf(COUNTING), 300);

    [450, 320].forEach(index => {
        const view = around(tape, { index });

        expect(cellAt(view, view.point).index).toBe(index);
    });
});

test('pausing deep inside a huge token rests there, and stays at rest', () => {
    const tape = createTape(bodyOf(`See ${'x'.repeat(20000)}`), 0);

    around(tape, { x: 5000 });

    const { point } = around(tape, { x: 5000, index: 1 });

    expect(Math.abs(point - 5000)).toBeLessThan(20);
    expect(around(tape, { x: point, index: 1 }).point).toBe(point);
});

test('measuring words outside the font keeps the first word on the marker', () => {
    const tape = createTape(bodyOf('мы шли по песку '.repeat(30)), 41);
    const ruler = createRuler();
    const attempt = () => ruler.attempt((widthOf, isExact) => tape.around({ x: 0 }, 20, widthOf, isExact));

    ruler.learn(attempt().unmeasured.map(text => [text, text.length]));

    expect(attempt().unmeasured).toEqual([]);
    expect(cellAt(attempt().result, 0)).toMatchObject({ index: 41, textWidth: 3, start: expect.closeTo(-1.5 - SPACE_WIDTH / 2) });
});

test('at the speed set for each stretch, every chapter of Moby-Dick passes at the right number of words a minute', () => {
    const body = mobyDick();
    const errors = body.chapters.map(({ startWord, endWord }) => {
        let wordTimes = 0;

        for (let stretch = stretchAt(body, startWord); stretch.startWord < endWord; stretch = stretchAt(body, stretch.endWord)) {
            const width = estimateWidth(`${body.slice(stretch.startWord, stretch.endWord)} `);

            wordTimes += width / averageWidth(body, stretch, estimateWidth);
            if (stretch.endWord === endWord) {
                break;
            }
        }

        return Math.abs(wordTimes / (endWord - startWord) - 1);
    });

    expect(Math.max(...errors)).toBeLessThan(0.002);
});

test.each([['هذا كتاب جميل عن Expo', true], ['זה ספר טוב', true], ['The word שלום means peace', false], ['今天下雨', false]])(
    '"%s" runs right to left: %s',
    (text, expected) => {
        const body = bodyOf(text);

        expect(readsRightToLeft(body, body.chapters[0])).toBe(expected);
    }
);
