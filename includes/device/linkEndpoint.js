import { createListeners } from './listeners';

/**
 * The part of a WatchLink that every transport shares: JSON on the wire, the status and the handlers.
 * `transmit(text)` hands a message to the transport, which reports back through `receive` and `setConnected`.
 */
export function createLinkEndpoint(transmit) {
    const messageListeners = createListeners();
    const statusListeners = createListeners();
    let status = 'disconnected';

    return {
        link: {
            async send(message) {
                if (status !== 'connected') {
                    throw new Error('The other device is not connected.');
                }

                await transmit(JSON.stringify(message));
            },
            onMessage: messageListeners.add,
            status: () => status,
            onStatus: statusListeners.add
        },

        isHeard: () => !messageListeners.isEmpty(),

        receive(text) {
            let message;

            try {
                message = JSON.parse(text);
            } catch {
                // A garbled message is a lost one: it gets no acknowledgement, so it is sent again.
                return;
            }

            messageListeners.emit(message);
        },

        setConnected(isConnected) {
            const next = isConnected ? 'connected' : 'disconnected';

            if (next !== status) {
                status = next;
                statusListeners.emit(status);
            }
        }
    };
}
