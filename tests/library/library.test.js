import { DEFAULT_SETTINGS } from '../../includes/library/settings.js';
import { DamagedBodyError } from '../../includes/text/body.js';
import { prepareBody } from '../../includes/text/prepareBody.js';
import { createFakeClock } from '../support/fakeClock.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { WORKS, at, draftOf, loadLibrary, numberedText, settle } from '../support/testLibrary.js';

let storage;
let library;
const state = () => library.store.getState();

async function restart(options) {
    library = await loadLibrary({ storage, ...options });
}

beforeEach(() => {
    storage = createMemoryStorage();

    return restart();
});

test('a fresh library has the bundled works, no positions and the default settings', () => {
    expect(Object.keys(state().documents)).toEqual(WORKS.map(({ id }) => id));
    expect(state().documents.poem).toMatchObject({ title: 'Low Water', kind: 'poem', origin: 'bundled', hidden: false, lastOpenedAt: null });
    expect(state()).toMatchObject({ positions: {}, settings: { wpm: 250, punctuationPause: true, onboarded: false }, saveFailed: false });
});

test('everything is as it was after a restart, which reads no text', async () => {
    const { id } = await library.addDocument(draftOf('Note', 'Mind the tide.'));

    await library.rename(id, 'Tide');
    await library.setHidden('fable', true);
    library.markOpened(id);
    library.savePosition(id, at(2));
    library.updateSettings({ wpm: 300, theme: 'dark' });
    const [before, { deviceId }] = [state(), library];
    const read = jest.spyOn(storage.files, 'read');

    await restart({ works: WORKS.map(work => ({ ...work, assets: undefined })) });

    expect([state(), library.deviceId]).toEqual([before, deviceId]);
    expect(read).not.toHaveBeenCalled();
    expect((await library.openBody(id)).slice(0, 3)).toBe('Mind the tide.');
});

test('a position and a setting are handed to storage before the call returns', () => {
    library.savePosition('novel', at(40));
    library.updateSettings({ wpm: 500 });

    expect([...storage.disk.values.keys()]).toEqual(expect.arrayContaining(['position:novel', 'settings:wpm']));
});

test('saving a position is one write and one store change that touches nothing else', async () => {
    library.savePosition('poem', at(3));
    await settle();
    const before = state();
    const [set, listener] = [jest.spyOn(storage.keyValue, 'set'), jest.fn()];

    library.store.subscribe(listener);
    library.savePosition('novel', at(20));
    await settle();

    expect([set.mock.calls.length, listener.mock.calls.length]).toEqual([1, 1]);
    expect(state().documents).toBe(before.documents);
    expect(state().settings).toBe(before.settings);
    expect(state().positions.poem).toBe(before.positions.poem);
});

test('opening a text and leaving it where it was stamps no position', () => {
    library.savePosition('novel', at(20));
    const { positions } = state();

    library.markOpened('novel');
    library.savePosition('novel', at(20));
    library.savePosition('poem', at(0));

    expect(state().positions).toBe(positions);
    expect(state().documents.novel.lastOpenedAt).not.toBeNull();
});

test('stamps keep rising when the clock is set back between runs', async () => {
    library.savePosition('novel', at(20));
    await restart({ clock: createFakeClock({ epoch: Date.UTC(2026, 11, 31, 23) }) });
    library.savePosition('poem', at(3));

    expect(state().positions.poem.updatedAt > state().positions.novel.updatedAt).toBe(true);
});

test('check 12: a hidden work returns with its progress', async () => {
    library.savePosition('fable', at(30));
    await library.setHidden('fable', true);
    await restart();
    expect(state().documents.fable.hidden).toBe(true);

    await library.setHidden('fable', false);
    expect([state().documents.fable.hidden, state().positions.fable.wordIndex]).toEqual([false, 30]);
});

test('bundled works cannot be renamed or deleted, nor imports hidden', async () => {
    const { id } = await library.addDocument(draftOf('Note'));

    await expect(library.rename('novel', 'Mine')).rejects.toThrow('no imported document');
    await expect(library.remove('novel')).rejects.toThrow('no imported document');
    await expect(library.setHidden(id, true)).rejects.toThrow('bundled');
});

