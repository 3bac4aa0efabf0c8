// A body is stored in pieces, a file each, so that reading it or receiving it never handles the whole book at once.

// Short enough to check and write between two words on a watch.
const PIECE_LENGTH = 32000;
// With the longest title and author beside it, a message stays under 64,000 bytes.
const PIECE_BYTES = 56000;

const encodedSize = text => new TextEncoder().encode(JSON.stringify(text)).length;

export const pieceName = (id, number) => `${id}.${number}.txt`;
export const pieceNames = (id, count) => Array.from({ length: count }, (_, number) => pieceName(id, number));

/** The piece of a stored body that starts at `offset`. Offsets count UTF-16 code units. */
export function pieceAt(stored, offset) {
    let text = stored.slice(offset, offset + PIECE_LENGTH);

    while (encodedSize(text) > PIECE_BYTES) {
        text = text.slice(0, text.length / 2);
    }

    // Each piece becomes a UTF-8 file, which cannot hold half of a surrogate pair.
    return stored.codePointAt(offset + text.length - 1) > 0xffff ? text.slice(0, -1) : text;
}

/** Each piece in turn, with the offset at which it ends. */
export function* piecesOf(stored) {
    for (let end = 0; end < stored.length;) {
        const text = pieceAt(stored, end);

        end += text.length;
        yield { text, end };
    }
}

/** At least as many pieces as `piecesOf` gives: a character takes six bytes at most, so a piece is halved twice at most. */
export const mostPiecesIn = stored => Math.ceil(stored.length / (PIECE_LENGTH / 4 - 1));

/** `pace`, if given, is awaited before each file: on a device, removing one holds the thread. */
export async function removeFiles(files, names, pace) {
    for (const name of names) {
        await pace?.();
        await files.remove(name);
    }
}
