import { ImportRefusal } from '../ImportRefusal.js';
import { unreadable } from './unreadable.js';

const MARKUP_START = /^[\xEF\xBB\xBF\xFE\xFF]*\s*<(?:\?xml|!doctype|html)/i;

/** Tells markup in another encoding from ciphertext and other noise, so that the reader is given the real cause. */
function refusalFor(firstChunk, cause) {
    const start = String.fromCharCode(...firstChunk.subarray(0, 128).filter(byte => byte !== 0));

    return MARKUP_START.test(start) ? new ImportRefusal('epubNotUtf8', { cause }) : unreadable(cause);
}

/** Decodes a file's chunks as UTF-8, the only encoding that a phone's decoder has, yielding after each. */
export function* decodeMarkup(chunks) {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const pieces = [];

    try {
        for (const chunk of chunks) {
            pieces.push(decoder.decode(chunk, { stream: true }));
            yield;
        }
        pieces.push(decoder.decode());
    } catch (error) {
        throw refusalFor(chunks[0], error);
    }

    // These pass as UTF-8 and would be gibberish: UTF-16 with no byte-order mark, and ISO-2022's escapes.
    if (pieces[0].slice(0, 4).includes('\0') || pieces.some(piece => piece.includes('\x1B$'))) {
        throw refusalFor(chunks[0], 'the text is not UTF-8');
    }

    return pieces.join('');
}
