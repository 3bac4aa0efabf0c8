import { readClipboard } from '../device/clipboard';
import { fileAt, pickEpub } from '../device/picker';
import { importEpub, MAX_EPUB_BYTES } from '../library/epub/importEpub';
import { ImportRefusal } from '../library/ImportRefusal';
import { importText, isBareLink } from '../library/importText';

// Each source takes an `onProgress` and resolves with a draft, or with null when the reader cancels.

function fromText(text, onProgress) {
    if (isBareLink(text)) {
        throw new ImportRefusal('bareLink');
    }

    return importText(text, { onProgress });
}

async function fromFile({ name, size, read }, onProgress) {
    if (size > MAX_EPUB_BYTES) {
        throw new ImportRefusal('epubTooLarge');
    }
    await onProgress(0);

    return importEpub(await read(), { fileName: name, onProgress });
}

export async function fromClipboard(onProgress) {
    const text = await readClipboard().catch(cause => {
        throw new ImportRefusal('clipboardFailed', { cause });
    });

    if (text.trim() === '') {
        throw new ImportRefusal('clipboardEmpty');
    }

    return fromText(text, onProgress);
}

export async function fromPicker(onProgress) {
    const file = await pickEpub();

    return file && fromFile(file, onProgress);
}

export const fromShare = ({ text, uri, name }) => async onProgress => {
    if (!text && !uri) {
        throw new ImportRefusal('nothingShared');
    }

    return text ? fromText(text, onProgress) : fromFile(fileAt(uri, name), onProgress);
};
