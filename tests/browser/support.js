export const SCREENS = {
    phone: { device: 'phone', width: 390, height: 844 },
    landscape: { device: 'phone', width: 844, height: 390 },
    tablet: { device: 'phone', width: 820, height: 1180 },
    watch: { device: 'watch', width: 192, height: 192 },
    'watch-square': { device: 'watch-square', width: 192, height: 192 }
};

/** Opens the app in a new page of `context`, as one of `SCREENS`. `query` holds the preview's other parameters. */
export async function openDevice(context, screen, query = {}, address = '/') {
    const { device, width, height } = SCREENS[screen];
    const page = await context.newPage();

    await page.setViewportSize({ width, height });
    await page.goto(`${address}?${new URLSearchParams({ device, ...query })}`);

    return page;
}

/** A finger on the page, through real touch events. Points are `[x, y]`. */
export async function fingerOn(page) {
    const session = await page.context().newCDPSession(page);
    const send = (type, point) => session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [{ x: point[0], y: point[1] }] : [] });
    let at = null;

    await session.send('Emulation.setTouchEmulationEnabled', { enabled: true });

    const finger = {
        async down(point) {
            at = point;
            await send('touchStart', point);
        },
        async moveTo([x, y], steps = 4) {
            const [fromX, fromY] = at;

            for (let step = 1; step <= steps; step++) {
                at = [fromX + (x - fromX) * step / steps, fromY + (y - fromY) * step / steps];
                await send('touchMove', at);
            }
        },
        up: () => send('touchEnd'),
        async tap(point) {
            await finger.down(point);
            await finger.up();
        },
        async swipe(from, to) {
            await finger.down(from);
            await finger.moveTo(to);
            await finger.up();
        }
    };

    return finger;
}

export async function centreOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();

    return [x + width / 2, y + height / 2];
}

export const wordIndex = async page => Number(await page.getByTestId('player-word').getAttribute('data-index'));
