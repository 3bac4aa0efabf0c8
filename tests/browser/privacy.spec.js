import { expect, test } from '@playwright/test';

import { buildEpub } from '../support/buildEpub.js';
import { pick } from './screens.js';

test('a full run on the front page asks for nothing beyond the app\'s own files', async ({ context, page, baseURL }) => {
    const requests = [];
    const [phone, watch] = ['Phone', 'Watch'].map(title => page.frameLocator(`iframe[title="${title}"]`));
    const press = (device, name) => device.getByRole('button', { name, exact: typeof name === 'string' }).click();
    const body = '<p>The ferry left at dawn. <img src="http://127.0.0.1:9/pixel.png"/> Nobody <a href="http://127.0.0.1:9/">waved</a> at all.</p>';

    context.on('request', request => requests.push(`${request.method()} ${request.url()}`));
    page.on('websocket', socket => requests.push(socket.url()));
    await page.setViewportSize({ width: 1200, height: 900 });
    await page.goto('/');
    await press(phone, 'Done');
    await press(watch, 'Done');

    await press(phone, 'Import');
    await pick(page, await buildEpub({ chapters: [{ title: 'One', body }] }), phone);
    await press(phone, 'Save');
    await press(phone, 'Read');
    await press(phone, 'Play');
    await expect(phone.getByRole('button', { name: 'Restart' })).toBeVisible();
    await press(phone, 'Back');
    await press(phone, 'Back');
    await press(phone, 'Settings');
    await press(phone, /^About/);

    await expect(watch.getByRole('button', { name: /^The Ferry.*100%$/ })).toBeVisible();
    await press(watch, /^Moby-Dick/);
    await press(watch, 'Got it');
    await watch.getByTestId('player-stage').click();
    await expect(watch.getByTestId('player-word')).not.toHaveAttribute('data-index', '0');

    expect(requests.some(request => request.includes('moby-dick'))).toBe(true);
    expect(requests.filter(request => !request.replace('blob:', '').startsWith(`GET ${baseURL}`))).toEqual([]);
});
