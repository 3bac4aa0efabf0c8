import { checksum } from '../library/checksum.js';

// Short enough to check and write between two words on a watch.
const PIECE_LENGTH = 32000;
// With the longest title and author beside it, a message stays under 64,000 bytes.
const PIECE_BYTES = 56000;

const encodedSize = text => new TextEncoder().encode(JSON.stringify(text)).length;

/** Covers the piece's place as well as its text. */
export const checksumOf = (documentId, { offset, total, text }) => checksum(`${documentId}:${offset}:${total}:${text}`);

/** The piece of a stored body that starts at `offset`. Offsets count UTF-16 code units. */
export function cutPiece(documentId, stored, offset) {
    let text = stored.slice(offset, offset + PIECE_LENGTH);

    while (encodedSize(text) > PIECE_BYTES) {
        text = text.slice(0, text.length / 2);
    }

    // Each piece becomes a UTF-8 file, which cannot hold half of a surrogate pair.
    if (stored.codePointAt(offset + text.length - 1) > 0xffff) {
        text = text.slice(0, -1);
    }
    const piece = { offset, total: stored.length, text };

    return { ...piece, checksum: checksumOf(documentId, piece) };
}
