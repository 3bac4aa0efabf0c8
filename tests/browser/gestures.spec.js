import { expect, test } from '@playwright/test';

import { angleOfSpeed, pointAtAngle } from '../../includes/player/dial.js';
import { countingText } from '../support/testCatalog.js';
import { openPlayer } from './playerSupport.js';
import { centreOf, fingerOn, openDevice } from './support.js';

const text = [countingText(0, 3000), countingText(3000, 4000)];
const CENTRE = [96, 96];
const [LEFT, RIGHT] = [[50, 96], [150, 96]];

const onWatch = (context, query) => openPlayer(context, 'watch', { text, ...query });
const rewound = index => index - index % 10 - (index % 10 < 3 ? 10 : 0);
const jumpsBack = shown => shown.filter((index, at) => index < shown[at - 1]);

async function longPress({ page, finger }) {
    await finger.down(CENTRE);
    await expect(page.getByTestId('player-menu')).toBeVisible();
    await finger.up();
}

test('check 1: on a fresh watch, a drag round the dial lands on 300, and Done opens the Library', async ({ context }) => {
    const page = await openDevice(context, 'watch');
    const dial = page.getByRole('slider');
    const onRing = wpm => Object.values(pointAtAngle(angleOfSpeed(wpm), 86)).map(value => value + 96);

    await expect(page.getByTestId('sample-word')).toHaveAttribute('data-index', /[1-9]/);

    const finger = await fingerOn(page);

    await finger.swipe(onRing(250), onRing(300));
    await expect(dial).toHaveAttribute('aria-valuenow', '300');
    await finger.tap(await centreOf(page.getByRole('button', { name: 'Faster' })));
    await expect(dial).toHaveAttribute('aria-valuenow', '310');
    await page.mouse.wheel(0, 100);
    await expect(dial).toHaveAttribute('aria-valuenow', '300');
    await finger.tap(await centreOf(page.getByRole('button', { name: 'Done' })));

    await expect(page.getByRole('button', { name: /^Moby-Dick.*, 0%$/ })).toBeVisible();
});

test('a tap plays, and another pauses on the word at touch-down, which is still there after a reload', async ({ context }) => {
    const { page, finger, button, passes, isAt, touchedAt } = await onWatch(context, { wpm: 1000 });

    await finger.tap(CENTRE);
    await passes(25);
    // Where Close is about to appear.
    await finger.tap([96, 165]);
    await expect(button('Close')).toBeVisible();

    const [, paused] = await touchedAt();

    await isAt(paused);
    await page.reload();
    await isAt(paused);
});

test('a reload in the middle of playing keeps the very word', async ({ context }) => {
    const { page, toggle, passes, isAt } = await onWatch(context, { wpm: 600 });

    await page.evaluate(() => window.addEventListener('pagehide', () => sessionStorage.setItem('last', window.shown.at(-1))));
    await toggle();
    await passes(24);
    await page.reload();

    await isAt(await page.evaluate(() => sessionStorage.getItem('last')));
});

test('check 3: two turns of the crown while playing show +20 wpm, clear of the word, and reading goes on', async ({ context }) => {
    const { page, word, toggle, passes, shown } = await onWatch(context, { at: 100 });
    const overlay = page.getByTestId('speed-overlay');

    await toggle();
    await page.mouse.wheel(0, -100);
    await page.mouse.wheel(0, -100);
    await expect(overlay).toHaveText('270+20 wpm');

    const [above, below] = await Promise.all([overlay.boundingBox(), word.boundingBox()]);

    expect(above.y + above.height).toBeLessThan(below.y);
    await passes(104);
    expect((await shown()).slice(0, 5)).toEqual([100, 101, 102, 103, 104]);
    await expect(overlay).toBeHidden();
});

test('check 4: paused five words into a sentence, a swipe right shows its first word; a swipe left skips ahead', async ({ context }) => {
    const { word, finger, button } = await onWatch(context, { at: 25 });

    await finger.swipe(LEFT, RIGHT);
    await expect(word).toHaveText('W20');
    await finger.swipe(RIGHT, LEFT);
    await expect(word).toHaveText('W30');
    await expect(button('Close')).toBeVisible();
});

