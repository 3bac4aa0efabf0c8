import dayjs from 'dayjs';

const DAY_MS = 24 * 60 * 60 * 1000;
// Stamps are compared as text, so the year keeps to four digits. An "end of time" date is refused: nothing could outrank it.
const LAST_MS = Date.UTC(9000, 0, 1);
const STAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const isStamp = text => STAMP.test(text) && Date.parse(text) <= LAST_MS;
export const toStamp = ms => dayjs(Math.min(ms, LAST_MS)).toISOString();

/** The later stamp wins. Device ids settle a tie, the same way on both devices. */
export function isNewer(record, other) {
    return !other || record.updatedAt > other.updatedAt || (record.updatedAt === other.updatedAt && record.deviceId > other.deviceId);
}

/** The source of `updatedAt` values, for a device whose clock may be wrong. */
export function createStamps(clock) {
    let lead = 0;
    let latest = 0;

    const now = () => clock.date() + lead;

    return {
        /** The slower device stamps on the faster one's time, so that edits made while apart keep their true order. */
        setLead(ms) {
            lead = ms;
        },

        /** A stamp from a clock that was days ahead binds only its own record; otherwise time would stop for all of them. */
        observe(stamp) {
            const ms = Date.parse(stamp);

            if (ms > latest && ms < now() + DAY_MS) {
                latest = ms;
            }
        },

        /** Later than all that was observed, and than the record it replaces. */
        next(replaced) {
            latest = Math.max(now(), latest + 1);

            return toStamp(replaced ? Math.max(latest, Date.parse(replaced.updatedAt) + 1) : latest);
        }
    };
}
