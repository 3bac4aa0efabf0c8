import { keyOf } from '../library/records.js';
import { createOutgoingText } from './outgoingText.js';
import { createRetries } from './retries.js';

// Texts have a lane of their own, so that they never hold up a position.
const LANE_WIDTH = { record: 16, text: 2 };

/**
 * The queue: one entry for each record that the other device is not known to hold. An entry names the record and does
 * not copy it, so only the newest version is ever sent. Only an acknowledgement clears it.
 */
export function createOutbox({ replica, peer, clock, takeTurn, send, onCount }) {
    const entries = new Map();
    const flying = new Set();
    const retries = createRetries(clock, repeat);
    let isOpen = false;
    let isPlaying = false;

    const isHeld = (kind, id) => peer.versionHeld(kind, id) === replica.get(kind, id)?.updatedAt;
    const isOutdated = entry => entry.sent !== replica.get(entry.kind, entry.id);

    function transmit(entry, body = null) {
        entry.sent = replica.get(entry.kind, entry.id);
        const { ends, ...record } = entry.sent;

        send(entry.kind, entry.kind === 'document' ? { document: record, body } : record);
    }

    // A text is not sent again blindly: the bare record asks how much of it has arrived.
    function repeat(entry) {
        entry.text?.ask();
        transmit(entry);
    }

    function resend(entry) {
        retries.watch(entry);
        repeat(entry);
    }

    function launch(entry) {
        flying.add(entry);

        if (entry.lane === 'record') {
            resend(entry);

            return;
        }
        entry.text = createOutgoingText({
            id: entry.id,
            readText: replica.readText,
            takeTurn,
            sendPiece: piece => transmit(entry, piece),
            onUnreadable() {
                entry.isStuck = true;
                land(entry);
                fill();
            }
        });
        retries.watch(entry);
        entry.text.start();
    }

    function land(entry) {
        flying.delete(entry);
        retries.forget(entry);
        entry.text?.cancel();
        Object.assign(entry, { text: null, sent: null });
    }

    function fill() {
        const room = { ...LANE_WIDTH };

        flying.forEach(({ lane }) => {
            room[lane] -= 1;
        });

        for (const entry of isOpen ? entries.values() : []) {
            if (room[entry.lane] > 0 && !flying.has(entry) && !entry.isStuck) {
                room[entry.lane] -= 1;
                launch(entry);
            }
        }
        onCount(entries.size);
    }

    function add(kind, id) {
        const key = keyOf(kind, id);

        if (!entries.has(key)) {
            const lane = kind === 'document' && !peer.versionHeld(kind, id) ? 'text' : 'record';

            entries.set(key, { kind, id, lane, sent: null, text: null, isStuck: false });
        }

        return entries.get(key);
    }

    function clear(kind, id) {
        const entry = entries.get(keyOf(kind, id));

        if (entry) {
            land(entry);
            entries.delete(keyOf(kind, id));
        }
    }

    function sendSoon(entry) {
        // While playing, a position waits for the answer to the one before; otherwise a closed app's inbox would fill up.
        if (flying.has(entry) && !isPlaying) {
            resend(entry);
        } else if (!flying.has(entry) && isOpen && entry.lane === 'record') {
            launch(entry);
        }
    }

    return {
        /** Works the queue out afresh. With `everything`, even what the other device should have is offered again. */
        rebuild({ everything = false } = {}) {
            flying.forEach(land);
            entries.clear();
            replica.list().filter(pair => everything || !isHeld(...pair)).forEach(pair => add(...pair));
            fill();
        },

        /** Looks at a record that has just been saved. */
        review(kind, id) {
            if (kind === 'delete') {
                clear('document', id);
                clear('position', id);
            }

            if (!replica.get(kind, id) || isHeld(kind, id)) {
                clear(kind, id);
            } else {
                sendSoon(add(kind, id));
            }
            fill();
        },

        /** The entry that an acknowledgement answers, if it is still waiting. */
        find({ type, id, updatedAt }) {
            const entry = entries.get(keyOf(type, id));

            return entry?.sent?.updatedAt === updatedAt ? entry : undefined;
        },

        hasTimedOut: entry => retries.timeoutsOf(entry) > 0,

        answer(entry, needs) {
            const { kind, id } = entry;

            if (needs !== null && entry.text) {
                if (entry.text.answer(needs)) {
                    retries.watch(entry);
                }

                return;
            }

            if (needs !== null && kind === 'document') {
                land(entry);
                entry.lane = 'text';
            } else if (isOutdated(entry)) {
                resend(entry);
            } else {
                peer.noteReceipt(kind, id, entry.sent.updatedAt);
                clear(kind, id);
            }
            fill();
        },

        resendAll: () => flying.forEach(resend),

        setOpen(value) {
            isOpen = value;
            flying.forEach(land);
            entries.forEach(entry => {
                entry.isStuck = false;
            });
            fill();
        },

        setPlaying(value) {
            isPlaying = value;
            [...flying].filter(entry => entry.sent && isOutdated(entry)).forEach(sendSoon);
        }
    };
}
