import { openBody } from '../text/body.js';
import { languageOfScript } from '../text/language.js';
import { prepareBodyInSteps } from '../text/prepareBody.js';
import { ImportRefusal } from './ImportRefusal.js';
import { runSteps } from './runSteps.js';

export const MAX_TEXT_CHARACTERS = 2000000;

// Four bytes a character, and a byte-order mark.
const MAX_TEXT_BYTES = 4 * (MAX_TEXT_CHARACTERS + 1);
const MAX_NOTE_WORDS = 300;
const TITLE_WORDS = 6;
const MAX_TITLE_CHARACTERS = 100;

/** Whether a text is only a web address, which is what browsers share in place of an article. */
export const isBareLink = text => /^(?:https?:\/\/|www\.)\S+$/i.test(text.trim());

// An emoji is two UTF-16 units but one character, so lengths of up to twice the limit have to be counted.
function isTooLong(text) {
    return text.length > MAX_TEXT_CHARACTERS
        && (text.length > 2 * MAX_TEXT_CHARACTERS || text.replace(/[\uDC00-\uDFFF]/g, '').length > MAX_TEXT_CHARACTERS);
}

// UTF-16 without a byte-order mark can pass as UTF-8, with a NUL beside every space. A stray NUL is no sign of it.
function isFullOfNuls(text) {
    const nuls = text.length - text.replace(/\0/g, '').length;

    return nuls > 1 && nuls > text.length / 20;
}

function titleOf(body) {
    const characters = Array.from(body.slice(0, TITLE_WORDS).slice(0, 2 * MAX_TITLE_CHARACTERS + 1));

    return characters.length > MAX_TITLE_CHARACTERS ? `${characters.slice(0, MAX_TITLE_CHARACTERS - 1).join('')}…` : characters.join('');
}

/**
 * Turns shared or pasted text into a draft for the library, or throws an `ImportRefusal`.
 * `onProgress(fraction)` is awaited after each small slice of work.
 */
export async function importText(text, { onProgress } = {}) {
    if (isTooLong(text)) {
        throw new ImportRefusal('textTooLong');
    }

    const steps = prepareBodyInSteps([{ title: '', text }], { language: languageOfScript(text) });
    const { stored, wordCount } = await runSteps(steps, onProgress);

    if (wordCount === 0) {
        throw new ImportRefusal('noWords');
    }

    const kind = wordCount > MAX_NOTE_WORDS ? 'article' : 'note';

    return { title: titleOf(openBody(stored)), author: null, kind, origin: 'shared', wordCount, stored };
}

/** `importText` for the bytes of a UTF-8 file. */
export async function importTextFile(bytes, options) {
    let text;

    if (bytes.length > MAX_TEXT_BYTES) {
        throw new ImportRefusal('textTooLong');
    }

    try {
        text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (cause) {
        throw new ImportRefusal('notUtf8', { cause });
    }

    if (isFullOfNuls(text)) {
        throw new ImportRefusal('notUtf8');
    }

    return importText(text, options);
}
