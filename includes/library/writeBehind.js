import { idOf, keyOf } from './records.js';

/** Writes for values that are already on screen. One that fails is tried again with the next. */
export function createWriteBehind(records, onFailing) {
    const unsaved = new Map();

    async function attempt(key, entry) {
        try {
            await records.put(entry.kind, entry.record);
            entry.failed = false;

            if (unsaved.get(key) === entry) {
                unsaved.delete(key);
            }
        } catch {
            entry.failed = true;
        }
        entry.writing = null;
        onFailing([...unsaved.values()].some(({ failed }) => failed));

        return !entry.failed;
    }

    return {
        /** The newest value, whether or not it has reached the disk. */
        get: (kind, id) => unsaved.get(keyOf(kind, id))?.record ?? records.get(kind, id),

        /** Resolves to whether this record was written. Never rejects. */
        put(kind, record) {
            const key = keyOf(kind, idOf(record));

            unsaved.set(key, { kind, record, failed: unsaved.get(key)?.failed ?? false, writing: null });
            unsaved.forEach((entry, entryKey) => {
                entry.writing ??= attempt(entryKey, entry);
            });

            return unsaved.get(key).writing;
        },

        forget: (kind, id) => unsaved.delete(keyOf(kind, id))
    };
}
