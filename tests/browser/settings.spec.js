import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { button, openLibrary, press, rows } from './screens.js';
import { openDevice } from './support.js';

test('check 12: a hidden fable leaves the Library, and returns with its progress', async ({ context }) => {
    const page = await openLibrary(context, 'phone');
    const fable = button(page, /^The Fox and the Grapes,/);

    await press(page, 'Fables');
    test.skip(await rows(page).count() === 0, 'This build has no fables.');
    await page.goto(`/?${new URLSearchParams({ device: 'phone', open: 'The Fox and the Grapes', at: 30 })}`);
    await page.getByTestId('player-word').waitFor();
    await press(page, 'Back');
    await page.getByRole('searchbox').fill('The Fox and the Grapes');

    const label = await fable.getAttribute('aria-label');

    expect(label).toMatch(/Fable, [1-9]\d%$/);
    await fable.click();
    await press(page, 'Hide');
    await expect(page.getByText('Nothing matches.')).toBeVisible();

    await press(page, 'Settings');
    await press(page, 'Restore The Fox and the Grapes');
    await press(page, 'Back');
    await expect(fable).toHaveAttribute('aria-label', label);
});

test('choices survive a reload', async ({ context }) => {
    const page = await openLibrary(context, 'phone');
    const pauses = page.getByRole('switch', { name: 'Pause on punctuation' });

    await press(page, 'Settings');
    await pauses.click();
    await press(page, 'Larger text');
    await press(page, 'Dark');
    await page.reload();
    await press(page, 'Settings');

    await expect(pauses).not.toBeChecked();
    await expect(page.getByText('110%')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(255, 247, 244)');
});

test('About gives the version of the build', async ({ context }) => {
    const page = await openLibrary(context, 'phone');

    await press(page, 'Settings');
    await press(page, 'About');

    await expect(page.getByText(`Version ${JSON.parse(readFileSync('package.json')).version}`)).toBeVisible();
});

test.describe('in Spanish', () => {
    test.use({ locale: 'es-AR' });

    for (const [screen, status] of [['phone', 'Reloj no conectado'], ['watch', 'Teléfono no conectado']]) {
        test(`the ${screen} has its Settings translated`, async ({ context }) => {
            const page = await openDevice(context, screen);

            await press(page, 'Listo');
            await press(page, 'Ajustes');

            await expect(page.getByRole('status')).toContainText(status);
        });
    }
});
