import { z } from 'zod';

import { createRecords, keyOf } from '../library/records.js';
import { countSchema, idSchema, stampSchema } from '../library/schemas.js';

const SCHEMAS = {
    peer: z.object({ name: z.literal('current'), deviceId: idSchema, lead: countSchema }),
    receipt: z.object({ name: z.string(), deviceId: idSchema, updatedAt: stampSchema })
};
// A slower answer may have waited in an inbox, and tells nothing about the other clock.
const PROMPT_ANSWER_MS = 5000;
const LEAD_TOLERANCE_MS = 1000;

// Losing one of these writes costs a repeated message and no more.
const ignore = () => {};

/**
 * What is known of the other device: who it is, how far its clock is ahead, and which records it has acknowledged. The
 * queue is whatever it is not known to hold, so no kill can come between saving a record and queueing it.
 */
export function createPeer({ keyValue, replica, clock }) {
    const records = createRecords(keyValue, SCHEMAS);
    let current = { name: 'current', deviceId: null, lead: 0 };

    function update(patch) {
        current = { ...current, ...patch };
        replica.setLead(current.lead);
        records.put('peer', current).catch(ignore);
    }

    /** The stamp of the latest version that it is known to hold, if any. */
    function versionHeld(kind, id) {
        const known = [replica.get(kind, id), records.get('receipt', keyOf(kind, id))];

        // A record that it wrote itself needs no receipt.
        return known.find(record => record?.deviceId === current.deviceId)?.updatedAt;
    }

    return {
        async load() {
            await records.load();
            current = records.get('peer', 'current') ?? current;
            replica.setLead(current.lead);
            records.all('receipt')
                .filter(({ name }) => !replica.get(...name.split(':')))
                .forEach(({ name }) => records.drop('receipt', name).catch(ignore));
        },

        id: () => current.deviceId,
        become: deviceId => update({ deviceId }),
        versionHeld,

        noteReceipt(kind, id, updatedAt) {
            records.put('receipt', { name: keyOf(kind, id), deviceId: current.deviceId, updatedAt }).catch(ignore);
        },

        /** Compares the two wall clocks, from an answer sent at `sentAt` to a message that left here at `echo`. */
        compareClocks(echo, sentAt) {
            const roundTrip = clock.date() - Date.parse(echo);
            const lead = Math.max(0, Date.parse(sentAt) - clock.date());

            if (roundTrip >= 0 && roundTrip <= PROMPT_ANSWER_MS && Math.abs(lead - current.lead) > LEAD_TOLERANCE_MS) {
                update({ lead });
            }
        }
    };
}
