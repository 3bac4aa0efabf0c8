import { createLinkPair } from '../support/linkPair';
import { createFakeBrowser } from './fakes/fakeBrowser';
import { createFakeHardware, loadOnDevice } from './fakes/fakeHardware';
import { settle } from './fakes/settle';

function createPagePair() {
    const browser = createFakeBrowser();
    const [phone, watch] = ['phone', 'watch'].map(device => browser.openPage(device, 'link.web'));

    return {
        phone: phone.createWatchLink(),
        watch: watch.createWatchLink(),
        setConnected: isConnected => phone.setLinkCut(!isConnected),
        close: browser.close
    };
}

function createNativePair() {
    const sendMessage = async (peerId, text) => devices[peerId].arrive(text);
    const devices = { phone: createFakeHardware({ sendMessage }), watch: createFakeHardware({ sendMessage }) };

    function setConnected(isConnected) {
        devices.phone.setPeers(isConnected ? [{ id: 'watch', isNearby: true }] : []);
        devices.watch.setPeers(isConnected ? [{ id: 'phone', isNearby: true }] : []);
    }

    setConnected(true);

    return {
        phone: loadOnDevice('link', devices.phone).createWatchLink(),
        watch: loadOnDevice('link', devices.watch).createWatchLink(),
        setConnected
    };
}

describe.each([
    ['in memory', createLinkPair],
    ['between browser pages', createPagePair],
    ['over the native module', createNativePair]
])('a WatchLink %s', (_, createPair) => {
    let pair;

    function record(subscribe) {
        const values = [];

        subscribe(value => values.push(value));

        return values;
    }

    async function setConnected(isConnected) {
        pair.setConnected(isConnected);
        await settle();
    }

    beforeEach(async () => {
        pair = createPair();
        await settle();
    });

    afterEach(() => pair.close?.());

    it('carries messages both ways, and never back to the sender', async () => {
        const [atPhone, atWatch] = [record(pair.phone.onMessage), record(pair.watch.onMessage)];

        await pair.phone.send({ wordIndex: 500 });
        await pair.watch.send({ wordIndex: 800 });
        await settle();

        expect(atWatch).toEqual([{ wordIndex: 500 }]);
        expect(atPhone).toEqual([{ wordIndex: 800 }]);
    });

    it('delivers a JSON copy of any text, even half of a surrogate pair', async () => {
        const received = record(pair.watch.onMessage);
        const text = '“¿Qué?”\n今天 📖 \0 \ud83d'.repeat(2000);
        const message = { text, sentAt: new Date(0), absent: undefined };
        const sending = pair.phone.send(message);

        message.text = 'changed afterwards';
        await sending;
        await settle();

        expect(received).toEqual([{ text, sentAt: '1970-01-01T00:00:00.000Z' }]);
    });

    it('delivers each message of a burst once', async () => {
        const received = record(pair.watch.onMessage);
        const burst = Array.from({ length: 50 }, (__, number) => ({ number }));

        await Promise.all(burst.map(message => pair.phone.send(message)));
        await settle();

        expect(received.sort((a, b) => a.number - b.number)).toEqual(burst);
    });

    it('calls every handler until it unsubscribes', async () => {
        const received = record(pair.watch.onMessage);
        const gone = jest.fn();

        pair.watch.onMessage(gone)();
        pair.watch.onStatus(gone)();
        await pair.phone.send({ number: 1 });
        await settle();
        await setConnected(false);

        expect(received).toHaveLength(1);
        expect(gone).not.toHaveBeenCalled();
    });

    it('reports each change of status once, on both devices', async () => {
        const changes = [record(pair.phone.onStatus), record(pair.watch.onStatus)];
        const statuses = () => [pair.phone.status(), pair.watch.status()];

        expect(statuses()).toEqual(['connected', 'connected']);
        await setConnected(false);
        await setConnected(false);
        expect(statuses()).toEqual(['disconnected', 'disconnected']);
        await setConnected(true);

        expect(changes).toEqual([['disconnected', 'connected'], ['disconnected', 'connected']]);
    });

    it('rejects a message while disconnected, and does not deliver it later', async () => {
        const received = record(pair.watch.onMessage);

        await setConnected(false);
        await expect(pair.phone.send({ number: 1 })).rejects.toThrow('not connected');
        await setConnected(true);
        await pair.phone.send({ number: 2 });
        await settle();

        expect(received).toEqual([{ number: 2 }]);
    });

    it('can send the moment it reports being connected', async () => {
        const received = record(pair.watch.onMessage);

        await setConnected(false);
        pair.phone.onStatus(status => status === 'connected' && pair.phone.send({ number: 1 }));
        await setConnected(true);

        expect(received).toEqual([{ number: 1 }]);
    });
});
