import { createFakeHardware, loadOnDevice } from './fakes/fakeHardware';
import { settle } from './fakes/settle';

const NEARBY = { id: 'on-the-wrist', isNearby: true };
const DISTANT = { id: 'left-at-home', isNearby: false };

async function start(peers, functions) {
    const hardware = Object.assign(createFakeHardware({ sendMessage: jest.fn(async () => {}), ...functions }), { peers });
    const { createWatchLink, emitAppEvent } = loadOnDevice('link', hardware);
    const link = createWatchLink();

    await settle();

    return { hardware, link, emitAppEvent };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

describe('the native link', () => {
    it('is never connected where there is no module, as on iOS', async () => {
        const link = loadOnDevice('link', null).createWatchLink();

        link.onMessage(() => {})();

        expect(link.status()).toBe('disconnected');
        await expect(link.send({})).rejects.toThrow('not connected');
    });

    it('stays disconnected without Play services', async () => {
        const { link } = await start([], { listPeers: () => Promise.reject(new Error('API unavailable')) });

        expect(link.status()).toBe('disconnected');
    });

    it('sends only to a nearby peer', async () => {
        const { hardware, link } = await start([DISTANT, NEARBY]);

        await link.send({ number: 1 });

        expect(hardware.sendMessage.mock.calls).toEqual([[NEARBY.id, '{"number":1}']]);
    });

    it('sends nothing through the cloud when the peer has left Bluetooth range unannounced', async () => {
        const { hardware, link } = await start([NEARBY]);

        hardware.peers = [{ ...NEARBY, isNearby: false }];

        await expect(link.send({})).rejects.toThrow('no longer nearby');
        expect(hardware.sendMessage).not.toHaveBeenCalled();
        expect(link.status()).toBe('disconnected');
    });

    it('keeps looking at a distant peer until it is nearby, and has no timer otherwise', async () => {
        const { hardware, link } = await start([]);

        expect(jest.getTimerCount()).toBe(0);
        hardware.setPeers([DISTANT]);
        await jest.advanceTimersByTimeAsync(60000);
        expect(link.status()).toBe('disconnected');

        hardware.peers = [NEARBY];
        await jest.advanceTimersByTimeAsync(5000);

        expect(link.status()).toBe('connected');
        expect(jest.getTimerCount()).toBe(0);
    });

    it('looks again when the app returns to the foreground', async () => {
        const { hardware, link, emitAppEvent } = await start([]);

        hardware.peers = [NEARBY];
        emitAppEvent('change', 'active');
        await settle();

        expect(link.status()).toBe('connected');
    });

    it('ignores a slow answer that a newer one has overtaken', async () => {
        const answers = [];
        const { hardware, link } = await start([], { listPeers: () => new Promise(resolve => answers.push(resolve)) });

        hardware.emit('onPeersChanged');
        answers[1]([NEARBY]);
        answers[0]([]);
        await settle();

        expect(link.status()).toBe('connected');
    });

    it('passes on a refusal to send', async () => {
        const { link } = await start([NEARBY], { sendMessage: () => Promise.reject(new Error('Too large')) });

        await expect(link.send({})).rejects.toThrow('Too large');
    });

    it('keeps messages until there is a handler, and skips one that is cut short', async () => {
        const { hardware, link } = await start([NEARBY]);
        const handler = jest.fn();

        ['{"number":1}', '{"numb', '{"number":3}'].forEach(hardware.arrive);
        await settle();
        link.onMessage(handler);
        await settle();

        expect(handler.mock.calls).toEqual([[{ number: 1 }], [{ number: 3 }]]);
    });

    it('is ready to answer a message that is the first sign of the peer', async () => {
        const { hardware, link } = await start([]);
        const statuses = [];

        link.onMessage(() => statuses.push(link.status()));
        await settle();
        hardware.peers = [NEARBY];
        hardware.arrive('{}');
        await settle();

        expect(statuses).toEqual(['connected']);
    });
});
