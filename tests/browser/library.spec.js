import { expect, test } from '@playwright/test';

import { button, openLibrary, press, rows } from './screens.js';
import { storeImports } from './storeImports.js';
import { centreOf, fingerOn, wordIndex } from './support.js';

const MOBY_DICK = /^Moby-Dick/;

/** A Library with rows to scroll through, however few works were bundled. */
async function openLongLibrary(context, screen) {
    await storeImports(context, screen, Array.from({ length: 60 }, (_, at) => ({ title: `Note ${at + 1}`, text: 'A line to keep.' })));

    const page = await openLibrary(context, screen);

    return { page, first: await rows(page).first().getAttribute('aria-label') };
}

test.describe('phone', () => {
    test('searches by title and author, whatever the case and accents', async ({ context }) => {
        const page = await openLibrary(context, 'phone');

        await page.getByRole('searchbox').fill('MÉLVILLE moby');
        await expect(rows(page)).toHaveText([MOBY_DICK]);

        await press(page, 'Fables');
        await expect(page.getByText('Nothing matches.')).toBeVisible();
    });

    test('draws only the chapters in view, keeps its place under the Player, and shows progress on return', async ({ context }) => {
        const page = await openLibrary(context, 'phone');
        const chapters = page.getByRole('button', { name: /^\d+\. / });
        const chapter = button(page, /^100\. /);

        await press(page, MOBY_DICK);
        await chapters.first().hover();
        expect(await chapters.count()).toBeLessThan(40);

        await expect(async () => {
            await page.mouse.wheel(0, 500);
            await expect(chapter).toBeInViewport({ ratio: 1, timeout: 150 });
        }).toPass({ intervals: [0] });
        await chapter.click();
        expect(await wordIndex(page)).toBeGreaterThan(150000);

        await press(page, 'Back');
        await expect(chapter).toContainText('You are here');
        await expect(chapter).toBeInViewport();

        await press(page, 'Back');
        await expect(button(page, /^Moby-Dick.*, [78]\d%$/)).toBeVisible();
    });

    test('shows the first results of a search made far down the list, and draws no more rows while covered', async ({ context }) => {
        const { page, first } = await openLongLibrary(context, 'phone');

        await rows(page).first().hover();
        await page.mouse.wheel(0, 3000);
        await expect(button(page, first)).toHaveCount(0);
        await page.getByRole('searchbox').fill('e');
        await expect(button(page, first)).toBeInViewport();

        await press(page, 'Settings');
        await button(page, 'About').click();
        expect(await page.locator('[aria-label$="%"]').count()).toBeLessThan(40);
    });

    for (const screen of ['phone', 'landscape', 'tablet']) {
        test(`every control is 48 dp or more on the ${screen}`, async ({ context }) => {
            const page = await openLibrary(context, screen);

            async function expectLargeTargets() {
                const controls = page.getByRole('button', { disabled: false }).or(page.getByRole('switch'));
                const sizes = await controls.evaluateAll(all => all.map(one => [one.ariaLabel, one.offsetWidth, one.offsetHeight]));

                expect(sizes.filter(([, width, height]) => Math.min(width, height) < 48)).toEqual([]);
            }

            await expectLargeTargets();
            for (const way of [MOBY_DICK, 'Import', 'Settings']) {
                await press(page, way);
                await button(page, 'Back').waitFor();
                await expectLargeTargets();
                await press(page, 'Back');
            }
        });
    }
});

test.describe('watch', () => {
    const distanceFromCentre = async locator => Math.round(Math.abs((await centreOf(locator))[1] - 96));
    const widthOf = async locator => (await locator.boundingBox()).width;

    async function turnCrown(page, pixels) {
        await page.mouse.move(96, 96);
        await page.mouse.wheel(0, pixels);
    }

    for (const screen of ['watch', 'watch-square']) {
        test(`the crown brings the first and last rows of the ${screen} to the centre`, async ({ context }) => {
            const page = await openLibrary(context, screen);

            await turnCrown(page, -100);
            await expect.poll(() => distanceFromCentre(button(page, 'Settings'))).toBe(0);
            expect(await rows(page).count()).toBeLessThan(40);

            await press(page, 'Settings');
            await button(page, 'Sync now').waitFor();
            await turnCrown(page, 2000);
            await expect.poll(() => distanceFromCentre(button(page, 'Sync now'))).toBe(0);
        });
    }

    test('rows shrink toward the rim, also after the list has been reordered', async ({ context }) => {
        const page = await openLibrary(context, 'watch');
        const [guide, moby] = [button(page, /^Reading Guide/), button(page, MOBY_DICK)];

        await expect.poll(async () => await widthOf(moby) / await widthOf(guide)).toBeLessThan(0.9);

        await moby.click();
        await press(page, 'Got it');
        await press(page, 'Close');

        await expect(rows(page).first()).toHaveText(MOBY_DICK);
        await expect.poll(async () => await widthOf(guide) / await widthOf(moby)).toBeLessThan(0.9);
    });

    test('the list keeps its place when it is covered while still turning', async ({ context }) => {
        const page = await openLibrary(context, 'watch');
        const settings = button(page, 'Settings');

        await turnCrown(page, 5);
        await expect.poll(() => distanceFromCentre(settings)).toBe(57);

        const width = await widthOf(settings);

        await turnCrown(page, 1);
        await settings.dispatchEvent('click');
        await button(page, /^Speed/).waitFor();
        await page.waitForTimeout(200);
        await press(page, 'Back');

        await expect.poll(() => distanceFromCentre(settings)).toBe(58);
        await expect.poll(() => widthOf(settings)).toBeLessThan(width);
    });

    test('a finger scrolls the list, and a swipe right goes back without pressing a row', async ({ context }) => {
        const { page, first } = await openLongLibrary(context, 'watch');
        const finger = await fingerOn(page);

        await finger.tap(await centreOf(button(page, 'Settings')));
        await button(page, /^Speed/).waitFor();
        await finger.swipe([40, 96], [160, 100]);
        await expect(button(page, first)).toBeInViewport({ ratio: 0.9 });

        await finger.swipe([96, 170], [96, 30]);
        await expect(button(page, first)).not.toBeInViewport({ ratio: 0.9 });
    });

    test('a mouse swipe across a row does not press it', async ({ context }) => {
        const page = await openLibrary(context, 'watch');

        async function swipe() {
            await page.mouse.move(40, 96);
            await page.mouse.down();
            await page.mouse.move(160, 96, { steps: 6 });
            await page.mouse.up();
        }

        await swipe();
        await press(page, 'Settings');
        await button(page, /^Speed/).waitFor();
        await swipe();

        await expect(button(page, MOBY_DICK)).toBeVisible();
    });
});
