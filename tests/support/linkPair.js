function subscribe(handlers, handler) {
    handlers.add(handler);

    return () => handlers.delete(handler);
}

/**
 * Two ends of a WatchLink in memory, connected at first. `carry(deliver, json, from)` decides when, and how many times,
 * a message arrives; by default it arrives once, straight away.
 */
export function createLinkPair({ carry = deliver => Promise.resolve().then(deliver) } = {}) {
    const listeners = { phone: new Set(), watch: new Set() };
    const watchers = new Set();
    let connected = true;

    const status = () => (connected ? 'connected' : 'disconnected');

    const createEnd = (name, other) => ({
        async send(message) {
            if (!connected) {
                throw new Error('The other device is not connected.');
            }
            const json = JSON.stringify(message);

            carry(() => connected && [...listeners[other]].forEach(handler => handler(JSON.parse(json))), json, name);
        },
        onMessage: handler => subscribe(listeners[name], handler),
        onStatus: handler => subscribe(watchers, value => handler(value)),
        status
    });

    return {
        phone: createEnd('phone', 'watch'),
        watch: createEnd('watch', 'phone'),
        setConnected(value) {
            if (value !== connected) {
                connected = value;
                [...watchers].forEach(handler => handler(status()));
            }
        }
    };
}
