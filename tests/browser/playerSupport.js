import { expect } from '@playwright/test';

import { storeImports } from './storeImports.js';
import { fingerOn, openDevice } from './support.js';

const TITLE = 'Test Text';

/** Opens the Player, not yet playing, on `text` (a string, or one a chapter) or else on Moby-Dick. The rest goes into the address. */
export async function openPlayer(context, screen, { text, ...query } = {}) {
    if (text) {
        await storeImports(context, screen, [{ title: TITLE, text }]);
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
