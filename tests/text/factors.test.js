import { factorsOf } from './read.js';

const factorOf = word => factorsOf(`Then ${word} Tom`)[1];

test.each([
    [1, ['plain', 'cat—', '3.5', '(so)', 'eightish', '“eightish”', 'a.b', '𝒜𝒷𝒸𝒹𝒶𝒷𝒸𝒹']],
    [1.3, ['wonderful', 'well-known', '2,500,000', '𝒜𝒷𝒸𝒹𝒶𝒷𝒸𝒹𝒶']],
    [1.5, ['so,', 'so;', 'so:', 'so,”', 'so;)', 'so,—', 'etc.,', '下雨，', '下雨、', 'نعم،', 'εδώ·']],
    [1.95, ['wonderful,']],
    [2, ['go.', 'go!', 'go?', 'go…', 'go...', 'go?!”)', 'go.[12]', 'eightish.', '下雨。', '下雨！」', 'هنا؟', 'हुई।', 'πού;']],
    [2.6, ['wonderful.', '“wonderful?”']]
])('the multiplier is %d for %j', (factor, words) => {
    expect(words.map(factorOf)).toEqual(words.map(() => factor));
});

test('the dot of an abbreviation or initial is no pause inside a sentence', () => {
    expect(factorsOf('Mr. J. Pike, of the U.S. Navy, e.g. him')).toEqual([1, 1, 1.5, 1, 1, 1, 1.5, 1, 1]);
});

test('it is a pause when it ends a sentence, a paragraph or the text', () => {
    expect(factorsOf('In the U.S. Then Mr.\n\nAnd Dr.')).toEqual([1, 1, 2, 1, 2, 1, 2]);
});

test('any other stop is a pause even where the sentence goes on', () => {
    expect(factorsOf('“Fine.” she said, oh! so… low')).toEqual([2, 1, 1.5, 2, 2, 1]);
});

test('a paragraph break or a forced break adds no pause', () => {
    expect(new Set(factorsOf(`Title\n\n${'on '.repeat(400)}`))).toEqual(new Set([1]));
});
