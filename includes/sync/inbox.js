import { idOf } from '../library/records.js';
import { createSerial } from '../library/serial.js';
import { isNewer } from '../library/stamps.js';
import { createIncomingTexts } from './incomingTexts.js';
import { recordIn } from './messages.js';

const TURN_MS = 4;

/** Takes in the other device's records, and acknowledges each once it is on the disk. */
export function createInbox({ replica, keyValue, files, clock, takeTurn, acknowledge, onProgress }) {
    const texts = createIncomingTexts({ replica, keyValue, files, takeTurn, pace, onProgress });
    // Apart from the texts' own queue, so that a position does not wait for a transfer.
    const inOrder = createSerial();
    const heldSettings = new Map();
    let turnStartedAt = -Infinity;
    let isPlaying = false;

    // Small jobs share a turn until it is used up.
    async function pace() {
        if (clock.now() - turnStartedAt > TURN_MS) {
            await takeTurn();
            turnStartedAt = clock.now();
        }
    }

    function hold(message) {
        const name = idOf(message.payload);

        if (!heldSettings.has(name) || isNewer(message.payload, heldSettings.get(name).payload)) {
            heldSettings.set(name, message);
        }
    }

    async function merge(message) {
        await pace();

        // Not acknowledged yet, so a kill while playing loses nothing.
        if (message.type === 'settings' && isPlaying) {
            hold(message);

            return;
        }
        await replica.merge(message.type, recordIn(message), { pace });
        acknowledge(message, null);
    }

    async function receive(message) {
        const record = recordIn(message);

        replica.observe(record.updatedAt);

        try {
            if (message.type === 'document' && replica.needsText(record.id)) {
                acknowledge(message, await texts.receive(record, message.payload.body));
            } else {
                await inOrder(() => merge(message));
            }
        } catch {
            // It could not be saved. With no acknowledgement, it is sent again.
        }
    }

    return {
        load: texts.load,
        discardText: texts.discard,
        discardTexts: texts.discardAll,
        receive,

        setPlaying(value) {
            isPlaying = value;

            if (!isPlaying) {
                heldSettings.forEach(receive);
                heldSettings.clear();
            }
        }
    };
}
