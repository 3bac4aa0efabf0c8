import fc from 'fast-check';

import { createMemoryStorage } from '../support/memoryStorage.js';
import { mutationsOf } from '../support/mutate.js';
import { at, createTestLibrary, draftOf, loadLibrary, settle } from '../support/testLibrary.js';

const NOTE = draftOf('Note');
const copyOf = ({ values, files }) => createMemoryStorage({ values: new Map(values), files: new Map(files) });
const keyed = ({ values }, prefix) => [...values].filter(([key]) => key.startsWith(prefix));

/** A disk with two imports, `first` and `second`, and a record of every other kind. */
async function createUsedDisk() {
    const storage = createMemoryStorage();
    const ids = ['device', 'first', 'second', 'third'];
    const library = await loadLibrary({ storage, newId: () => ids.shift() });

    for (const title of ['First', 'Second', 'Third']) {
        const { id } = await library.addDocument(draftOf(title));

        library.savePosition(id, at(2));
        library.markOpened(id);
    }
    await library.remove('third');
    await library.setHidden('fable', true);
    library.updateSettings({ wpm: 300, mode: 'scroll' });

    return storage.disk;
}

async function contentsOf(library) {
    const { documents, positions, settings } = library.store.getState();
    const describe = async ({ id, title, hidden }) => [title, hidden, positions[id]?.wordIndex, (await library.openBody(id)).word(0)];

    return [settings, await Promise.all(Object.values(documents).map(describe))];
}

describe.each([
    ['an import', library => library.addDocument(NOTE)],
    ['a rename', library => library.rename('first', 'Renamed')],
    ['a delete', library => library.remove('first')],
    ['hiding a work', library => library.setHidden('poem', true)]
])('%s', (_, edit) => {
    test('happens wholly or not at all, whichever write is the last, and says which', async () => {
        const disk = await createUsedDisk();
        const reference = await loadLibrary({ storage: copyOf(disk) });
        const before = await contentsOf(reference);

        await edit(reference);
        const after = await contentsOf(reference);

        for (let writes = 0, failed = true; failed; writes += 1) {
            const storage = copyOf(disk);
            const library = await loadLibrary({ storage });

            storage.failWrites(writes);
            const expected = await edit(library).then(() => after, () => before);

            failed = storage.hasFailed();
            expect(await contentsOf(library)).toEqual(expected);
            expect(await contentsOf(await loadLibrary({ storage }))).toEqual(expected);

            storage.failWrites(Infinity);
            const restarted = await loadLibrary({ storage });
            const imports = Object.values(restarted.store.getState().documents).filter(({ origin }) => origin !== 'bundled');

            expect(await contentsOf(restarted)).toEqual(expected);
            expect([storage.disk.files.size, keyed(storage.disk, 'adding:')]).toEqual([imports.length, []]);
        }
    });
});

test('a failed save shows, stays on screen, and is made with the next write', async () => {
    const storage = createMemoryStorage();
    const library = await loadLibrary({ storage });

    storage.failWrites();
    library.savePosition('novel', at(20));
    library.savePosition('novel', at(40));
    await settle();
    expect(library.store.getState()).toMatchObject({ saveFailed: true, positions: { novel: { wordIndex: 40 } } });

    storage.failWrites(Infinity);
    library.updateSettings({ wpm: 300 });
    await settle();
    expect(library.store.getState().saveFailed).toBe(false);
    expect((await loadLibrary({ storage })).store.getState().positions.novel.wordIndex).toBe(40);
});

test('a first start on a full disk still gives a library to read', async () => {
    const storage = createMemoryStorage();

    storage.failWrites();
    const library = await loadLibrary({ storage });

    expect([library.store.getState().saveFailed, (await library.openBody('poem')).wordCount]).toEqual([true, 40]);
});

test('when storage cannot be read, nothing is written, and loading can be tried again', async () => {
    const disk = await createUsedDisk();
    const storage = copyOf(disk);
    const library = createTestLibrary({ storage });

    jest.spyOn(storage.keyValue, 'getMany').mockRejectedValueOnce(new Error('Locked.'));
    await expect(library.load()).rejects.toThrow('Locked.');
    library.updateSettings({ wpm: 900 });
    library.savePosition('novel', at(1));
    library.markOpened('novel');
    await expect(library.setHidden('fable', false)).rejects.toThrow();
    await expect(library.addDocument(NOTE)).rejects.toThrow();
    expect(storage.disk).toEqual(disk);

    await library.load();
    expect(library.store.getState().settings.wpm).toBe(300);
});

