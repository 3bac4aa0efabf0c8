import { expect, test } from '@playwright/test';

import { addText, button, CLIPBOARD, openLibrary, press, prose, setLinked } from './screens.js';
import { centreOf, openDevice, wordIndex } from './support.js';

test.use(CLIPBOARD);

const MOBY_DICK = /^Moby-Dick/;
const expectWord = (page, index) => expect(page.getByTestId('player-word')).toHaveAttribute('data-index', String(index), { timeout: 10000 });

test('check 9: the watch opens a title where the phone is paused', async ({ context }) => {
    const watch = await openLibrary(context, 'watch');
    const phone = await openDevice(context, 'phone', { open: 'Moby-Dick', at: 500 });

    await expectWord(phone, 500);
    await watch.bringToFront();
    await expect(watch.getByRole('button').nth(1)).toHaveText(MOBY_DICK);
    await press(watch, MOBY_DICK);
    await press(watch, 'Got it');

    await expectWord(watch, 500);
});

test('check 10: reading done on a disconnected watch reaches the phone once it reconnects', async ({ context }) => {
    const phone = await openLibrary(context, 'phone');

    await setLinked(phone, false);

    const watch = await openDevice(context, 'watch', { open: 'Moby-Dick', at: 790, wpm: 200 });
    const stage = await centreOf(watch.getByTestId('player-stage'));

    await watch.mouse.click(...stage);
    await watch.waitForFunction(() => document.querySelector('[data-testid=player-word]').dataset.index >= 800);
    await watch.mouse.click(...stage);
    await button(watch, 'Close').waitFor();

    const reached = await wordIndex(watch);

    await press(phone, 'Settings');
    await expect(phone.getByText('Watch not connected')).toBeVisible();
    await press(phone, 'Back');
    await press(phone, MOBY_DICK);
    await press(phone, 'Read');
    await expectWord(phone, 0);

    await setLinked(phone, true);
    await expectWord(phone, reached);
});

test('an import reaches the watch, and so do its new name and its deletion', async ({ context }) => {
    const watch = await openLibrary(context, 'watch');
    const phone = await openLibrary(context, 'phone');

    await addText(phone, 'Shopping', 'Lemons and a newspaper.');
    await expect(button(watch, 'Shopping, 0%')).toBeVisible();

    await press(phone, 'Rename');
    await phone.getByRole('textbox', { name: 'Title', exact: true }).fill('Errands');
    await press(phone, 'Save');
    await press(watch, 'Errands, 0%');
    await press(watch, 'Got it');
    await expect(watch.getByTestId('player-word')).toHaveText('Lemons');
    await press(watch, 'Close');

    await press(phone, 'Delete');
    await phone.getByTestId('modal-surface').getByRole('button', { name: 'Delete' }).click();
    await expect(button(watch, /^Errands/)).toHaveCount(0);
});

test('a long text shows as transferring, and arrives whole across a reload of both devices', async ({ context }) => {
    const watch = await openLibrary(context, 'watch');
    const phone = await openLibrary(context, 'phone');

    // The link drops as soon as the first pieces are in.
    await watch.evaluate(() => new MutationObserver((_, observer) => {
        if (document.body.textContent.includes('Transferring…')) {
            observer.disconnect();
            localStorage.setItem('preview.linkCut', '1');
            window.dispatchEvent(new Event('storage'));
        }
    }).observe(document.body, { childList: true, subtree: true }));
    await addText(phone, 'Tide Tables', `${prose(1500000)}Finis`);
    await expect(button(watch, 'Tide Tables, Transferring…')).toBeDisabled();

    await Promise.all([phone.reload(), watch.reload()]);
    await press(phone, 'Settings');
    await expect(phone.getByText(/changes? waiting/)).toBeVisible();
    await expect(button(watch, 'Tide Tables, 0%')).toHaveCount(0);

    await setLinked(phone, true);
    await expect(button(watch, 'Tide Tables, 0%')).toBeVisible();
    await expect(phone.getByText('Up to date')).toBeVisible();

    await watch.goto(`/?${new URLSearchParams({ device: 'watch', open: 'Tide Tables', at: 300000 })}`);
    await expect(watch.getByTestId('player-word')).toHaveText('Finis');
});

test('Sync now brings back what the watch has lost, and settings are shared', async ({ context }) => {
    const watch = await openLibrary(context, 'watch');
    const phone = await openLibrary(context, 'phone');

    await addText(phone, 'Shopping', 'Lemons and a newspaper.');
    await button(watch, 'Shopping, 0%').waitFor();
    await press(phone, 'Back');
    await press(phone, 'Settings');
    await phone.getByText('Up to date').waitFor();
    await watch.evaluate(() => localStorage.removeItem(Object.keys(localStorage).find(key => key.startsWith('watch/document:'))));
    await watch.reload();
    await button(watch, MOBY_DICK).waitFor();

    await expect(phone.getByText('Watch connected')).toBeVisible();
    await press(phone, 'Sync now');
    await expect(button(watch, 'Shopping, 0%')).toBeVisible();

    await press(phone, 'Scroll');
    await press(watch, 'Settings');
    await expect(button(watch, 'Mode, Scroll')).toBeVisible();
});
