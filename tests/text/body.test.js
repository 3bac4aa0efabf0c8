import fc from 'fast-check';

import { DamagedBodyError, openBody } from '../../includes/text/body.js';
import { prepareBody } from '../../includes/text/prepareBody.js';
import { bodyOf, indexesOf } from './read.js';

const SECTIONS = [
    { title: 'Blank', text: ' \u200B\n' },
    { title: 'One\n“quoted”', text: 'The tide turned, and' },
    { title: 'Empty', text: '' },
    { title: '', text: `the boats rose. ${'They rocked—gently, wonderfully. '.repeat(200)}` },
    { title: 'Last', text: 'Night.' },
    { title: 'Empty too', text: '' }
];
const { stored, wordCount } = prepareBody(SECTIONS, { language: 'en-GB' });
const textStart = stored.indexOf('\n');

function withHeader(changes) {
    return JSON.stringify({ ...JSON.parse(stored.slice(0, textStart)), ...changes }) + stored.slice(textStart);
}

describe('a body', () => {
    const body = openBody(stored);

    test('has a chapter for each section with words, and the titles are not words', () => {
        expect([wordCount, body.wordCount, body.language]).toEqual([808, 808, 'en-GB']);
        expect(body.chapters).toEqual([
            { index: 0, title: 'One\n“quoted”', startWord: 0, endWord: 4 },
            { index: 1, title: '', startWord: 4, endWord: 807 },
            { index: 2, title: 'Last', startWord: 807, endWord: 808 }
        ]);
        expect([0, 3, 4, 806, 807].map(index => body.chapterAt(index).index)).toEqual([0, 0, 1, 1, 2]);
    });

    test('starts a paragraph and a sentence with every chapter', () => {
        expect([body.startsParagraph(4), body.sentenceStart(5), body.sentenceEnd(0)]).toEqual([true, 4, 4]);
    });

    test('finds a sentence that lies across two blocks', () => {
        expect([body.sentenceStart(258), body.sentenceEnd(255)]).toEqual([255, 259]);
        expect(body.slice(255, 259)).toBe('They rocked—gently, wonderfully.');
    });

    test('has no word outside itself, and holds ranges to its ends', () => {
        expect([body.word(-1), body.word(808)]).toEqual([undefined, undefined]);
        expect([body.sentenceStart(-1), body.sentenceEnd(9999), body.chapterAt(9999).index]).toEqual([0, 808, 2]);
        expect([body.slice(-5, 1), body.slice(807, 9999), body.slice(5, 5)]).toEqual(['The', 'Night.', '']);
        expect([body.factorSum(807, 9999), body.factorSum(-5, 1), body.factorSum(9, 2)]).toEqual([2, 1, 0]);
    });

    test('gives the same words in any order of reading', () => {
        const words = Array.from({ length: 50000 }, (_, index) => `w${index}`);
        const long = bodyOf(words.join(' '));

        fc.assert(fc.property(fc.nat(words.length - 1), index => long.word(index) === words[index]));
    });
});

describe('damage', () => {
    test('a body cut short anywhere, or with more after it, does not open', () => {
        fc.assert(fc.property(fc.nat(stored.length - 1), length => {
            expect(() => openBody(stored.slice(0, length))).toThrow(DamagedBodyError);
        }));
        expect(() => openBody(`${stored} more`)).toThrow(DamagedBodyError);
    });

    test.each([null, undefined, 7, '', 'Plain\ntext', 'null\n', '[]\n'])('%j does not open', value => {
        expect(() => openBody(value)).toThrow(DamagedBodyError);
    });

    test.each([
        { version: 2 },
        { wordCount: 5000 },
        { wordCount: '808' },
        { language: 5 },
        { chapters: [] },
        { chapters: [null] },
        { chapters: [[3, '']] },
        { chapters: [[0, ''], [808, '']] },
        { chapters: [[0, 1]] },
        { offsets: null },
        { sums: [0, 1, 2, 2.5, 3] }
    ])('a header with %j does not open', changes => {
        expect(() => openBody(withHeader(changes))).toThrow(DamagedBodyError);
    });

    test('a text without words has no body to open', () => {
        expect(() => bodyOf('')).toThrow(DamagedBodyError);
    });

    test('garbling inside the words leaves every word readable, and later blocks untouched', () => {
        const noise = fc.string({ unit: fc.constantFrom(' ', '\0', '\n', 'x', '~', '0'), minLength: 1, maxLength: 400, size: 'max' });
        const intact = openBody(stored);

        fc.assert(fc.property(fc.integer({ min: textStart + 1, max: textStart + 1500 }), noise, (at, garbage) => {
            const body = openBody(stored.slice(0, at) + garbage + stored.slice(at + garbage.length));

            expect(indexesOf(body).every(index => body.word(index).length > 0 && body.factor(index) >= 1)).toBe(true);
            expect(body.slice(512, 808)).toBe(intact.slice(512, 808));
        }));
    });
});
