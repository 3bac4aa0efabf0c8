import { existsSync } from 'node:fs';

import { createReader } from '../../scripts/library/gutenberg.js';
import { collectWorks, SOURCES } from '../../scripts/library/sources.js';
import { describeWithShared, sharedPath } from '../support/sharedData.js';

const LEFTOVERS = /gutenberg|^produced by|transcriber|copyright|\[(?:illustration|picture|footnote|later)|[_*{}]|--|^(?:chapter|stave|part) \w+\.?$|^the end$/im;

const countWords = text => text.match(/\p{L}+/gu).length;

/** The works of every source that the folder has a file for. */
function cutEdition(folder) {
    const present = SOURCES.filter(({ id }) => existsSync(sharedPath(folder, `pg${id}.txt`)));

    return collectWorks(present, createReader(sharedPath(folder), {}));
}

for (const [folder, count] of [['gutenberg', 344], ['gutenberg-newer', 18]]) {
    describeWithShared(folder, 'an edition', () => {
        test('cuts into the expected chapters, with no boilerplate, markup or headings in the text', async () => {
            const { works, missing } = await cutEdition(folder);
            const leftovers = works.flatMap(({ title, sections }) => sections.flatMap(({ text }) => {
                const match = text.match(LEFTOVERS);

                return match ? `${title}: ${match[0]}` : [];
            }));

            expect(missing).toEqual([]);
            expect(works).toHaveLength(count);
            expect(leftovers).toEqual([]);
        });
    });
}

describeWithShared('gutenberg-newer', 'a later edition', () => {
    describeWithShared('gutenberg', 'beside the earlier one', () => {
        test('has the same works, and each chapter is within 1.5% of its length', async () => {
            const earlier = (await cutEdition('gutenberg')).works;
            const drifted = (await cutEdition('gutenberg-newer')).works.flatMap(({ title, sections }) => {
                const before = earlier.find(work => work.title === title).sections;

                return sections
                    .filter(({ text }, index) => Math.abs(countWords(text) / countWords(before[index].text) - 1) > 0.015)
                    .map(section => `${title}: ${section.title}`);
            });

            expect(drifted).toEqual([]);
        });
    });
});