describe.each([
    ['cut short', text => text.slice(0, 20)],
    ['from a newer version', text => text.replace('"v":1', '"v":2')],
    ['under another record\'s key', text => text.replace(/first|wpm/, 'other')]
])('a record that is %s', (_, damage) => {
    async function loadWithDamaged(key) {
        const storage = copyOf(await createUsedDisk());
        const damaged = damage(storage.disk.values.get(key));

        storage.disk.values.set(key, damaged);

        return { storage, damaged, library: await loadLibrary({ storage }) };
    }

    test('hides only its own document, and keeps its text and position', async () => {
        const { storage, damaged, library } = await loadWithDamaged('document:first');
        const { documents, unreadable } = library.store.getState();

        expect([documents.first, documents.second.title, unreadable]).toEqual([undefined, 'Second', 1]);
        expect(storage.disk.values.get('document:first')).toBe(damaged);
        expect([storage.disk.files.has('first.0.txt'), storage.disk.values.has('position:first')]).toEqual([true, true]);
    });

    test.each([0, 1, 2, Infinity])('is set aside before its key is used again, with room for %d writes', async writes => {
        const { storage, damaged, library } = await loadWithDamaged('settings:wpm');

        expect(library.store.getState().settings).toMatchObject({ wpm: 250, mode: 'scroll' });
        storage.failWrites(writes);
        library.updateSettings({ wpm: 400 });
        library.updateSettings({ wpm: 500 });
        await settle();
        expect([...storage.disk.values.values()]).toContain(damaged);

        storage.failWrites(Infinity);
        library.markOpened('poem');
        await settle();
        expect(keyed(storage.disk, 'aside:').map(([, text]) => text)).toEqual([damaged]);
        expect((await loadLibrary({ storage })).store.getState()).toMatchObject({ settings: { wpm: 500 }, unreadable: 0 });
    });
});

test('a text is never removed merely because no record names it', async () => {
    const storage = copyOf(await createUsedDisk());

    storage.disk.values.clear();
    await loadLibrary({ storage });

    expect(storage.disk.files.size).toBe(2);
});

test('whatever one record turns into, the library loads, keeps it and every text, and shows the other documents', async () => {
    const disk = await createUsedDisk();
    const damageOf = text => fc.oneof(fc.string(), fc.json(), mutationsOf(JSON.parse(text)).map(value => JSON.stringify(value)));
    const anyDamage = fc.oneof(...[...disk.values].map(([key, text]) => fc.tuple(fc.constant(key), damageOf(text))));

    await fc.assert(fc.asyncProperty(anyDamage, async ([key, text]) => {
        const storage = copyOf(disk);

        storage.disk.values.set(key, text);
        const library = await loadLibrary({ storage });
        const { documents, unreadable } = library.store.getState();

        expect(['first', 'second'].filter(id => key !== `document:${id}` && !documents[id])).toEqual([]);
        expect([documents.third, unreadable <= 1]).toEqual([undefined, true]);
        expect([...storage.disk.values.values()]).toContain(text);
        expect(storage.disk.files).toEqual(disk.files);

        library.savePosition('second', at(5));
        library.updateSettings({ wpm: 610 });
        await settle();
        const restarted = (await loadLibrary({ storage })).store.getState();

        expect([restarted.settings.wpm, documents.second ? restarted.positions.second.wordIndex : 5]).toEqual([610, 5]);
    }));
});

test('3,000 imports, all of them read, take under half of the 6 MB that Android allows', async () => {
    const storage = createMemoryStorage();
    const library = await loadLibrary({ storage });
    const { id } = await library.addDocument({ ...draftOf('A title of a fairly usual length, say'), author: 'Firstname Lastname' });

    library.markOpened(id);
    library.savePosition(id, { wordIndex: 123456, finished: false, anchor: 'a'.repeat(48) });
    const bytes = [...storage.disk.values].filter(([key]) => key.includes(id)).flat().join('').length;

    expect(bytes * 3000).toBeLessThan(3e6);
});
