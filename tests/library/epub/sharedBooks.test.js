import { existsSync, readFileSync } from 'node:fs';

import { importEpub } from '../../../includes/library/epub/importEpub.js';
import { openBody } from '../../../includes/text/body.js';
import { describeWithShared, sharedPath } from '../../support/sharedData.js';
import { refusal } from './reading.js';

const EXPECTED = sharedPath('epub', 'expected.json');
const books = existsSync(EXPECTED) ? Object.entries(JSON.parse(readFileSync(EXPECTED, 'utf8'))) : [];
const importShared = fileName => importEpub(readFileSync(sharedPath('epub', fileName)), { fileName });
const textOf = draft => openBody(draft.stored).slice(0, draft.wordCount);

describeWithShared('epub', 'real books', () => {
    for (const [fileName, expected] of books.filter(([, { result }]) => result === 'open')) {
        test(`${fileName} opens`, async () => {
            const draft = await importShared(fileName);
            const { chapters, language } = openBody(draft.stored);
            const text = textOf(draft);

            expect({ ...draft, language }).toMatchObject({ title: expected.title, author: expected.author, language: expected.language });
            // Rejoining the words undoes the splits at dashes and inside Chinese and Japanese.
            expect(Math.abs(text.split(' ').length / expected.words - 1)).toBeLessThan(0.03);
            expect(Math.abs([...text.replaceAll(' ', '')].length / expected.nonSpaceChars - 1)).toBeLessThan(0.03);
            expect((expected.mustContain ?? []).filter(phrase => !text.includes(phrase))).toEqual([]);
            expect((expected.mustNotContain ?? []).filter(phrase => text.includes(phrase))).toEqual([]);
            // Text before the first entry adds a chapter; a cover or a title page with no words gives none.
            expect(Math.abs(chapters.length - expected.tocEntries)).toBeLessThanOrEqual(2);
        });
    }

    for (const [fileName] of books.filter(([, { result }]) => result === 'refuse')) {
        test(`${fileName} is refused`, async () => {
            await expect(importShared(fileName)).rejects.toMatchObject(refusal('unreadable'));
        });
    }

    test.each([
        ['se-candide.epub', 'Preceptor Pangloss was the oracle'],
        ['idpf-wasteland-obfuscated-fonts.epub', 'Hofgarten, And drank']
    ])('%s has no markers in its words', async (fileName, phrase) => {
        expect(textOf(await importShared(fileName))).toContain(phrase);
    });
});
