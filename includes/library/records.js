import { checksum } from './checksum.js';

const FORMAT = 1;
// Reading in batches hands the thread back now and then, and stays under SQLite's limit on parameters.
const KEYS_PER_READ = 500;

export const idOf = record => record.documentId ?? record.id ?? record.name;
export const keyOf = (kind, id) => `${kind}:${id}`;

const kindOf = key => key.slice(0, Math.max(key.indexOf(':'), 0));

function parse(schema, text) {
    try {
        const value = JSON.parse(text);

        return value.v === FORMAT ? schema.parse(value) : null;
    } catch {
        return null;
    }
}

/**
 * One versioned record a key, for the kinds in `schemas`. What `get` and `all` return is on the disk. A record that is
 * damaged or from a newer version is left as it is, and copied to an `aside:` key before its own key is used again.
 */
export function createRecords(keyValue, schemas) {
    const tables = new Map(Object.keys(schemas).map(kind => [kind, new Map()]));
    const unreadable = new Map();
    const listeners = new Set();
    let loaded = false;

    function take(key, text) {
        const kind = kindOf(key);
        const record = parse(schemas[kind], text);

        if (record && key === keyOf(kind, idOf(record))) {
            tables.get(kind).set(idOf(record), record);
        } else {
            unreadable.set(key, { text, copying: null });
        }
    }

    // Writers share one copy, so that they go on in the order they came.
    function setAside(key) {
        const entry = unreadable.get(key);

        entry.copying ??= keyValue.set(`aside:${key}:${checksum(entry.text)}`, entry.text).catch(error => {
            entry.copying = null;
            throw error;
        });

        return entry.copying;
    }

    return {
        async load() {
            const keys = (await keyValue.keys()).filter(key => tables.has(kindOf(key)));

            tables.forEach(table => table.clear());
            unreadable.clear();

            for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
                const pairs = await keyValue.getMany(keys.slice(from, from + KEYS_PER_READ));

                pairs.forEach(([key, text]) => text !== null && take(key, text));
            }
            loaded = true;
        },

        get: (kind, id) => tables.get(kind).get(id),
        all: kind => [...tables.get(kind).values()],
        /** Whether the key is in use, readable or not. */
        has: (kind, id) => tables.get(kind).has(id) || unreadable.has(keyOf(kind, id)),
        countUnreadable: () => unreadable.size,

        /** The write starts before this returns, so a page that is closing still makes it. */
        async put(kind, record) {
            const id = idOf(record);
            const key = keyOf(kind, id);

            if (!loaded) {
                throw new Error('Nothing is written before the stored data has been read.');
            }

            if (unreadable.has(key)) {
                await setAside(key);
            }
            await keyValue.set(key, JSON.stringify({ v: FORMAT, ...record }));
            unreadable.delete(key);
            tables.get(kind).set(id, record);
            listeners.forEach(listener => listener(kind, id));
        },

        async drop(kind, id) {
            if (!unreadable.has(keyOf(kind, id))) {
                await keyValue.remove(keyOf(kind, id));
                tables.get(kind).delete(id);
            }
        },

        /** Calls `listener(kind, id)` after each record is written. */
        onPut(listener) {
            listeners.add(listener);

            return () => listeners.delete(listener);
        }
    };
}
