import fc from 'fast-check';

import { openBody } from '../../includes/text/body.js';
import { prepareBody, prepareBodyInSteps } from '../../includes/text/prepareBody.js';
import { bodyOf, indexesOf } from './read.js';

const FRAGMENTS = [
    ...'    \n\n\r\t\xA0\u2029\xAD\uFEFF\u200B\u200D\b\0',
    ...'I3..?…,:—-“”"()•«»雨はー。「」𠮷😀\u0301',
    ...'the Tide wonderfully Mr. U.S. 1. 2. -- [1] 今天 هذا ฉัน https://a.org/'.split(' '),
    '\n\n',
    '\r\n'
];
const anyText = fc.oneof(
    fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 600, size: 'max' }),
    fc.string({ unit: 'binary', maxLength: 100, size: 'max' })
).map(text => `${text} end`);

const visible = text => text.replace(/[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\uFFF9-\uFFFC]/gu, '');

test('no visible character is lost, replaced or reordered', () => {
    fc.assert(fc.property(anyText, text => {
        const body = bodyOf(text);
        const words = indexesOf(body).map(body.word);

        expect(visible(words.join(''))).toBe(visible(text));
        expect(words.filter(word => word === '' || /[\s\p{Cc}\p{Cs}]/u.test(word))).toEqual([]);
    }));
});

test('rejoined words have a space exactly where the text had white space', () => {
    const tokens = text => text.replace(/\uFEFF/g, '').split(/[\s\x85]/).map(visible).filter(Boolean);

    fc.assert(fc.property(anyText, text => {
        expect(tokens(bodyOf(text).slice(0, Infinity))).toEqual(tokens(text));
    }));
});

test('sentences, chapters and sums agree with the words', () => {
    fc.assert(fc.property(fc.array(anyText, { minLength: 1, maxLength: 6 }), texts => {
        const body = openBody(prepareBody(texts.map(text => ({ title: '', text }))).stored);
        let hundredths = 0;

        const wrong = indexesOf(body).filter(index => {
            const [start, end, chapter] = [body.sentenceStart(index), body.sentenceEnd(index), body.chapterAt(index)];

            hundredths += Math.round(100 * body.factor(index));

            return !(chapter.startWord <= start && start <= index && index < end && end <= chapter.endWord
                && end - start <= 150
                && body.sentenceStart(end - 1) === start
                && (start === index || !body.startsParagraph(index))
                && [1, 1.3, 1.5, 1.95, 2, 2.6].includes(body.factor(index))
                && body.factorSum(0, index + 1) === hundredths / 100);
        });

        expect(wrong).toEqual([]);
        expect(body.chapters).toHaveLength(texts.length);
    }));
});

test('a paragraph reads the same wherever it falls in a long text', () => {
    const summary = (body, from) => indexesOf(body).slice(from)
        .map(index => [body.word(index), body.factor(index), body.isJoined(index), body.sentenceEnd(index) - index]).join('\n');

    fc.assert(fc.property(anyText, fc.integer({ min: 2900, max: 3300 }), (text, before) => {
        expect(summary(bodyOf(`${'word '.repeat(before)}\n\n${text}`), before)).toBe(summary(bodyOf(text), 0));
    }));
});

test('two texts prepared in alternating steps come out as they do whole', () => {
    fc.assert(fc.property(anyText, anyText, (...texts) => {
        const books = texts.map(text => [{ title: 'A', text: text.repeat(12) }, { title: 'B', text }]);
        const jobs = books.map(book => prepareBodyInSteps(book));
        const steps = jobs.map(() => ({ value: 0 }));

        while (steps.some(step => !step.done)) {
            jobs.forEach((job, index) => {
                steps[index] = steps[index].done ? steps[index] : job.next();
            });
        }

        expect(steps.map(step => step.value)).toEqual(books.map(book => prepareBody(book)));
    }), { numRuns: 20 });
});

test.each([
    ['one paragraph', 'The tide came in. '.repeat(20000)],
    ['many paragraphs', 'The tide came in.\n\n'.repeat(20000)],
    ['Chinese without white space', '今天下雨。'.repeat(30000)]
])('progress through %s rises to 1 in many steps', (_, text) => {
    const fractions = [...prepareBodyInSteps([{ title: '', text }])];

    expect(fractions.length).toBeGreaterThan(300);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect([fractions[0] >= 0, fractions[fractions.length - 1]]).toEqual([true, 1]);
});
