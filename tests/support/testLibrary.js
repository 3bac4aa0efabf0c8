import { randomUUID } from 'node:crypto';

import { piecesOf } from '../../includes/library/bodyFiles.js';
import { createLibrary } from '../../includes/library/library.js';
import { prepareBody } from '../../includes/text/prepareBody.js';
import { createFakeClock } from './fakeClock.js';
import { createMemoryStorage } from './memoryStorage.js';

export const numberedText = (count, word = 'word') => Array.from({ length: count }, (_, index) => `${word}${index}`).join(' ');

export function draftOf(title, text = `This is the text of ${title}.`) {
    return { title, author: null, kind: 'note', origin: 'shared', ...prepareBody([{ title: '', text }], { language: 'en' }) };
}

/** A stored body as the catalog lists it, except that each asset is its own text. */
export function inPieces(stored) {
    const pieces = [...piecesOf(stored)];

    return { ends: pieces.map(piece => piece.end), assets: pieces.map(piece => piece.text) };
}

const workOf = (id, title, kind, words) => ({ ...draftOf(title, numberedText(words)), id, kind, author: 'A. Writer' });

export const WORKS = [
    workOf('guide', 'How to Read', 'article', 30),
    workOf('novel', 'The Long Tide', 'book', 1000),
    workOf('poem', 'Low Water', 'poem', 40),
    workOf('fable', 'The Gull and the Crab', 'fable', 60)
];

export const at = wordIndex => ({ wordIndex, finished: false, anchor: `word${wordIndex}` });

export function createTestLibrary({ storage = createMemoryStorage(), clock = createFakeClock(), works = WORKS, newId = randomUUID } = {}) {
    const { keyValue, files } = storage;
    const bundled = { works: works.map(work => ({ ...inPieces(work.stored), ...work })), readAsset: async text => text };

    return createLibrary({ keyValue, files, clock, newId, bundled });
}

export async function loadLibrary(options) {
    const library = createTestLibrary(options);

    await library.load();

    return library;
}

export const settle = () => new Promise(resolve => setImmediate(resolve));