test('the records of a work that this build lacks are kept for one that has it', async () => {
    library.savePosition('fable', at(30));
    await library.setHidden('fable', true);
    await restart({ works: WORKS.slice(0, 1) });
    expect(Object.keys(state().documents)).toEqual(['guide']);

    await restart();
    expect([state().documents.fable.hidden, state().positions.fable.wordIndex]).toEqual([true, 30]);
});

test('a delete takes the text and position, and nothing that follows it brings them back', async () => {
    const { id } = await library.addDocument(draftOf('Note'));

    library.savePosition(id, at(2));
    library.markOpened(id);
    const results = await Promise.allSettled([library.remove(id), library.rename(id, 'Late')]);

    library.savePosition(id, at(3));
    library.markOpened(id);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect([state().documents[id], state().positions[id], storage.disk.files.size]).toEqual([undefined, undefined, 0]);
    expect([...storage.disk.values.keys()].filter(key => key.includes(id))).toEqual([`delete:${id}`]);
});

test('titles are one line of bounded length, and never blank', async () => {
    const { id, title, author } = await library.addDocument({ ...draftOf(` Two\r\nlines x${'🐋'.repeat(500)}`), author: ' ' });

    expect([title, author]).toEqual([`Two lines x${'🐋'.repeat(144)}`, null]);
    await expect(library.rename(id, ' \n')).rejects.toThrow();
    expect(state().documents[id].title).toBe(title);
});

test('settings are brought into range, and values that make no sense are ignored', () => {
    library.updateSettings({ wpm: 5000, fontScale: 1.1 + 0.1, mode: 'sideways', theme: undefined, easeIn: 1, unknown: true });
    library.updateSettings({ wpm: NaN });
    library.savePosition('novel', at(NaN));

    expect([state().settings, state().positions]).toEqual([{ ...DEFAULT_SETTINGS, wpm: 1000, fontScale: 1.2 }, {}]);
});

test('a text with a garbled header is not offered to the other device, and is no longer wanted once it reads again', async () => {
    const { id } = await library.addDocument(draftOf('Note'));
    const [[name, text]] = storage.disk.files;

    storage.disk.files.set(name, '0'.repeat(text.length));
    await expect(library.replica.readText(id)).rejects.toThrow(DamagedBodyError);
    await expect(library.openBody(id)).rejects.toThrow(DamagedBodyError);
    expect(library.replica.needsText(id)).toBe(true);
    storage.disk.files.set(name, text);
    await library.openBody(id);
    expect(library.replica.needsText(id)).toBe(false);
});

test('a piece that a power cut left with zeros is reported as damaged, and the rest still reads', async () => {
    const { id } = await library.addDocument(draftOf('Long', numberedText(20000)));
    const [name, text] = [...storage.disk.files].at(-1);

    storage.disk.files.set(name, text.slice(0, 100).padEnd(text.length, '\0'));

    const body = await library.openBody(id);

    await body.cover(0);
    await expect(body.cover(19999)).rejects.toThrow(DamagedBodyError);
    await expect(library.replica.readText(id)).rejects.toThrow(DamagedBodyError);
    expect(library.replica.needsText(id)).toBe(true);
});

test('zeros in a text or its chapter title are not taken for damage', async () => {
    const { id } = await library.addDocument({ ...draftOf('Note'), ...prepareBody([{ title: 'A\0', text: 'One\0 \0 two.' }]) });
    const body = await library.openBody(id);

    await body.cover(0);
    expect(body.slice(0, body.wordCount)).toBe('One two.');
});

test('a missing, cut or unknown text is reported as damaged', async () => {
    const { id } = await library.addDocument(draftOf('Note'));
    const [[name, text]] = storage.disk.files;

    storage.disk.files.set(name, text.slice(0, -1));
    await expect(library.openBody(id)).rejects.toThrow(DamagedBodyError);
    storage.disk.files.clear();
    await expect(library.openBody(id)).rejects.toThrow(DamagedBodyError);
    await expect(library.openBody('unknown')).rejects.toThrow(DamagedBodyError);
});
