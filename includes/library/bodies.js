import { DamagedBodyError, openBodyInPieces } from '../text/body.js';
import { pieceName } from './bodyFiles.js';

/** Reads the texts of bundled works and imports, and remembers which have proved damaged, so that sync can mend them. */
export function createBodies({ files, works, readAsset, importOf }) {
    const damaged = new Set();

    async function noting(id, attempt) {
        try {
            return await attempt();
        } catch (cause) {
            damaged.add(id);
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

            return text;
        }

        return { ends, read: number => noting(id, () => read(number)) };
    }

    async function readWhole(id) {
        const { ends, read } = piecesOf(id);

        return (await Promise.all(ends.map((_, number) => read(number)))).join('');
    }

    return {
        damaged,
        open: id => noting(id, () => openBodyInPieces(piecesOf(id))),
        readWhole: id => noting(id, () => readWhole(id))
    };
}
