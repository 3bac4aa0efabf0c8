import { host } from './host';
import { createLinkEndpoint } from './linkEndpoint';

const CHANNEL = 'preview.link';
const CUT_KEY = 'preview.linkCut';

export const isLinkCut = () => window.localStorage.getItem(CUT_KEY) === '1';

/** The preview's switch. It cuts the link for every page of this browser profile. */
export function setLinkCut(isCut) {
    if (isCut) {
        window.localStorage.setItem(CUT_KEY, '1');
    } else {
        window.localStorage.removeItem(CUT_KEY);
    }

    // The browser tells only the other pages.
    window.dispatchEvent(new Event('storage'));
}

/** Links a phone page and a watch page. Pages say when they come and go, so nothing polls. */
export function createWatchLink() {
    const side = host.isWatch ? 'watch' : 'phone';
    const pageId = `${CHANNEL}.${Math.random().toString(36).slice(2)}`;
    const { locks } = window.navigator;
    const channel = new BroadcastChannel(CHANNEL);
    const post = (type, text) => channel.postMessage({ type, text, side, pageId });
    const endpoint = createLinkEndpoint(text => post('message', text));
    const peers = new Set();
    let wasCut = isLinkCut();

    function refresh() {
        if (wasCut !== isLinkCut()) {
            wasCut = !wasCut;
            // A page whose own script wrote the key gets no storage event, so prompt it to look.
            post('here');
        }

        endpoint.setConnected(peers.size > 0 && !wasCut);
    }

    function meet(peerId) {
        if (!peers.has(peerId)) {
            peers.add(peerId);
            // A page that is killed says no goodbye, but the browser frees its lock.
            locks?.request(peerId, { mode: 'shared' }, () => forget(peerId));
        }

        refresh();
    }

    function forget(peerId) {
        peers.delete(peerId);
        refresh();
    }

    const reactions = {
        hello(note) {
            post('here');
            meet(note.pageId);
        },
        here: note => meet(note.pageId),
        goodbye: note => forget(note.pageId),
        message: note => endpoint.receive(note.text)
    };

    function join() {
        channel.onmessage = ({ data }) => data.side !== side && reactions[data.type](data);
        window.addEventListener('storage', refresh);
        window.addEventListener('pageshow', event => event.persisted && post('hello'));
        window.addEventListener('pagehide', () => {
            post('goodbye');
            peers.forEach(forget);
        });
        post('hello');
    }

    // Locks exist only on localhost and https. This one is held for as long as the page lives.
    if (locks) {
        locks.request(pageId, () => new Promise(join));
    } else {
        join();
    }

    return endpoint.link;
}
