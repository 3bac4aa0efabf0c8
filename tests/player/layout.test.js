import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { wordsBeside } from '../../includes/player/layout/context.js';
import { openingAt, timesInARow } from '../../includes/player/layout/cues.js';
import { baseFontSize, fitWord, LINE_HEIGHT, usualWidest } from '../../includes/player/layout/fitWord.js';
import { createRuler, estimateWidth } from '../../includes/player/layout/ruler.js';
import { mobyDick } from '../support/mobyDick.js';
import { bodyOf } from '../support/testPlayer.js';

const stage = { width: 192, height: 192, isRound: true };
const fit = (word, baseSize = 28, part = 0) => fitWord(word, part, { stage, baseSize, widthOf: estimateWidth });

/** How far the furthest corner of a fitted word's box is from the centre, with the worst wrapping. */
function reachOf({ text, fontSize, top, wrapWidth }) {
    const width = estimateWidth(text) * fontSize;
    const lineHeight = fontSize * LINE_HEIGHT;

    return wrapWidth
        ? Math.hypot(wrapWidth / 2, Math.ceil(2 * width / wrapWidth) * lineHeight / 2)
        : Math.hypot(width / 2, Math.max(-top, top + lineHeight));
}

test('the width table is that of the bundled font', () => {
    const fromFont = execFileSync(process.execPath, ['scripts/fontAdvances.js'], { encoding: 'utf8' });

    expect(readFileSync('includes/player/layout/advances.js', 'utf8')).toBe(fromFont);
});

test('text outside the font is estimated until it has been measured', () => {
    const ruler = createRuler();
    const layOut = widthOf => [widthOf('tide'), widthOf('прилив')];

    expect(ruler.attempt(layOut).unmeasured).toEqual(['прилив']);
    ruler.learn([['прилив', 3.25]]);
    expect(ruler.attempt(layOut)).toEqual({ result: [estimateWidth('tide'), 3.25], unmeasured: [] });
});

describe('fitting a word', () => {
    test('a long word stays whole and shrinks, on the same baseline', () => {
        const [short, long] = [fit('Her'), fit('responsibilities')];
        const baseline = ({ top, fontSize }) => top + fontSize * 1.034;

        expect(short.fontSize).toBe(28);
        expect(long).toMatchObject({ text: 'responsibilities', parts: 1 });
        expect(long.fontSize).toBeLessThan(28);
        expect(baseline(long)).toBeCloseTo(baseline(short));
    });

    test.each(['Her responsibilities grew.', `See https://example.org/${'a'.repeat(40)} or https://example.org/${'b'.repeat(40)}`, 'Hello'])(
        'the odd long token in a short text does not shrink its other words: %s',
        text => expect(baseFontSize(stage, 28, usualWidest(bodyOf(text), 0))).toBe(28)
    );

    test('below 16 dp it wraps instead, with nothing added', () => {
        const word = 'Donaudampfschifffahrtsgesellschaft';

        expect(fit(word)).toEqual({ text: word, fontSize: 16, parts: 1, wrapWidth: 144 });
    });

    test('any token fits the circle, and its parts add up to it without splitting a character', () => {
        const unit = fc.constantFrom('W', 'i', '/', '-', 'é', 'e\u0301', '字', '😀', '👍🏽', 'ก็');

        fc.assert(fc.property(fc.string({ unit, minLength: 1, maxLength: 2000, size: 'max' }), word => {
            const parts = Array.from({ length: fit(word).parts }, (_, part) => fit(word, 28, part));

            expect(parts.map(part => part.text).join('')).toBe(word);
            expect(parts.filter(part => /^$|^[\p{M}\p{Cs}\u{1f3fd}]/u.test(part.text) || reachOf(part) > 96)).toEqual([]);
        }));
    });

    test.each([0.8, 1, 2])('at font scale %f no word of Moby-Dick leaves the circle, and 95% keep the base size', scale => {
        const body = mobyDick();
        const size = baseFontSize(stage, 28 * scale, usualWidest(body, 0));
        const fits = Array.from({ length: body.wordCount }, (_, index) => fit(body.word(index), size));

        expect(fits.filter(each => reachOf(each) > 96 || each.parts > 1)).toEqual([]);
        expect(fits.filter(each => each.fontSize === size).length / fits.length).toBeGreaterThanOrEqual(0.95);
        expect(size).toBeGreaterThanOrEqual(Math.min(28, Math.round(28 * scale)));
    });

    test('wherever Moby-Dick is opened, the capped size suits 95% of the words round there', () => {
        const body = mobyDick();
        const shares = Array.from({ length: 40 }, (_, at) => {
            const from = at * 5000;
            const size = baseFontSize(stage, 56, usualWidest(body, from + 1000));
            const sizes = Array.from({ length: 2000 }, (__, step) => fit(body.word(from + step), size).fontSize);

            return sizes.filter(each => each === size).length / sizes.length;
        });

        expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.95);
    });
});

test('a repeated word is counted', () => {
    const body = bodyOf('She had had had enough');

    expect([0, 1, 2, 3, 4].map(index => timesInARow(body, index))).toEqual([1, 1, 2, 3, 1]);
});

test('the first word of a paragraph or chapter is marked', () => {
    const body = bodyOf(['One two. Three\n\nfour five', 'six seven']);

    expect([0, 1, 2, 3, 4, 5, 6].map(index => openingAt(body, index))).toEqual(['chapter', null, null, 'paragraph', null, 'chapter', null]);
    expect(openingAt(body, 4, 2)).toBe('paragraph');
});

test('the paused view takes the nearest words that fit, from this sentence only', () => {
    const body = bodyOf('It rained. We sat in the boat and waited. Night came.');
    const beside = (step, width) => wordsBeside(body, 5, step, { width, lines: 1 }).map(body.word).join(' ');

    expect([beside(-1, 100), beside(1, 100)]).toEqual(['We sat in', 'boat and waited.']);
    expect([beside(-1, 3.5), beside(1, 3)]).toEqual(['sat in', 'boat']);
});
