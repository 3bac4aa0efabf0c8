// Runs the app's import on a text or EPUB file and prints the result as JSON.
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import strings from '../includes/appearance/strings/en.js';
import { importEpub, MAX_EPUB_BYTES } from '../includes/library/epub/importEpub.js';
import { ImportRefusal } from '../includes/library/ImportRefusal.js';
import { importTextFile } from '../includes/library/importText.js';
import { openBody } from '../includes/text/body.js';

const READ_FAILURES = { ENOENT: 'there is no such file', EISDIR: 'it is a folder', EACCES: 'permission is denied' };

function fail(message, exitCode = 1) {
    console.error(message);
    process.exitCode = exitCode;
}

async function importFile(file) {
    // npm runs scripts in the project's root, and INIT_CWD is where the command was typed.
    const location = path.resolve(process.env.INIT_CWD ?? '.', file);
    // One byte past the larger limit is enough for either importer to refuse a file.
    const bytes = await buffer(createReadStream(location, { end: MAX_EPUB_BYTES }));

    return /\.epub$/i.test(file) ? importEpub(bytes, { fileName: path.basename(file) }) : importTextFile(bytes);
}

function describe({ title, author, kind, stored }) {
    const body = openBody(stored);
    const indexes = Array.from({ length: body.wordCount }, (_, index) => index);
    const sentenceStarts = [];

    for (let start = 0; start < body.wordCount; start = body.sentenceEnd(start)) {
        sentenceStarts.push(start);
    }

    return {
        title,
        author,
        kind,
        language: body.language,
        chapters: body.chapters,
        words: indexes.map(body.word),
        sentenceStarts,
        factors: indexes.map(body.factor)
    };
}

const [file, ...extra] = process.argv.slice(2);

if (!file || extra.length > 0) {
    fail('Give one .txt or .epub file: npm run -s inspect -- FILE', 2);
} else {
    try {
        console.log(JSON.stringify(describe(await importFile(file))));
    } catch (error) {
        if (error instanceof ImportRefusal) {
            fail(strings.refusals[error.code]);
        } else if (error.syscall) {
            fail(`Can't read ${file}: ${READ_FAILURES[error.code] ?? error.message}.`);
        } else {
            throw error;
        }
    }
}
