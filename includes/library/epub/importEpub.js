import { prepareBodyInSteps } from '../../text/prepareBody.js';
import { ImportRefusal } from '../ImportRefusal.js';
import { runSteps } from '../runSteps.js';
import { openArchive } from './archive.js';
import { readChapterStarts } from './contents.js';
import { tidyLabel } from './labels.js';
import { readPackage } from './packageDocument.js';
import { createPageVisitor } from './pageVisitor.js';
import { createTextFlow } from './textFlow.js';
import { unreadable } from './unreadable.js';

export const MAX_EPUB_BYTES = 25 * 1024 * 1024;

// The part of the progress that goes to reading pages; splitting them into words takes the rest.
const READING_SHARE = 0.5;

async function readSections(archive, book, onProgress) {
    const total = archive.measure(book.pages) || 1;
    const chapterStarts = await readChapterStarts(archive, book, () => onProgress(0));
    const flow = createTextFlow();
    const sections = [];
    let done = 0;

    for (const page of book.pages) {
        const starts = chapterStarts.size > 0 ? chapterStarts.get(page) ?? new Map() : null;
        const visitor = createPageVisitor(flow, { starts, language: book.language });
        const size = archive.measure([page]);

        await archive.read(page, visitor, fraction => onProgress((done + size * fraction) / total));
        visitor.finish();
        done += size;
    }

    for (const section of flow.sections()) {
        sections.push(section);
        await onProgress(1);
    }

    return sections;
}

/**
 * Turns an EPUB file's bytes into a draft for the library, or throws an `ImportRefusal`.
 * `onProgress(fraction)` is awaited after each small slice of work.
 */
export async function importEpub(bytes, { fileName = '', onProgress } = {}) {
    if (bytes.length > MAX_EPUB_BYTES) {
        throw new ImportRefusal('epubTooLarge');
    }

    const archive = await openArchive(bytes);
    const book = await readPackage(archive, () => onProgress?.(0));
    const sections = await readSections(archive, book, fraction => onProgress?.(fraction * READING_SHARE));
    const { stored, wordCount } = await runSteps(
        prepareBodyInSteps(sections, { language: book.language }),
        fraction => onProgress?.(READING_SHARE + fraction * (1 - READING_SHARE))
    );

    if (wordCount === 0) {
        throw unreadable('there is no text');
    }

    const title = book.title ?? tidyLabel(fileName.replace(/\.(?:epub|zip)$/i, ''));

    return { title, author: book.author, kind: 'book', origin: 'epub', wordCount, stored };
}
