import { DamagedBodyError, openBody, openBodyInPieces } from '../text/body.js';
import { pieceName } from './bodyFiles.js';

/** Reads the texts of bundled works and imports, and remembers which have proved damaged, so that sync can mend them. */
export function createBodies({ files, works, readAsset, importOf }) {
    // For each damaged text, the part that failed. Reading that part well clears it.
    const damaged = new Map();

    async function noting(id, part, attempt) {
        try {
            const result = await attempt();

            if (damaged.get(id) === part) {
                damaged.delete(id);
            }

            return result;
        } catch (cause) {
            damaged.set(id, part);
            throw cause instanceof DamagedBodyError ? cause : new DamagedBodyError(`The text could not be read: ${cause.message}`);
        }
    }

    function piecesOf(id) {
        const work = works.get(id);
        const { ends } = work ?? importOf(id);

        async function read(number) {
            const text = await (work ? readAsset(work.assets[number]) : files.read(pieceName(id, number)));

            if (text.length !== ends[number] - (ends[number - 1] ?? 0)) {
                throw new DamagedBodyError('A piece of the text is not as long as it was.');
            }

            // A power cut can leave a file at its full length, with zeros where it was not yet written. A body has none.
            if (text.includes('\0')) {
                throw new DamagedBodyError('A piece of the text was not wholly written.');
            }

            return text;
        }

        return { ends, read: number => noting(id, number, () => read(number)) };
    }

    async function readWhole(id) {
        const { ends, read } = piecesOf(id);
        const stored = (await Promise.all(ends.map((_, number) => read(number)))).join('');

        // A garbled header must not be passed on to the other device.
        openBody(stored);

        return stored;
    }

    return {
        damaged,
        open: id => noting(id, 'header', () => openBodyInPieces(piecesOf(id))),
        readWhole: id => noting(id, 'whole', () => readWhole(id))
    };
}
