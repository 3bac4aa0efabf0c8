import { prepareBody } from '../../includes/text/prepareBody.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { loadLibrary } from '../support/testLibrary.js';
import { SCREENS } from './support.js';

/** Puts imports straight into a preview device's storage. Each has a `title`, and a `text` that is a string or one a chapter. */
export async function storeImports(context, screen, imports) {
    const storage = createMemoryStorage();
    const library = await loadLibrary({ storage });
    const page = await context.newPage();

    for (const { title, text } of imports) {
        const sections = [text].flat().map((each, at) => ({ title: `Part ${at + 1}`, text: each }));

        await library.addDocument({ title, author: null, kind: 'note', origin: 'shared', ...prepareBody(sections, { language: 'en' }) });
    }
    await page.goto('/metadata.json');
    await page.evaluate(([device, values, files]) => new Promise(resolve => {
        const opening = indexedDB.open(`speed-reader-${device}`);

        values.forEach(([key, value]) => key.startsWith('document:') && localStorage.setItem(`${device}/${key}`, value));
        opening.onupgradeneeded = () => opening.result.createObjectStore('texts');
        opening.onsuccess = () => {
            const writing = opening.result.transaction('texts', 'readwrite');

            files.forEach(([name, content]) => writing.objectStore('texts').put(content, name));
            writing.oncomplete = resolve;
        };
    }), [SCREENS[screen].device, [...storage.disk.values], [...storage.disk.files]]);
    await page.close();
}
