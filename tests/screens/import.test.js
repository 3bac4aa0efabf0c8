import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import { clock } from '../../includes/device/clock';
import { MAX_EPUB_BYTES } from '../../includes/library/epub/importEpub';
import { buildEncryptedEpub, buildEpub } from '../support/buildEpub';
import { pass, renderApp } from '../support/renderApp';
import { numberedText } from '../support/testLibrary';
import { button, importsIn, listed, press, pressBackKey } from './steps';

const mockFiles = new Map();
// The share sheet's native side: it holds what started the app until asked, and emits later shares at once.
const mockSheet = { waiting: null, listeners: new Set() };
const mockEmit = value => mockSheet.listeners.forEach(listener => listener({ value }));

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(uri => mockFiles.get(uri)) }));
jest.mock('../../node_modules/expo-share-intent/build/ExpoShareIntentModule', () => ({
    __esModule: true,
    default: {
        async getShareIntent() {
            const value = await mockSheet.waiting;

            mockSheet.waiting = null;
            if (value) {
                mockEmit(value);
            }
        },
        clearShareIntent() {},
        addListener(name, listener) {
            if (name === 'onChange') {
                mockSheet.listeners.add(listener);
            }

            return { remove: () => mockSheet.listeners.delete(listener) };
        }
    }
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///book.epub', name: 'book.epub' }] };

const epubs = {};
const titleField = () => screen.getByLabelText('Title');
const alert = () => screen.getByRole('alert');

function storeFile(bytes, size = bytes.length) {
    mockFiles.set('file:///book.epub', { size, arrayBuffer: jest.fn(async () => bytes.buffer) });

    return mockFiles.get('file:///book.epub');
}

async function openImport() {
    const app = await renderApp();

    await press('Import');

    return app;
}

async function paste(text) {
    getStringAsync.mockResolvedValue(text);
    await press('Paste from clipboard');
}

async function pick() {
    getDocumentAsync.mockResolvedValue(PICKED);
    await press('Pick EPUB file');
}

async function share(value) {
    act(() => mockEmit(value));
    await pass(500);
}

beforeAll(async () => Object.assign(epubs, { plain: await buildEpub(), encrypted: await buildEncryptedEpub() }));

describe('pasting', () => {
    test('check 6: a 50-word note appears under My imports', async () => {
        const { library } = await openImport();

        await paste(numberedText(50));
        expect(titleField()).toHaveDisplayValue(numberedText(6));
        expect(screen.getByText('50 words')).toBeVisible();

        await press('Save');
        expect(button('Read')).toBeVisible();

        await press('Back');
        await press('My imports');
        expect(listed()).toEqual([`${numberedText(6)}, Note, 0%`]);
        expect(importsIn(library)).toMatchObject([{ kind: 'note', wordCount: 50 }]);
    });

    test('check 7: an empty clipboard says so, and nothing is saved', async () => {
        const { library } = await openImport();

        await paste('');

        expect(alert()).toHaveTextContent(/Clipboard is empty\./);
        expect(screen.queryByText('Save')).toBeNull();
        expect(importsIn(library)).toEqual([]);
    });

    test.each([
        ['only spaces', ' \r\n\t', /Clipboard is empty/],
        ['a bare link', 'https://example.org/story', /only a link/],
        ['too long a text', 'a '.repeat(1000001), /2,000,000 characters/]
    ])('refuses %s and keeps the earlier draft', async (_, text, message) => {
        await openImport();
        await paste('Buy lemons.');
        await paste(text);

        expect(alert()).toHaveTextContent(message);
        expect(titleField()).toHaveDisplayValue('Buy lemons.');
    });

    test('says when the clipboard may not be read', async () => {
        await openImport();
        getStringAsync.mockRejectedValue(new Error('Denied.'));
        await press('Paste from clipboard');

        expect(alert()).toHaveTextContent(/Allow pasting/);
    });

    test('shows progress on long work', async () => {
        await openImport();
        getStringAsync.mockResolvedValue(numberedText(20000));

        // Every look at the clock finds a slice of time used up.
        let now = 0;
        const slowClock = jest.spyOn(clock, 'now').mockImplementation(() => (now += 40));

        fireEvent.press(button('Paste from clipboard'));
        await act(async () => {});
        expect(screen.getByRole('progressbar')).toBeVisible();

        slowClock.mockRestore();
        await pass(500);
        expect(screen.queryByRole('progressbar')).toBeNull();
        expect(screen.getByText('20,000 words')).toBeVisible();
    });
});

describe('picking a file', () => {
    test('an EPUB is saved with its author and chapters, under the title typed', async () => {
        await openImport();
        storeFile(epubs.plain);
        await pick();
        expect(titleField()).toHaveDisplayValue('The Ferry');

        fireEvent.changeText(titleField(), 'Holiday reading');
        await press('Save');

        ['Holiday reading', 'The Harbour', 'The Island'].forEach(text => expect(screen.getByText(text)).toBeVisible());
        expect(screen.getByText('Ada Marsh')).toBeVisible();
    });

    test('check 8: an encrypted EPUB is refused, and the library is unchanged', async () => {
        const { library, storage } = await openImport();
        const before = library.store.getState().documents;

        storeFile(epubs.encrypted);
        await pick();

        expect(alert()).toHaveTextContent(/This file can't be opened \(protected or damaged\)\./);
        expect(library.store.getState().documents).toBe(before);
        expect(storage.disk.files.size).toBe(0);
    });

    test('a file over the limit is refused without being read', async () => {
        const file = storeFile(epubs.plain, MAX_EPUB_BYTES + 1);

        await openImport();
        await pick();

        expect(alert()).toHaveTextContent(/25 MB/);
        expect(file.arrayBuffer).not.toHaveBeenCalled();
    });

    test('a double tap opens one picker, and its file is used', async () => {
        await openImport();
        storeFile(epubs.plain);
        getDocumentAsync.mockResolvedValueOnce(PICKED).mockRejectedValue(new Error('A picker is already open.'));
        fireEvent.press(button('Pick EPUB file'));
        await press('Pick EPUB file');

        expect(titleField()).toHaveDisplayValue('The Ferry');
    });

    test('cancelling the picker is not an error', async () => {
        await openImport();
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
        await press('Pick EPUB file');

        expect(screen.queryByRole('alert')).toBeNull();
    });
});

describe('saving', () => {
    test('needs a title', async () => {
        await openImport();
        await paste('Buy lemons.');
        fireEvent.changeText(titleField(), '  ');

        expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
        expect(button('Save')).toBeDisabled();
    });

    test('twice in a row stores once', async () => {
        const { library } = await openImport();

        await paste('Buy lemons.');
        fireEvent.press(button('Save'));
        await press('Save');

        expect(importsIn(library)).toHaveLength(1);
    });

    test('on a full disk keeps the draft for another try', async () => {
        const { library, storage } = await openImport();

        await paste('Buy lemons.');
        fireEvent.changeText(titleField(), 'Shopping');
        storage.failWrites(1);
        await press('Save');
        expect(alert()).toHaveTextContent(/Could not save/);
        expect(importsIn(library)).toEqual([]);

        storage.failWrites(Infinity);
        await press('Save');
        expect(importsIn(library)).toMatchObject([{ title: 'Shopping', wordCount: 2 }]);
    });

    test('leaving without it asks first', async () => {
        const { library } = await openImport();

        await paste('Buy lemons.');
        await pressBackKey();
        await press('Keep editing');
        expect(titleField()).toHaveDisplayValue('Buy lemons.');

        await press('Back');
        await press('Discard');
        expect(listed()).toHaveLength(4);
        expect(importsIn(library)).toEqual([]);
    });
});

describe('the share sheet', () => {
    test('starts the app on Import, filled in', async () => {
        mockSheet.waiting = { text: 'A quote worth keeping.' };
        await renderApp();

        expect(titleField()).toHaveDisplayValue('A quote worth keeping.');
    });

    test('waits for Speed Setup on a first launch', async () => {
        mockSheet.waiting = { text: 'A quote worth keeping.' };
        await renderApp({ settings: { onboarded: false } });
        expect(screen.queryByLabelText('Title')).toBeNull();

        await press('Done');
        await press('Save');
        await press('Back');
        expect(listed()).toContain('A quote worth keeping., Note, 0%');
    });

    test('brings an EPUB to a running app, and closes the Player behind it', async () => {
        await renderApp();
        await press(/^The Long Tide/);
        await press('Read');
        mockFiles.set('content://book', storeFile(epubs.plain));
        await share({ files: [{ contentUri: 'content://book', filePath: '/Saga #2.epub', fileName: 'Saga #2.epub', mimeType: 'application/epub+zip' }] });

        expect(titleField()).toHaveDisplayValue('The Ferry');
        expect(screen.queryByTestId('player-stage', { includeHiddenElements: true })).toBeNull();
    });

    test.each([
        ['Replace', 'Second thought.'],
        ['Keep editing', 'First thought.']
    ])('asks before a second share takes the place of an unsaved one: %s', async (answer, kept) => {
        await renderApp();
        await share({ text: 'First thought.' });
        await share({ text: 'Second thought.' });
        await press(answer);

        expect(screen.queryByText('Replace this import?')).toBeNull();
        expect(titleField()).toHaveDisplayValue(kept);
    });

    describe('during a save', () => {
        /** Shares a second text while the first one's file is being written. */
        async function shareWhileSaving(writesLeft) {
            const app = await renderApp();
            const { write } = app.storage.files;
            let release;
            const held = new Promise(resolve => {
                release = resolve;
            });

            app.storage.files.write = (...file) => held.then(() => write(...file));
            await share({ text: 'First thought.' });
            await press('Save');
            await share({ text: 'Second thought.' });
            expect(screen.queryByText('Replace this import?')).toBeNull();

            app.storage.failWrites(writesLeft);
            release();
            await pass(1000);

            return app;
        }

        test('opens once the save is done', async () => {
            const { library } = await shareWhileSaving(Infinity);

            expect(titleField()).toHaveDisplayValue('Second thought.');

            await press('Save');
            expect(importsIn(library).map(({ title }) => title).sort()).toEqual(['First thought.', 'Second thought.']);
        });

        test('asks first if the save fails', async () => {
            await shareWhileSaving(0);
            await press('Keep editing');

            expect(titleField()).toHaveDisplayValue('First thought.');
            expect(alert()).toHaveTextContent(/Could not save/);
        });
    });

    test.each([
        ['a bare link', { text: 'https://example.org/story' }, /select its text/],
        ['a text file, which Android delivers empty', { text: null, type: 'text' }, /Nothing readable was shared/]
    ])('explains %s', async (_, value, message) => {
        await renderApp();
        await share(value);

        expect(alert()).toHaveTextContent(message);
    });
});
