import { idOf } from './records.js';
import { SHARED_SCHEMAS } from './schemas.js';
import { SHARED_SETTINGS } from './settings.js';
import { isNewer } from './stamps.js';

const KINDS = Object.keys(SHARED_SCHEMAS);

/** The library as sync sees it: the saved records that both devices should hold, and the rules for taking in the other's. */
export function createReplica({ records, behind, view, works, stamps, inOrder, cleanUp, bodies, bury, setOpened }) {
    function isShared(kind, id) {
        return kind === 'settings' ? SHARED_SETTINGS.includes(id) : KINDS.includes(kind) && (kind === 'delete' || !view.isDeleted(id));
    }

    // Resolves only once the winner is on the disk, even if an earlier copy already put it on screen.
    async function mergeBehind(kind, record, show) {
        const current = behind.get(kind, idOf(record));
        const winner = isNewer(record, current) ? record : current;
        const saving = winner === records.get(kind, idOf(record)) || behind.put(kind, winner);

        if (winner !== current) {
            show();
        }

        if (!await saving) {
            throw new Error('The record could not be saved.');
        }
    }

    // A title rises to when it was read, not to when the news came, and never into the future.
    function raise({ documentId, updatedAt }) {
        const now = stamps.next();
        const readAt = updatedAt < now ? updatedAt : now;

        if (readAt > (behind.get('opened', documentId)?.updatedAt ?? '')) {
            setOpened(documentId, readAt);
        }
    }

    const mergers = {
        position: record => mergeBehind('position', record, () => {
            view.showPosition(record);
            raise(record);
        }),

        settings: record => mergeBehind('settings', record, () => view.showSettings({ [record.name]: record.value })),

        visibility: record => inOrder(async () => {
            if (isNewer(record, records.get('visibility', record.documentId))) {
                await records.put('visibility', record);
                view.showDocument(record.documentId);
            }
        }),

        delete: (record, { pace }) => inOrder(async () => {
            if (!works.has(record.documentId) && !records.get('delete', record.documentId)) {
                await bury(record);
                cleanUp.afterDelete(record.documentId, pace);
            }
        }),

        document: (record, { ends }) => inOrder(async () => {
            const current = records.get('document', record.id);
            const winner = isNewer(record, current) ? record : current;

            if (!view.isDeleted(record.id) && (ends || (current && winner !== current))) {
                await records.put('document', { ...winner, ends: ends ?? current.ends });
                view.showDocument(record.id);
            }

            if (ends) {
                bodies.damaged.delete(record.id);
            }
        })
    };

    return {
        get: (kind, id) => (isShared(kind, id) ? records.get(kind, id) : undefined),
        /** `[kind, id]` of every shared record. */
        list: () => KINDS.flatMap(kind => records.all(kind).map(record => [kind, idOf(record)])).filter(pair => isShared(...pair)),
        onPut: records.onPut,
        observe: stamps.observe,
        setLead: stamps.setLead,

        readText: bodies.readWhole,
        needsText: id => !works.has(id) && !view.isDeleted(id) && (!records.get('document', id) || bodies.damaged.has(id)),
        /** Whether files under this id belong to a document, even one whose record cannot be read. */
        ownsFiles: id => records.has('document', id) && !view.isDeleted(id),

        /**
         * Resolves when the record is saved or known to be outdated. A document whose text has just been stored comes with the
         * `ends` of its pieces. A deleted one's files go afterwards, at the caller's `pace`.
         */
        async merge(kind, record, options) {
            if (isShared(kind, idOf(record))) {
                await mergers[kind](record, options);
            }
        }
    };
}