for (const mode of ['drip', 'scroll']) {
    test(`two rewinds in a row at 1000 wpm reach the sentence before, in ${mode} mode`, async ({ context }) => {
        const { finger, passes, shown, touchedAt } = await onWatch(context, { at: 500, wpm: 1000, mode });

        await finger.tap(CENTRE);
        await passes(505);
        await finger.swipe(LEFT, RIGHT);
        await finger.swipe(LEFT, RIGHT);

        const [, first] = await touchedAt();

        await expect.poll(async () => jumpsBack(await shown())).toEqual([rewound(first), rewound(first) - 10]);
        await passes(first + 5);
    });
}

test('a held rewind at 1000 wpm steps back a sentence at a time, with no word in between', async ({ context }) => {
    const { page, finger, passes, shown, touchedAt } = await onWatch(context, { at: 500, wpm: 1000 });

    await finger.tap(CENTRE);
    await passes(505);
    await finger.down(LEFT);
    await finger.moveTo(RIGHT);
    await expect(page.getByTestId('jump-rewind')).toBeVisible();
    await expect.poll(async () => jumpsBack(await shown()).length).toBeGreaterThanOrEqual(4);
    await finger.up();

    const [, from] = await touchedAt();
    const sequence = await shown();

    expect(sequence.slice(sequence.indexOf(from) + 1).slice(0, 4)).toEqual([0, 10, 20, 30].map(back => rewound(from) - back));
});

test('a vertical drag changes the speed, and neither pauses nor jumps', async ({ context }) => {
    const { page, finger, button, passes, shown } = await onWatch(context);

    await finger.tap(CENTRE);
    await finger.swipe([96, 150], [104, 90]);
    await expect(page.getByTestId('speed-overlay')).toHaveText('280+30 wpm');
    await passes(5);

    expect((await shown()).slice(0, 6)).toEqual([0, 1, 2, 3, 4, 5]);
    await expect(button('Close')).toBeHidden();
});

test('a long press opens the menu, and Back returns to the same word, playing', async ({ context }) => {
    const player = await onWatch(context, { wpm: 1000 });

    await player.finger.tap(CENTRE);
    await player.passes(5);
    await longPress(player);

    const [, held] = await player.touchedAt();

    await expect(player.button('Mode, Word')).toBeVisible();
    await player.isAt(held);
    await player.button('Back').click();
    await player.passes(held + 5);
});

test('the menu jumps a chapter and back, and a swipe right closes it', async ({ context }) => {
    const player = await onWatch(context, { at: 15 });

    await longPress(player);
    await player.button('Next chapter').click();
    await player.isAt(3000);
    await longPress(player);
    await player.finger.tap(await centreOf(player.button('Back to where I was')));
    await player.isAt(15);
    await longPress(player);
    await player.finger.swipe(LEFT, RIGHT);

    await expect(player.page.getByTestId('player-menu')).toBeHidden();
    await player.isAt(15);
});

test('a swipe from the left edge leaves the Player without rewinding', async ({ context }) => {
    const { finger, button, isAt } = await onWatch(context, { at: 25 });

    await finger.swipe([8, 96], RIGHT);
    await button(/^Test Text/).click();

    await isAt(25);
});

test('at the end, a late tap restarts nothing, a swipe right goes back, and Restart plays again', async ({ context }) => {
    const { finger, button, isAt, passes } = await onWatch(context, { text: countingText(0, 20), at: 18, wpm: 1000 });

    await finger.tap(CENTRE);
    await expect(button('Restart')).toBeVisible();
    await finger.tap(CENTRE);
    await finger.swipe(LEFT, RIGHT);
    await isAt(10);
    await finger.tap(CENTRE);
    await passes(18);
    await button('Restart').click();
    await isAt(0);
});

test('from Settings, a swipe right across the dial leaves it without changing the speed', async ({ context }) => {
    const { page, finger, button } = await onWatch(context, { wpm: 270 });

    await button('Close').click();
    await button('Settings').click();
    await button(/270 wpm/).click();
    await expect(page.getByRole('slider')).toBeVisible();
    await finger.swipe([8, 96], [170, 96]);

    await expect(button(/270 wpm/)).toBeVisible();
});
