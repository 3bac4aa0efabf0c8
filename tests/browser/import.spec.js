import { expect, test } from '@playwright/test';

import { buildEncryptedEpub, buildEpub } from '../support/buildEpub.js';
import { numberedText } from '../support/testLibrary.js';
import { addText, button, CLIPBOARD, openLibrary, paste, pick, press, prose, rows } from './screens.js';

test.use(CLIPBOARD);

async function openImport(context) {
    const page = await openLibrary(context, 'phone');

    await press(page, 'Import');

    return page;
}

async function expectNoImports(page) {
    await page.reload();
    await press(page, 'My imports');
    await expect(page.getByText('Share text or add an EPUB to start.')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
}

test('check 6: a 50-word note from the clipboard appears under My imports', async ({ context }) => {
    const page = await openImport(context);

    await paste(page, numberedText(50));
    await expect(page.getByText('50 words')).toBeVisible();
    await button(page, 'Save').dblclick();
    await expect(button(page, 'Rename')).toBeVisible();
    await press(page, 'Back');
    await press(page, 'My imports');

    await expect(rows(page)).toHaveCount(1);
    await expect(button(page, `${numberedText(6)}, Note, 0%`)).toBeVisible();
});

test('check 7: an empty clipboard says so, and nothing is saved', async ({ context }) => {
    const page = await openImport(context);

    await paste(page, '');

    await expect(page.getByText('Clipboard is empty.')).toBeVisible();
    await expectNoImports(page);
});

test('check 8: an encrypted EPUB is refused, and the library is unchanged', async ({ context }) => {
    const page = await openImport(context);

    await pick(page, await buildEncryptedEpub());

    await expect(page.getByText('This file can\'t be opened (protected or damaged).')).toBeVisible();
    await expectNoImports(page);
});

test('an EPUB over the limit is refused by name, and a good one then opens at a chapter', async ({ context }) => {
    const page = await openImport(context);

    await pick(page, new Uint8Array(26 * 1024 * 1024));
    await expect(page.getByRole('alert')).toContainText('25 MB');

    await pick(page, await buildEpub());
    await press(page, 'Save');
    await button(page, 'Read').waitFor();
    await page.reload();
    await press(page, 'The Ferry, Ada Marsh, Book, 0%');
    await press(page, 'The Island');

    await expect(page.getByTestId('player-word')).toHaveAttribute('data-index', '9');
});

test('2,000,000 pasted characters are saved without being drawn, and one more is refused', async ({ context }) => {
    const page = await openImport(context);

    await paste(page, `${prose(2000000)}!`);
    await expect(page.getByRole('alert')).toContainText('2,000,000 characters');

    await paste(page, prose(2000000));
    await expect(page.getByText('400,000 words')).toBeVisible();
    expect(await page.evaluate(() => document.body.textContent.length)).toBeLessThan(10000);

    await press(page, 'Save');
    await press(page, 'Read');
    await expect(page.getByTestId('player-word')).toHaveText('The');
});

test('a reload while the words are counted leaves nothing behind', async ({ context }) => {
    const page = await openImport(context);
    const session = await context.newCDPSession(page);

    await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
    await paste(page, prose(2000000));
    await expect(page.getByRole('progressbar')).toBeVisible();

    await expectNoImports(page);
});

test('a reload between writing a text and listing it leaves nothing behind', async ({ context }) => {
    const page = await openImport(context);

    await paste(page, prose(5000));
    // From the moment the text is written, the page can store nothing more, as if it had been killed.
    await page.evaluate(() => {
        const { put } = IDBObjectStore.prototype;

        IDBObjectStore.prototype.put = function (...values) {
            Object.assign(Storage.prototype, { setItem() {}, removeItem() {} });

            return put.apply(this, values);
        };
    });
    await press(page, 'Save');
    await button(page, 'Read').waitFor();

    await expectNoImports(page);
});

test('full storage keeps the draft, and saving works once there is room', async ({ context }) => {
    const page = await openImport(context);

    await paste(page, 'Buy lemons and a newspaper.');
    await page.evaluate(() => {
        for (let size = 2 ** 22, count = 0; size >= 1; count += 1) {
            try {
                localStorage.setItem(`filler${count}`, 'x'.repeat(size));
            } catch {
                size /= 2;
            }
        }
    });
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('Could not save');

    await page.evaluate(() => Object.keys(localStorage).filter(key => key.startsWith('filler')).forEach(key => localStorage.removeItem(key)));
    await press(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Buy lemons and a newspaper.' })).toBeVisible();
});

test('a damaged record is reported and spares the others', async ({ context }) => {
    const page = await openLibrary(context, 'phone');

    for (const title of ['Kept', 'Broken']) {
        await addText(page, title, 'Buy lemons.');
        await press(page, 'Back');
    }
    await page.evaluate(() => localStorage.setItem(Object.keys(localStorage).find(key => localStorage[key].includes('Broken')), '{"id'));
    await page.reload();
    await press(page, 'My imports');

    await expect(page.getByRole('alert')).toContainText('One saved record is damaged');
    await expect(rows(page)).toHaveText([/^Kept/]);
});

test('a text that storage has lost can still be deleted', async ({ context }) => {
    const page = await openLibrary(context, 'phone');

    await addText(page, 'Shopping', 'Buy lemons.');
    await (await context.newCDPSession(page)).send('Storage.clearDataForOrigin', { origin: new URL(page.url()).origin, storageTypes: 'indexeddb' });
    await page.reload();
    await press(page, 'Shopping, Note, 0%');
    await expect(page.getByRole('alert')).toContainText('missing or damaged');

    await press(page, 'Delete');
    await page.getByTestId('modal-surface').getByRole('button', { name: 'Delete' }).click();
    await button(page, 'Import').waitFor();
    await expectNoImports(page);
});
