// An import is one file. A text that came over the link stays in the pieces it arrived in, so that the receiving
// device never has to write megabytes at once. A document's `pieces` is their number, or 0 for the single file.

export const wholeName = id => `${id}.txt`;
export const pieceName = (id, index) => `${id}.${index}.txt`;
export const pieceNames = (id, count) => Array.from({ length: count }, (_, index) => pieceName(id, index));

export async function readBodyFiles(files, { id, pieces }) {
    const names = pieces === 0 ? [wholeName(id)] : pieceNames(id, pieces);

    return (await Promise.all(names.map(name => files.read(name)))).join('');
}

/** `pace`, if given, is awaited before each file: on a device, removing one holds the thread. */
export async function removeFiles(files, names, pace) {
    for (const name of names) {
        await pace?.();
        await files.remove(name);
    }
}
