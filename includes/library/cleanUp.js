import { pieceNames, removeFiles } from './bodyFiles.js';
import { idOf } from './records.js';

const KINDS_OF_A_DOCUMENT = ['position', 'opened', 'document'];

/**
 * Frees space after a delete or an import. A file goes only when a record says that it is not wanted, and that record
 * outlives it, so whatever a kill or a full disk interrupts is finished at the next start. Nothing here rejects.
 */
export function createCleanUp({ records, files, isDeleted }) {
    async function afterDelete(id, pace) {
        const document = records.get('document', id);

        try {
            await removeFiles(files, pieceNames(id, document?.ends.length ?? 0), pace);

            for (const kind of KINDS_OF_A_DOCUMENT) {
                await records.drop(kind, id);
            }
        } catch {
            // Left for the next start.
        }
    }

    async function afterAdding(id) {
        try {
            if (!records.has('document', id)) {
                await removeFiles(files, pieceNames(id, records.get('adding', id).pieces));
            }
            await records.drop('adding', id);
        } catch {
            // Left for the next start.
        }
    }

    async function atStart() {
        const deleted = KINDS_OF_A_DOCUMENT.flatMap(kind => records.all(kind).map(idOf).filter(isDeleted));

        await Promise.all([...[...new Set(deleted)].map(id => afterDelete(id)), ...records.all('adding').map(idOf).map(afterAdding)]);
    }

    return { afterDelete, afterAdding, atStart };
}
