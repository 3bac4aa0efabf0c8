import { createStore } from 'zustand/vanilla';

import { idOf } from '../library/records.js';
import { toStamp } from '../library/stamps.js';
import { createGreeting } from './greeting.js';
import { createInbox } from './inbox.js';
import { PROTOCOL, parseMessage, recordIn } from './messages.js';
import { createOutbox } from './outbox.js';
import { createPeer } from './peer.js';

/** Keeps a loaded library in step with the one across the link. The protocol is described in docs/formats.md. */
export function createSync({ role, library, link, keyValue, files, clock, takeTurn }) {
    const { replica } = library;
    const store = createStore(() => ({ status: 'disconnected', pending: 0, transferring: {} }));
    const show = name => value => value !== store.getState()[name] && store.setState({ [name]: value });
    const peer = createPeer({ keyValue, replica, clock });
    const greeting = createGreeting({ clock, send });
    const outbox = createOutbox({ replica, peer, clock, takeTurn: turn, send, onCount: show('pending') });
    const inbox = createInbox({ replica, keyValue, files, clock, takeTurn: turn, acknowledge, onProgress: show('transferring') });
    let run = null;
    let lastHello = null;

    const isConnected = () => store.getState().status === 'connected';

    async function turn() {
        await takeTurn();

        if (!run) {
            throw new Error('Sync has stopped.');
        }
    }

    function send(type, payload) {
        if (run) {
            // A message that cannot be handed over is one more lost message.
            link.send({ v: PROTOCOL, type, role, sentAt: toStamp(clock.date()), deviceId: library.deviceId, payload }).catch(() => {});
        }
    }

    function acknowledge(message, needs) {
        const record = recordIn(message);

        send('ack', { type: message.type, id: idOf(record), updatedAt: record.updatedAt, echo: message.sentAt, needs });
    }

    // The greeting checks that the news is not a late message from a device that has gone.
    function meet(deviceId) {
        const isFirst = peer.id() === null;

        peer.become(deviceId);

        if (isConnected()) {
            greeting.begin();
        }

        if (!isFirst) {
            inbox.discardTexts();
            outbox.rebuild();
        }
    }

    function onHello(message) {
        const { deviceId, payload } = message;
        const hello = `${deviceId} ${payload.id} ${payload.updatedAt}`;

        acknowledge(message, null);

        if (deviceId !== peer.id()) {
            meet(deviceId);
        }

        if (hello !== lastHello && payload.resendAll) {
            outbox.rebuild({ everything: true });
        } else if (hello !== lastHello) {
            outbox.resendAll();
        }
        lastHello = hello;
    }

    function onAck({ deviceId, sentAt, payload }) {
        const entry = outbox.find(payload);

        if (!entry && !greeting.isAnsweredBy(payload)) {
            return;
        }

        if (peer.id() === null) {
            peer.become(deviceId);
        }

        if (deviceId !== peer.id()) {
            // Two watches may both answer. The other one takes over only when the known one has stayed silent.
            if (entry ? outbox.hasTimedOut(entry) : greeting.hasTimedOut()) {
                meet(deviceId);
            }

            return;
        }
        peer.compareClocks(payload.echo, sentAt);

        if (entry) {
            outbox.answer(entry, payload.needs);
        } else {
            greeting.end();
        }
    }

    function onMessage(value) {
        const message = parseMessage(value);

        if (message && message.role !== role) {
            ({ hello: onHello, ack: onAck }[message.type] ?? inbox.receive)(message);
        }
    }

    function onSaved(kind, id) {
        outbox.review(kind, id);

        if (kind === 'delete') {
            inbox.discardText(id);
        }
    }

    function onStatus(status) {
        show('status')(status);
        (isConnected() ? greeting.begin : greeting.end)();
        outbox.setOpen(isConnected());
    }

    async function begin(thisRun) {
        await peer.load();
        await inbox.load();

        if (run === thisRun) {
            outbox.rebuild();
            run.subscriptions = [replica.onPut(onSaved), link.onStatus(onStatus), link.onMessage(onMessage)];
            onStatus(link.status());
        }
    }

    function stop() {
        run?.subscriptions.forEach(unsubscribe => unsubscribe());
        run = null;
        onStatus('disconnected');
    }

    return {
        store,
        stop,

        start() {
            if (!run) {
                run = { subscriptions: [] };
                run.started = begin(run).catch(error => {
                    stop();
                    throw error;
                });
            }

            return run.started;
        },

        /** Offers every record again, both ways, which also repairs what either device has lost. Texts that are there do not travel. */
        syncNow() {
            if (isConnected()) {
                greeting.begin({ resendAll: true });
                outbox.rebuild({ everything: true });
            }
        },

        setPlaying(isPlaying) {
            inbox.setPlaying(isPlaying);
            outbox.setPlaying(isPlaying);
        }
    };
}
