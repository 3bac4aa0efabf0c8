// Writes the bundled works to assets/library. See docs/library.md.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { libraryFiles } from './library/catalog.js';
import { readGuide } from './library/guide.js';
import { createReader, defaultLocation } from './library/gutenberg.js';
import { readMobyDick } from './library/mobyDick.js';
import { replaceFolder } from './library/replaceFolder.js';
import { collectWorks, SOURCES } from './library/sources.js';

const { values: { release } } = parseArgs({ options: { release: { type: 'boolean' } } });
const location = process.env.GUTENBERG_SOURCE || defaultLocation();

console.log(`Bundling the library from ${location}…`);

const read = createReader(location, { cache: '.cache/gutenberg', timeoutMs: 30000 });
const { works: classics, missing } = await collectWorks(SOURCES, read);

missing.forEach(({ title, reason }) => console.error(`Missing ${title}: ${reason}.`));

if (release && missing.length > 0) {
    console.error('A release needs every work. Set GUTENBERG_SOURCE to a folder or base URL that has them.');
    process.exitCode = 1;
} else {
    const works = [readGuide(readFileSync('assets/guide.txt', 'utf8')), readMobyDick(), ...classics];

    replaceFolder('assets/library', libraryFiles(works, missing.map(({ title }) => title)), '.cache');
    console.log(`The library has ${works.length} works.`);
}
