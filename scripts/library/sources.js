import { cutFables } from './cutFables.js';
import { cutNovel } from './cutNovel.js';
import { cutPoem } from './cutPoem.js';
import { NOVELS } from './novels.js';
import { paragraphsOf } from './plainText.js';
import { POETRY } from './poems.js';

const AESOP = {
    id: 11339,
    title: 'Aesop\'s Fables',
    author: 'Aesop',
    count: 284,
    opening: 'A hungry Fox saw',
    closing: 'on me, Fortune',
    // Its title and its story are racist.
    leftOut: 'The Blackamoor'
};

const source = ({ id, title }, cutWorks) => ({ id, title, cut: text => cutWorks(paragraphsOf(text)) });

/** The Project Gutenberg files, in the library's order. `cut(text)` gives a file's works, or throws what was wrong. */
export const SOURCES = [
    ...NOVELS.map(novel => source(novel, paragraphs => [cutNovel(paragraphs, novel)])),
    ...POETRY.map(book => source(book, paragraphs => book.poems.map(poem => cutPoem(paragraphs, poem)))),
    source(AESOP, paragraphs => cutFables(paragraphs, AESOP))
];

/** Reads the sources one at a time with `read(source)`. One that fails is reported in `missing` and stops no other. */
export async function collectWorks(sources, read) {
    const works = [];
    const missing = [];

    for (const each of sources) {
        try {
            works.push(...await read(each));
        } catch (error) {
            missing.push({ title: each.title, reason: error.message });
        }
    }

    return { works, missing };
}
