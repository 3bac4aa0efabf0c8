import { createFakeBrowser } from './fakes/fakeBrowser';
import { settle } from './fakes/settle';

describe('the link between preview pages', () => {
    let browser;

    async function open(device) {
        const page = browser.openPage(device, 'link.web');

        page.link = page.createWatchLink();
        await settle();

        return page;
    }

    beforeEach(() => {
        browser = createFakeBrowser();
    });

    afterEach(() => browser.close());

    it('needs a page of the other kind', async () => {
        const pages = [await open('watch'), await open('watch-square')];

        expect(pages.map(page => page.link.status())).toEqual(['disconnected', 'disconnected']);
        pages.push(await open('phone'));
        expect(pages.map(page => page.link.status())).toEqual(['connected', 'connected', 'connected']);
    });

    it('lasts until the last such page closes', async () => {
        const [phone, round, square] = [await open('phone'), await open('watch'), await open('watch-square')];

        round.close();
        await settle();
        expect(phone.link.status()).toBe('connected');

        square.close();
        await settle();
        expect(phone.link.status()).toBe('disconnected');
    });

    it('comes back when the browser restores a page that was left', async () => {
        const [phone, watch] = [await open('phone'), await open('watch')];

        watch.fire('pagehide');
        await settle();
        watch.fire('pageshow', { persisted: true });
        await settle();

        expect([phone.link.status(), watch.link.status()]).toEqual(['connected', 'connected']);
    });

    it('stays cut for a page that opens later', async () => {
        (await open('phone')).setLinkCut(true);

        const watch = await open('watch');

        expect(watch.isLinkCut()).toBe(true);
        expect(watch.link.status()).toBe('disconnected');
    });

    it('is cut on both pages when a script on one writes the key itself', async () => {
        const [phone, watch] = [await open('phone'), await open('watch')];

        phone.window.localStorage.setItem('preview.linkCut', '1');
        await settle();

        expect([phone.link.status(), watch.link.status()]).toEqual(['disconnected', 'disconnected']);
    });
});
