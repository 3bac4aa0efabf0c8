import { expect, test } from '@playwright/test';

import { countingText } from '../support/testCatalog.js';
import { openPlayer, underMarker } from './playerSupport.js';
import { centreOf, openDevice, wordIndex } from './support.js';

const text = [countingText(0, 600), countingText(600, 1001)];
const onPhone = (context, query) => openPlayer(context, 'phone', { text, ...query });

test('check 1: a fresh phone opens on Speed Setup, and 300 and Done list the bundled works at 0%', async ({ context }) => {
    const page = await openDevice(context, 'phone');

    for (let step = 0; step < 5; step++) {
        await page.getByRole('button', { name: 'Faster' }).click();
    }
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: /^Moby-Dick.*, 0%$/ }).click();

    await expect(page.getByText(/at 300 wpm/)).toBeVisible();
});

test('check 2: at 300 wpm with pauses off, 30 words take 6 s', async ({ context }) => {
    await context.clock.install();

    const { page, isAt } = await onPhone(context, { wpm: 300 });

    await context.clock.pauseAt(Date.now() + 60000);
    await page.keyboard.press('Space');
    await context.clock.runFor(5900);
    await isAt(29);
    await context.clock.runFor(200);
    await isAt(30);
});

test('check 5: switching mode while playing puts word 120 at the marker, and the line moves on from it', async ({ context }) => {
    await context.clock.install();

    const { page, button, isAt, shown } = await onPhone(context, { at: 118, wpm: 300 });

    await context.clock.pauseAt(Date.now() + 60000);
    await page.keyboard.press('Space');
    await context.clock.runFor(500);
    await button('Mode: Word').dispatchEvent('click');
    await isAt(120);
    expect(await underMarker(page)).toBe(120);
    await context.clock.runFor(1500);

    const reached = (await shown()).at(-1);

    expect(reached).toBeGreaterThan(122);
    await button('Mode: Scroll').dispatchEvent('click');
    await expect(page.getByTestId('player-word')).toHaveText(`w${reached}`);
});

test('check 5: paused, the word is kept both ways, and the line comes to rest on it', async ({ context }) => {
    const { page, word, button, toggle, passes, shown } = await onPhone(context, { at: 120 });

    await button('Mode: Word').click();
    await expect.poll(() => underMarker(page)).toBe(120);
    await toggle();
    await passes(123);
    await toggle();

    const paused = (await shown()).at(-1);

    await expect.poll(() => underMarker(page)).toBe(paused);
    await button('Mode: Scroll').click();
    await expect(word).toHaveText(new RegExp(`^w${paused}`, 'i'));
});

test('dragging the progress bar shows what is under the finger, seeks on release, and can be undone', async ({ context }) => {
    const { page, finger, button, isAt } = await onPhone(context, { at: 5 });
    const bar = await page.getByTestId('seek-bar').boundingBox();
    const along = share => [bar.x + 8 + (bar.width - 16) * share, bar.y + bar.height / 2];

    await finger.down(along(0.1));
    await finger.moveTo(along(0.75));
    await expect(page.getByText('Part 2')).toBeVisible();
    await expect(page.getByText(/^W750 w751/)).toBeVisible();
    await isAt(5);
    await finger.up();
    await isAt(750);
    await button('Back to where I was').click();
    await isAt(5);
});

test('a tap on rewind steps once, and holding fast-forward repeats', async ({ context }) => {
    const { finger, button, isAt, passes, shown } = await onPhone(context, { at: 25 });

    await finger.tap(await centreOf(button('Rewind')));
    await isAt(20);
    await finger.down(await centreOf(button('Fast-forward')));
    await passes(45);
    await finger.up();

    expect((await shown()).slice(0, 5)).toEqual([25, 20, 30, 40, 50]);
});

test('paused, a tap on a word of the sentence moves there', async ({ context }) => {
    const { page, finger, button, isAt } = await onPhone(context, { at: 25 });

    await finger.tap(await centreOf(page.getByRole('link', { name: 'w22' })));
    await isAt(22);
    await expect(button('Play')).toBeVisible();
});

