/** Stands in for one device's Kotlin module. It shows what the adapters do with the module, not that the module works. */
export function createFakeHardware(functions = {}) {
    const listeners = new Set();
    const inbox = [];

    const fake = {
        peers: [],
        addListener(name, listener) {
            const entry = { name, listener };

            listeners.add(entry);

            return { remove: () => listeners.delete(entry) };
        },
        listPeers: async () => fake.peers,
        takeInbox: async () => inbox.splice(0),
        ...functions,

        emit: (name, body = {}) => [...listeners].filter(entry => entry.name === name).forEach(entry => entry.listener(body)),
        arrive(text) {
            inbox.push(text);
            fake.emit('onInbox');
        },
        setPeers(peers) {
            fake.peers = peers;
            fake.emit('onPeersChanged');
        }
    };

    return fake;
}

/** A fresh copy of an adapter in includes/device, on a device that has this module (or null for none). */
export function loadOnDevice(file, hardware, { os = 'android' } = {}) {
    const appState = createFakeHardware();
    let adapter;

    jest.resetModules();
    jest.doMock('../../../includes/device/hardware', () => ({ hardware }));
    jest.doMock('react-native', () => ({ AppState: { addEventListener: appState.addListener }, Platform: { OS: os } }));
    jest.isolateModules(() => {
        adapter = require(`../../../includes/device/${file}`);
    });

    return { ...adapter, emitAppEvent: appState.emit };
}
