import { expect } from '@playwright/test';

import { prepareBody } from '../../includes/text/prepareBody.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { loadLibrary } from '../support/testLibrary.js';
import { fingerOn, openDevice, SCREENS } from './support.js';

const TITLE = 'Test Text';

/** Puts an import straight into a preview device's storage. */
async function store(context, screen, text) {
    const sections = [text].flat().map((each, at) => ({ title: `Part ${at + 1}`, text: each }));
    const storage = createMemoryStorage();
    const library = await loadLibrary({ storage });
    const page = await context.newPage();

    await library.addDocument({ title: TITLE, author: null, kind: 'note', origin: 'shared', ...prepareBody(sections, { language: 'en' }) });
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

/** Opens the Player, not yet playing, on `text` (a string, or one a chapter) or else on Moby-Dick. The rest goes into the address. */
export async function openPlayer(context, screen, { text, ...query } = {}) {
    if (text) {
        await store(context, screen, text);
    }

    const page = await openDevice(context, screen, { open: text ? TITLE : 'Moby-Dick', pauses: 0, ...query });
    const word = page.getByTestId('player-word');

    await expect(word).toBeVisible();
    await page.evaluate(() => {
        const current = () => Number(document.querySelector('[data-testid="player-word"]')?.dataset.index);

        // Each word shown, and the one that was showing at each touch-down.
        window.shown = [current()];
        window.touchedAt = [];
        new MutationObserver(() => current() >= 0 && window.shown.at(-1) !== current() && window.shown.push(current()))
            .observe(document.body, { subtree: true, childList: true, attributeFilter: ['data-index'] });
        window.addEventListener('pointerdown', () => window.touchedAt.push(current()), true);
    });

    return {
        page,
        word,
        finger: await fingerOn(page),
        toggle: () => page.getByTestId('player-stage').click(),
        button: name => page.getByRole('button', { name, exact: typeof name === 'string' }),
        isAt: index => expect(word).toHaveAttribute('data-index', String(index)),
        passes: index => page.waitForFunction(target => window.shown.some(each => each > target), index),
        shown: () => page.evaluate(() => window.shown),
        touchedAt: () => page.evaluate(() => window.touchedAt)
    };
}

/** The index of the scrolling line's word that covers the middle of the marker, or null. */
export const underMarker = page => page.evaluate(() => {
    const marker = document.querySelector('[data-testid="player-word"]').getBoundingClientRect();
    const covers = ({ left, right }) => left <= marker.left && right >= marker.right;
    const word = [...document.querySelectorAll('[data-word]')].find(element => covers(element.getBoundingClientRect()));

    return word ? Number(word.dataset.word) : null;
});
