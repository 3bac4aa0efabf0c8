/**
 * The `keyValue` and `files` adapters in memory. `disk` holds their contents; pass it to another call to restart on it.
 * `failWrites(after)` lets that many more writes through and fails the rest, as a full disk or a kill does: a record is
 * then unchanged, and the first file to fail is left half written. `failWrites(Infinity)` makes room again.
 */
export function createMemoryStorage(disk = { values: new Map(), files: new Map() }) {
    let writesLeft = Infinity;

    function write(change, tear) {
        writesLeft -= 1;

        if (writesLeft === -1) {
            tear?.();
        }

        if (writesLeft < 0) {
            throw new Error('The disk is full.');
        }
        change();
    }

    return {
        disk,
        failWrites(after = 0) {
            writesLeft = after;
        },
        hasFailed: () => writesLeft < 0,

        keyValue: {
            keys: async () => [...disk.values.keys()],
            getMany: async keys => keys.map(key => [key, disk.values.get(key) ?? null]),
            set: async (key, value) => write(() => disk.values.set(key, value)),
            remove: async key => write(() => disk.values.delete(key))
        },

        files: {
            async read(name) {
                if (!disk.files.has(name)) {
                    throw new Error(`There is no file named ${name}.`);
                }

                return disk.files.get(name);
            },
            async write(name, text) {
                write(() => disk.files.set(name, text), () => disk.files.set(name, text.slice(0, text.length / 2)));
            },
            remove: async name => write(() => disk.files.delete(name))
        }
    };
}
