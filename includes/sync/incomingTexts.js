import { z } from 'zod';

import { pieceName, pieceNames, removeFiles } from '../library/bodyFiles.js';
import { checksum } from '../library/checksum.js';
import { createRecords } from '../library/records.js';
import { countSchema, endsSchema, idSchema, labelSchema } from '../library/schemas.js';
import { createSerial } from '../library/serial.js';
import { checksumOf } from './pieces.js';

const SCHEMAS = {
    incoming: z.object({
        documentId: idSchema,
        title: labelSchema,
        total: countSchema.min(1),
        received: countSchema,
        ends: endsSchema,
        checksum: countSchema
    })
};
const NOTHING_YET = { received: 0, ends: [], checksum: 0 };
const EARLY_PIECES = 8;

const progressIn = ({ title, received, total }) => ({ title, fraction: received / total });

const extended = (transfer, text, pieceChecksum) => ({
    ...transfer,
    received: transfer.received + text.length,
    ends: [...transfer.ends, transfer.received + text.length],
    checksum: checksum(`${transfer.checksum}:${pieceChecksum}`)
});

/** Receives texts, a piece a turn, each into its own file. A document becomes readable when its last piece has been checked. */
export function createIncomingTexts({ replica, keyValue, files, takeTurn, pace, onProgress }) {
    const records = createRecords(keyValue, SCHEMAS);
    const inOrder = createSerial();
    // For each transfer whose files are known to be sound: the pieces that came before their time, by offset.
    const early = new Map();

    function report() {
        const open = records.all('incoming').filter(({ documentId }) => replica.needsText(documentId));

        onProgress(Object.fromEntries(open.map(transfer => [transfer.documentId, progressIn(transfer)])));
    }

    async function close(id) {
        const transfer = records.get('incoming', id);

        early.delete(id);

        if (transfer) {
            report();
            // One more than was counted: a kill may have come between a piece and its record.
            await removeFiles(files, replica.ownsFiles(id) ? [] : pieceNames(id, transfer.ends.length + 1), pace);
            await records.drop('incoming', id);
            report();
        }
    }

    // What an earlier run wrote may not have reached the disk.
    async function isIntact(transfer) {
        const { documentId, total } = transfer;
        let found = NOTHING_YET;

        for (const name of pieceNames(documentId, transfer.ends.length)) {
            const text = await files.read(name).catch(() => '');

            await takeTurn();
            found = extended(found, text, checksumOf(documentId, { offset: found.received, total, text }));
        }

        return found.checksum === transfer.checksum && found.received === transfer.received;
    }

    async function resume(id, piece) {
        const transfer = records.get('incoming', id);

        if (transfer && ((piece && piece.total !== transfer.total) || (!early.has(id) && !await isIntact(transfer)))) {
            await close(id);
        }

        if (!early.has(id)) {
            early.set(id, new Map());
        }
    }

    async function append(document, piece) {
        const { id, title } = document;

        await takeTurn();

        if (checksumOf(id, piece) !== piece.checksum) {
            return;
        }

        // The record comes first, so that no file is ever left that nothing accounts for.
        if (!records.get('incoming', id)) {
            await records.put('incoming', { documentId: id, title, total: piece.total, ...NOTHING_YET });
        }
        const before = records.get('incoming', id);
        const after = extended({ ...before, title }, piece.text, piece.checksum);

        await files.write(pieceName(id, before.ends.length), piece.text);

        if (after.received < after.total) {
            await records.put('incoming', after);
            report();
        } else {
            await replica.merge('document', document, { ends: after.ends });
        }
    }

    async function receive(document, piece) {
        const { id } = document;
        const needs = () => (replica.needsText(id) ? records.get('incoming', id)?.received ?? 0 : null);

        if (needs() !== null) {
            await resume(id, piece);
            const waiting = early.get(id);

            if (piece && (piece.offset === needs() || (piece.offset > needs() && waiting.size < EARLY_PIECES))) {
                waiting.set(piece.offset, piece);
            }

            while (waiting.has(needs())) {
                const next = waiting.get(needs());

                waiting.delete(next.offset);
                await append(document, next);
            }
        }

        if (needs() === null) {
            await replica.merge('document', document, {});
            await close(id);
        }

        return needs();
    }

    // What cannot be removed now is removed at the next start.
    const discard = id => inOrder(() => close(id)).catch(() => {});
    const openIds = () => records.all('incoming').map(({ documentId }) => documentId);

    return {
        async load() {
            await records.load();
            openIds().filter(id => !replica.needsText(id)).forEach(discard);
            report();
        },

        /** Resolves to the offset that is needed next, or null when the document is whole. */
        receive: (document, piece) => inOrder(() => receive(document, piece)),
        discard,
        discardAll: () => openIds().forEach(discard)
    };
}
