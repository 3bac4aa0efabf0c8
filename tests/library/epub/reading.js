import { importEpub } from '../../../includes/library/epub/importEpub.js';
import { openBody } from '../../../includes/text/body.js';
import { buildEpub } from '../../support/buildEpub.js';

/** A stretch of a body as text, with " ¶ " between paragraphs. */
function textOf(body, from = 0, to = body.wordCount) {
    let text = body.word(from);

    for (let index = from + 1; index < to; index++) {
        text += (body.startsParagraph(index) ? ' ¶ ' : body.isJoined(index) ? '' : ' ') + body.word(index);
    }

    return text;
}

export const importBook = async (book, options) => importEpub(await buildEpub(book), options);

export const readBook = async book => textOf(openBody((await importBook(book)).stored));

export const readPage = (body, book) => readBook({ chapters: [{ title: 'Page', body }], ...book });

/** Each chapter as `[title, text]`. */
export async function readChapters(book) {
    const body = openBody((await importBook(book)).stored);

    return body.chapters.map(({ title, startWord, endWord }) => [title, textOf(body, startWord, endWord)]);
}

export const refusal = code => ({ name: 'ImportRefusal', code });
