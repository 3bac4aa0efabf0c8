import { File } from 'expo-file-system';

// Providers often label an EPUB as a plain zip or as bytes. Its contents are checked in any case.
const TYPES = ['application/epub+zip', 'application/zip', 'application/octet-stream'];

// A browser's File and Expo's both give their size without being read.
const describe = (name, blob) => ({ name, size: blob.size, read: async () => new Uint8Array(await blob.arrayBuffer()) });

export const fileAt = (uri, name) => describe(name, new File(uri));

let picking = null;

/** `{ name, size, read() }`, or null when the reader cancels. The package is loaded here, since a watch has no picker. */
export async function pickEpub() {
    // The system refuses a second picker, so a double tap waits for the first.
    picking ??= require('expo-document-picker').getDocumentAsync({ type: TYPES, base64: false }).finally(() => {
        picking = null;
    });

    const asset = (await picking).assets?.[0];

    if (!asset) {
        return null;
    }

    return asset.file ? describe(asset.name, asset.file) : fileAt(asset.uri, asset.name);
}
