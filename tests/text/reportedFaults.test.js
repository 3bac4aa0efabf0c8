// Faults that people have reported against other word-stream readers.
import { bodyOf, factorsOf, sentencesOf, wordsOf } from './read.js';

test('a time estimate sums the real delays', () => {
    const body = bodyOf('Yes, no. Well, maybe. Stop, go. '.repeat(50));

    expect(body.factorSum(0, body.wordCount)).toBe(150 * 1.5 + 150 * 2);
});

test('a title is neither a pause nor an end', () => {
    const text = 'Mrs. Pike waved at Dr. Oram. He waved back.';

    expect(sentencesOf(text)).toHaveLength(2);
    expect(factorsOf(text)).toEqual([1, 1, 1, 1, 1, 2, 1, 1, 2]);
});

test('acronyms do not end sentences', () => {
    expect(sentencesOf('The U.N. envoy flew to the U.K. on Monday.')).toHaveLength(1);
});

test('numbers are not broken up', () => {
    const text = 'We walked 13.1 miles and raised 2,500,000 pounds.';

    expect(wordsOf(text)).toHaveLength(8);
    expect(sentencesOf(text)).toHaveLength(1);
});

test('dash-joined words do not flash as one', () => {
    expect(wordsOf('A well-fed cat—nobody\'s cat--slept there.')).toEqual(['A', 'well-fed', 'cat—', 'nobody\'s', 'cat--', 'slept', 'there.']);
});

test('no hyphen is invented', () => {
    expect(wordsOf('Her responsibilities grew.')).toEqual(['Her', 'responsibilities', 'grew.']);
});

test('quotes and marks are not lost', () => {
    const text = '“Is anyone there?” she asked. “Come in!”';

    expect(sentencesOf(text)).toEqual(['“Is anyone there?” she asked.', '“Come in!”']);
    expect(factorsOf(text)[2]).toBe(2);
});

test('words are not glued at a line end', () => {
    expect(wordsOf('The door shut.\nRain began.')).toHaveLength(5);
});

test('Arabic words stay in one piece', () => {
    expect(wordsOf('هذا كتاب جميل')).toEqual(['هذا', 'كتاب', 'جميل']);
});

test('Chinese is not one endless word', () => {
    const text = '今天下雨。我们在家看书。';

    expect(wordsOf(text)).toEqual(['今天', '下雨。', '我们', '在家', '看书。']);
    expect(sentencesOf(text)).toEqual(['今天下雨。', '我们在家看书。']);
});
