// Writes the bundled works to assets/library. See docs/library.md.
import { readFileSync } from 'node:fs';

import { libraryFiles } from './library/catalog.js';
import { readGuide } from './library/guide.js';
import { readMobyDick } from './library/mobyDick.js';
import { replaceFolder } from './library/replaceFolder.js';

const works = [readGuide(readFileSync('assets/guide.txt', 'utf8')), readMobyDick()];

replaceFolder('assets/library', libraryFiles(works, []), '.cache');
console.log(`Library: ${works.length} works.`);
