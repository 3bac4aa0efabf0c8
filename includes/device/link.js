import { AppState } from 'react-native';

import { hardware } from './hardware';
import { createLinkEndpoint } from './linkEndpoint';

/** The Wear OS link. Without the native module, as on iOS, it is never connected. */
export function createWatchLink() {
    const endpoint = createLinkEndpoint(transmit);
    let peerId = null;
    let lastSearch = 0;

    async function transmit(text) {
        try {
            await hardware.sendMessage(peerId, text);
        } catch (error) {
            findPeer();
            throw error;
        }
    }

    async function findPeer() {
        const search = ++lastSearch;
        // This rejects where Play services or their watch API are missing.
        const peers = await hardware.listPeers().catch(() => []);

        if (search === lastSearch) {
            // A peer that is reachable but not nearby would be reached through Google's servers.
            const nearby = peers.filter(peer => peer.isNearby).map(peer => peer.id);

            peerId = nearby.includes(peerId) ? peerId : nearby[0] ?? null;
            endpoint.setConnected(peerId !== null);
        }
    }

    // Messages wait on disk until there is a handler to take them.
    async function emptyInbox() {
        if (endpoint.isHeard()) {
            // Whatever cannot be read gets no acknowledgement, so it is sent again.
            (await hardware.takeInbox().catch(() => [])).forEach(endpoint.receive);
        }
    }

    if (!hardware) {
        return endpoint.link;
    }

    hardware.addListener('onPeersChanged', findPeer);
    hardware.addListener('onInbox', () => {
        // A message can be the first sign that the other device is back.
        if (peerId === null) {
            findPeer();
        }

        emptyInbox();
    });
    AppState.addEventListener('change', state => state === 'active' && findPeer());
    findPeer();

    return {
        ...endpoint.link,
        onMessage(handler) {
            const unsubscribe = endpoint.link.onMessage(handler);

            emptyInbox();

            return unsubscribe;
        }
    };
}
