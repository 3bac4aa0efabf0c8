import fc from 'fast-check';

import { locate, placeIn, progressOf } from '../../includes/library/positions.js';
import { openBody } from '../../includes/text/body.js';
import { WORKS, draftOf, loadLibrary, numberedText } from '../support/testLibrary.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const foundAt = async (body, position) => (await locate(body, position)).wordIndex;
const bodyOf = text => openBody(draftOf('Text', text).stored);
const TEXT = numberedText(300);

test('a saved position survives a rebuilt library in which the text has moved', async () => {
    const storage = createMemoryStorage();
    const library = await loadLibrary({ storage });

    library.savePosition('novel', placeIn(await library.openBody('novel'), 500, false));
    const rebuilt = { ...WORKS[1], ...draftOf('The Long Tide', `${numberedText(20000, 'preface')} ${numberedText(1000)}`) };
    const updated = await loadLibrary({ storage, works: [rebuilt] });
    const body = await updated.openBody('novel');

    expect(body.word(await foundAt(body, updated.store.getState().positions.novel))).toBe('word500');
});

test('a position is found again when words before it were removed', async () => {
    expect(await foundAt(bodyOf(TEXT.slice(TEXT.indexOf('word250'))), placeIn(bodyOf(TEXT), 280, false))).toBe(30);
});

test('a position is found in an edition with other quotes, case and hyphens', async () => {
    const rest = 'said the keeper of the light, and he went up the stairs again to trim it.';
    const place = placeIn(bodyOf(`At last: "Come to-morrow, friend," ${rest}`), 2, false);
    const edition = bodyOf(`PART ONE. At last: “COME to morrow, friend,” ${rest}`);

    expect(edition.word(await foundAt(edition, place))).toBe('“COME');
});

test('of a passage that repeats, the nearest is taken', async () => {
    const refrain = `${numberedText(30, 'refrain')} `.repeat(5);

    expect(await foundAt(bodyOf(`Two more. ${refrain}`), placeIn(bodyOf(refrain), 90, false))).toBe(92);
});

test('when the passage is gone, the index is kept, within the text', async () => {
    const other = bodyOf(numberedText(100, 'other'));

    expect(await Promise.all([50, 250].map(index => foundAt(other, placeIn(bodyOf(TEXT), index, false))))).toEqual([50, 99]);
});

test('the start stays the start and a finished text stays finished', async () => {
    const longer = bodyOf(`A new preface. ${TEXT} A new ending.`);

    expect(await locate(longer, undefined)).toEqual({ wordIndex: 0, finished: false });
    expect(await locate(longer, placeIn(bodyOf(TEXT), 0, false))).toEqual({ wordIndex: 0, finished: false });
    expect(await locate(longer, placeIn(bodyOf(TEXT), 299, true))).toEqual({ wordIndex: 305, finished: true });
});

test('in an unchanged text every place is found exactly, whatever its words', async () => {
    const word = fc.oneof(fc.constantFrom('*', '—', 'the', 'İ', '雨。', '𝒜'.repeat(70)), fc.string({ unit: 'grapheme' }));

    await fc.assert(fc.asyncProperty(fc.array(word, { maxLength: 60 }), fc.nat(), async (words, pick) => {
        const body = bodyOf(['Start', ...words].join(' '));
        const wordIndex = pick % body.wordCount;

        expect(await foundAt(body, placeIn(body, wordIndex, false))).toBe(wordIndex);
    }));
});

test('progress is 1 only when finished', () => {
    const progress = position => progressOf({ wordCount: 200 }, position);

    expect([undefined, { wordIndex: 50 }, { wordIndex: 199 }, { wordIndex: 900 }, { wordIndex: 199, finished: true }].map(progress))
        .toEqual([0, 0.25, 0.995, 0.995, 1]);
});
