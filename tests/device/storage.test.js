import 'fake-indexeddb/auto';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValue } from '../../includes/device/keyValue';

const native = jest.requireActual('../../includes/device/files.js');
const web = jest.requireActual('../../includes/device/files.web.js');

jest.mock('expo-asset', () => ({
    Asset: { fromModule: name => ({ uri: `/${name}`, downloadAsync: async () => ({ localUri: `cache/${name}` }) }) }
}));

// As on a device: a folder must be made first, and making it twice or deleting a missing file throws.
jest.mock('expo-file-system', () => {
    const disk = new Map([['cache/guide.txt', 'A bundled text.']]);

    function insist(holds) {
        if (!holds) {
            throw new Error('Refused by the file system.');
        }
    }

    class Entry {
        constructor(parent, name) {
            this.parent = parent.uri ?? parent;
            this.uri = name ? `${this.parent}/${name}` : parent;
        }

        get exists() {
            return disk.has(this.uri);
        }

        create({ idempotent } = {}) {
            insist(idempotent || !this.exists);
            disk.set(this.uri, null);
        }

        write(text) {
            insist(disk.has(this.parent));
            disk.set(this.uri, text);
        }

        async text() {
            insist(this.exists);

            return disk.get(this.uri);
        }

        delete() {
            insist(disk.delete(this.uri));
        }
    }

    return { Directory: Entry, File: Entry, Paths: { document: 'documents' } };
});

describe.each([['on a device', native], ['on the web', web]])('files %s', (_, { files }) => {
    test('give back what was last written', async () => {
        await files.write('a.txt', 'A first text.');
        await files.write('a.txt', '雨 🐋');

        expect(await files.read('a.txt')).toBe('雨 🐋');
    });

    test('can be removed twice, and then cannot be read', async () => {
        await files.write('b.txt', 'Text');
        await files.remove('b.txt');
        await files.remove('b.txt');

        await expect(files.read('b.txt')).rejects.toThrow();
    });
});

test('a bundled text is read from the package on a device', async () => {
    expect(await native.readAsset('guide.txt')).toBe('A bundled text.');
});

test('on the web, an error page is not taken for a bundled text', async () => {
    global.fetch = async address => ({ ok: address === '/guide.txt', status: 404, text: async () => 'Served.' });

    expect(await web.readAsset('guide.txt')).toBe('Served.');
    await expect(web.readAsset('gone.txt')).rejects.toThrow('404');
});

test('a device sees only its own records', async () => {
    await AsyncStorage.setItem('watch/settings:wpm', 'theirs');
    await keyValue.set('settings:wpm', 'mine');
    await keyValue.set('settings:mode', 'gone');
    await keyValue.remove('settings:mode');

    expect(await keyValue.keys()).toEqual(['settings:wpm']);
    expect(await keyValue.getMany(['settings:wpm', 'settings:mode'])).toEqual([['settings:wpm', 'mine'], ['settings:mode', null]]);
});
