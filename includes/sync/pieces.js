import { pieceAt } from '../library/bodyFiles.js';
import { checksum } from '../library/checksum.js';

/** Covers the piece's place as well as its text. */
export const checksumOf = (documentId, { offset, total, text }) => checksum(`${documentId}:${offset}:${total}:${text}`);

/** The piece of a stored body that starts at `offset`, as it is sent. */
export function cutPiece(documentId, stored, offset) {
    const piece = { offset, total: stored.length, text: pieceAt(stored, offset) };

    return { ...piece, checksum: checksumOf(documentId, piece) };
}
