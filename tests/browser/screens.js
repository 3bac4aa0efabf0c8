// Steps through the screens around the Player.
import { openDevice } from './support.js';

export const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const press = (page, name) => button(page, name).click();

/** The titles drawn in a Library. */
export const rows = page => page.getByRole('button', { name: /, \d+%$/ });

/** Opens a device for the first time and passes Speed Setup. */
export async function openLibrary(context, screen, address) {
    const page = await openDevice(context, screen, {}, address);

    await press(page, 'Done');
    await button(page, 'Settings').waitFor();

    return page;
}

export async function paste(page, text) {
    await page.bringToFront();
    await page.evaluate(value => navigator.clipboard.writeText(value), text);
    await press(page, 'Paste from clipboard');
}

/** From the phone's Library to the new document's details. */
export async function addText(page, title, text) {
    await press(page, 'Import');
    await paste(page, text);
    await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
    await press(page, 'Save');
    await button(page, 'Read').waitFor();
}

/** Picks a path, or the bytes of a file. `phone` is the frame, where the page shows both devices. */
export async function pick(page, file, phone = page) {
    const chooser = page.waitForEvent('filechooser');

    await press(phone, 'Pick EPUB file');
    await (await chooser).setFiles(typeof file === 'string' ? file : { name: 'book.epub', mimeType: 'application/epub+zip', buffer: Buffer.from(file) });
}

/** Works the preview's link switch from one page; the others hear of it from the browser. */
export const setLinked = (page, isLinked) => page.evaluate(linked => {
    if (linked) {
        localStorage.removeItem('preview.linkCut');
    } else {
        localStorage.setItem('preview.linkCut', '1');
    }
    window.dispatchEvent(new Event('storage'));
}, isLinked);

export const prose = length => 'The tide turned at noon, and the boats came home. '.repeat(length / 50);
