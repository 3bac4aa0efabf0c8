import { AppState } from 'react-native';

import { hardware } from './hardware';
import { createLinkEndpoint } from './linkEndpoint';

const LOOK_AGAIN_MS = 5000;

/** The Wear OS link. Without the native module, as on iOS, it is never connected. */
export function createWatchLink() {
    const endpoint = createLinkEndpoint(transmit);
    let lastSearch = 0;
    let nextLook;

    async function transmit(text) {
        // The route can change with no event, so it is checked for every message.
        const peerId = await findNearbyPeer();

        if (!peerId) {
            throw new Error('The other device is no longer nearby.');
        }

        await hardware.sendMessage(peerId, text);
    }

    async function findNearbyPeer() {
        const search = ++lastSearch;
        // This rejects where Play services or their watch API are missing.
        const peers = await hardware.listPeers().catch(() => []);
        // A peer that is reachable but not nearby would be reached through Google's servers.
        const [peerId] = peers.filter(peer => peer.isNearby).map(peer => peer.id).sort();

        if (search === lastSearch) {
            clearTimeout(nextLook);

            // Such a peer stays reachable as it comes back into Bluetooth range, so no event is promised.
            if (!peerId && peers.length > 0) {
                nextLook = setTimeout(findNearbyPeer, LOOK_AGAIN_MS);
            }

            endpoint.setConnected(peerId !== undefined);
        }

        return peerId;
    }

    async function emptyInbox() {
        // A message can be the first sign that the other device is there, and its handler will want to answer.
        if (endpoint.link.status() === 'disconnected') {
            await findNearbyPeer();
        }

        // Messages wait on disk until there is a handler to take them.
        if (endpoint.isHeard()) {
            // Whatever cannot be read gets no acknowledgement, so it is sent again.
            (await hardware.takeInbox().catch(() => [])).forEach(endpoint.receive);
        }
    }

    if (!hardware) {
        return endpoint.link;
    }

    hardware.addListener('onPeersChanged', findNearbyPeer);
    hardware.addListener('onInbox', emptyInbox);
    AppState.addEventListener('change', state => state === 'active' && findNearbyPeer());
    findNearbyPeer();

    return {
        ...endpoint.link,
        onMessage(handler) {
            const unsubscribe = endpoint.link.onMessage(handler);

            emptyInbox();

            return unsubscribe;
        }
    };
}
