import { createBodies } from './bodies.js';
import { mostPiecesIn, pieceName, piecesOf } from './bodyFiles.js';
import { createCleanUp } from './cleanUp.js';
import { createRecords } from './records.js';
import { createReplica } from './replica.js';
import { LIBRARY_SCHEMAS, MAX_TITLE_LENGTH } from './schemas.js';
import { createSerial } from './serial.js';
import { changesIn } from './settings.js';
import { createStamps } from './stamps.js';
import { createView } from './view.js';
import { createWriteBehind } from './writeBehind.js';

const STAMPED_KINDS = ['document', 'position', 'visibility', 'delete', 'settings', 'opened'];
const UNREAD = { wordIndex: 0, finished: false };

// One line, cut to the limit between characters.
const toLabel = text => text.replace(/\s+/g, ' ').trim().slice(0, MAX_TITLE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
const checked = document => LIBRARY_SCHEMAS.document.parse(document);

/** Documents, positions and settings on this device. The stored records are described in docs/formats.md. */
export function createLibrary({ keyValue, files, bundled, clock, newId }) {
    const works = new Map(bundled.works.map(work => [work.id, work]));
    const records = createRecords(keyValue, LIBRARY_SCHEMAS);
    const behind = createWriteBehind(records, failing => view.showSaveFailed(failing));
    const view = createView({ records, works, latest: behind.get });
    const cleanUp = createCleanUp({ records, files, isDeleted: view.isDeleted });
    const stamps = createStamps(clock);
    // Edits that read a record and then write it take turns, so that a rename cannot cross a delete.
    const inOrder = createSerial();
    const bodies = createBodies({ files, works, readAsset: bundled.readAsset, importOf });
    let deviceId = null;

    const stamp = replaced => ({ updatedAt: stamps.next(replaced), deviceId });

    async function load() {
        if (deviceId) {
            return;
        }
        await records.load();
        STAMPED_KINDS.forEach(kind => records.all(kind).forEach(({ updatedAt }) => stamps.observe(updatedAt)));
        await cleanUp.atStart();
        deviceId = records.get('device', 'this')?.deviceId ?? newId();
        view.showAll();

        if (!records.get('device', 'this')) {
            await behind.put('device', { name: 'this', deviceId });
        }
    }

    function importOf(id) {
        if (works.has(id) || !view.documentOf(id)) {
            throw new Error(`There is no imported document with the id ${id}.`);
        }

        return records.get('document', id);
    }

    async function addDocument({ title, author, kind, origin, wordCount, stored }, pace) {
        const id = newId();
        const created = stamp();
        const labels = { title: toLabel(title), author: toLabel(author ?? '') || null };
        const record = checked({ id, ...labels, kind, origin, wordCount, createdAt: created.updatedAt, ...created, ends: [stored.length] });
        const ends = [];

        await records.put('adding', { documentId: id, pieces: mostPiecesIn(stored) });

        try {
            for (const { text, end } of piecesOf(stored)) {
                await pace?.();
                await files.write(pieceName(id, ends.length), text);
                ends.push(end);
            }
            await records.put('document', { ...record, ends });
        } finally {
            await cleanUp.afterAdding(id);
        }
        view.showDocument(id);

        return view.store.getState().documents[id];
    }

    async function rename(id, title) {
        const record = importOf(id);

        await records.put('document', checked({ ...record, title: toLabel(title), ...stamp(record) }));
        view.showDocument(id);
    }

    async function setHidden(id, hidden) {
        if (!works.has(id)) {
            throw new Error('Only a bundled work can be hidden.');
        }
        await records.put('visibility', { documentId: id, hidden, ...stamp(records.get('visibility', id)) });
        view.showDocument(id);
    }

    async function bury(tombstone) {
        const id = tombstone.documentId;

        await records.put('delete', tombstone);
        behind.forget('position', id);
        behind.forget('opened', id);
        view.showDeleted(id);
    }

    async function remove(id) {
        await bury({ documentId: id, ...stamp(importOf(id)) });
        await cleanUp.afterDelete(id);
    }

    function setOpened(id, updatedAt) {
        behind.put('opened', { documentId: id, updatedAt });
        view.showDocument(id);
    }

    function savePosition(id, { wordIndex, finished, anchor }) {
        const current = behind.get('position', id);
        const before = current ?? UNREAD;

        // Leaving a text where it was is not reading, and must not outrank reading done on the other device.
        if (!deviceId || !view.documentOf(id) || (wordIndex === before.wordIndex && finished === before.finished)) {
            return;
        }
        const { data } = LIBRARY_SCHEMAS.position.safeParse({ documentId: id, wordIndex, finished, anchor, ...stamp(current) });

        if (data) {
            behind.put('position', data);
            view.showPosition(data);
        }
    }

    function updateSettings(patch) {
        const changes = changesIn(patch, view.store.getState().settings);

        if (deviceId && changes.length > 0) {
            changes.forEach(([name, value]) => behind.put('settings', { name, value, ...stamp(behind.get('settings', name)) }));
            view.showSettings(Object.fromEntries(changes));
        }
    }

    return {
        store: view.store,
        get deviceId() {
            return deviceId;
        },
        load: () => inOrder(load),
        /** Reads only the header. `locate` or `body.cover` loads words. */
        openBody: bodies.open,
        /** `pace`, if given, is awaited before each piece is written. */
        addDocument: (draft, pace) => inOrder(() => addDocument(draft, pace)),
        rename: (id, title) => inOrder(() => rename(id, title)),
        setHidden: (id, hidden) => inOrder(() => setHidden(id, hidden)),
        remove: id => inOrder(() => remove(id)),
        markOpened(id) {
            if (deviceId && view.documentOf(id)) {
                setOpened(id, stamps.next());
            }
        },
        savePosition,
        updateSettings,
        replica: createReplica({ records, behind, view, works, stamps, inOrder, cleanUp, bodies, bury, setOpened })
    };
}