test('Space and the arrow keys steer, even while a button has the focus', async ({ context }) => {
    const { page, button, isAt, passes } = await onPhone(context, { at: 25 });

    await button('Faster').click();
    await page.keyboard.press('ArrowLeft');
    await isAt(20);
    await page.keyboard.press('ArrowRight');
    await isAt(30);
    await page.keyboard.press('ArrowUp');
    await page.keyboard.press('Space');
    await passes(31);

    await expect(page.getByText('270 wpm')).toBeVisible();
});

test('a word change touches nothing but the word, and the progress about once a second', async ({ context }) => {
    const { page, toggle, passes } = await onPhone(context, { wpm: 1000 });

    await toggle();
    await passes(10);
    await page.evaluate(() => {
        const stage = document.querySelector('[data-testid="player-stage"]');

        window.outside = new Set();
        new MutationObserver(records => records.some(record => !stage.contains(record.target)) && window.outside.add(window.shown.at(-1)))
            .observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    });
    await passes(110);

    expect(await page.evaluate(() => window.outside.size)).toBeLessThan(25);
});

test('hammering the controls leaves one steady stream and no error', async ({ context }) => {
    const { page, button, shown, passes } = await onPhone(context, { at: 300, wpm: 1000 });
    const keys = ['Space', 'ArrowLeft', 'ArrowRight', 'ArrowDown', 'ArrowRight', 'Space', 'ArrowUp', 'ArrowLeft'];
    const errors = [];

    page.on('pageerror', error => errors.push(error));
    for (let round = 0; round < 6; round++) {
        await button(/^Mode/).dispatchEvent('click');
        await Promise.all(keys.map(key => page.keyboard.press(key)));
    }
    await button('Play').click();

    const from = (await shown()).length;

    await passes(Math.max(...await shown()) + 10);

    const run = (await shown()).slice(from - 1);

    expect(run).toEqual(run.map((_, at) => run[0] + at));
    expect(errors).toEqual([]);
});

test('check 4: a swipe that starts on the paused sentence rewinds, and a click on a word still moves there', async ({ context }) => {
    const { page, finger, isAt } = await onPhone(context, { at: 25 });
    const [x, y] = await centreOf(page.getByRole('link', { name: 'w22' }));

    await finger.swipe([x, y], [x + 120, y]);
    await isAt(20);
    await page.getByRole('link', { name: 'w27' }).click();
    await isAt(27);
});

test('the second half of a double tap does not press what the first brought under the finger', async ({ context }) => {
    await context.clock.install();

    const { page, finger, button } = await onPhone(context);

    await button('Back').click();
    await button('Settings').click();
    await button(/^About/).click();

    const back = await centreOf(button('Back'));
    const about = page.getByRole('heading', { name: 'About', exact: true });

    await expect(about).toBeVisible();
    await context.clock.pauseAt(Date.now() + 60000);
    await finger.tap(back);
    await expect(button(/^About/)).toBeVisible();
    await finger.tap(back);
    await context.clock.runFor(1000);
    await expect(button(/^About/)).toBeVisible();

    await finger.tap(back);
    await expect(button('Import')).toBeVisible();
});

test('a double tap on a chapter does not seek with the bar that it brought under the finger', async ({ context }) => {
    await context.clock.install();

    const { page, word, finger, button, isAt } = await openPlayer(context, 'phone');
    const [x, y] = await centreOf(page.getByTestId('seek-bar'));

    await button('Back').click();
    await button(/^Moby-Dick/).click();
    await expect(button(/Loomings/)).toBeVisible();
    await context.clock.pauseAt(Date.now() + 60000);
    await finger.tap([x, y]);
    await expect(word).toBeVisible();
    // Long enough for the bar to be laid out.
    await context.clock.runFor(50);

    const chapterStart = await wordIndex(page);

    await finger.tap([x, y]);
    await context.clock.runFor(1000);
    await isAt(chapterStart);

    await finger.tap([x, y]);
    await expect.poll(() => wordIndex(page)).toBeGreaterThan(100000);
});
