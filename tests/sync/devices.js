import { createSync } from '../../includes/sync/sync.js';
import { createFakeClock } from '../support/fakeClock.js';
import { createLinkPair } from '../support/linkPair.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { loadLibrary } from '../support/testLibrary.js';

/** A library and its sync on one end of a link. `skew` is how far its wall clock is out, and may be changed. */
export async function startDevice({ role, link, clock, disk, skew = 0, takeTurn = async () => {}, ...libraryOptions }) {
    const device = {
        skew,
        takeTurn,
        storage: createMemoryStorage(disk),
        state: () => device.library.store.getState(),
        syncState: () => device.sync.store.getState(),
        wordIn: id => device.state().positions[id]?.wordIndex,
        textOf: id => device.library.replica.readText(id),

        /** Whatever the old process still had in hand can no longer write or send. */
        kill() {
            device.storage.failWrites();
            device.sync.stop();
        },

        async restart() {
            device.kill();
            device.storage = createMemoryStorage(device.storage.disk);
            await boot();
        }
    };
    const ownClock = { ...clock, date: () => clock.date() + device.skew };

    async function boot() {
        const { storage } = device;

        device.library = await loadLibrary({ storage, clock: ownClock, ...libraryOptions });
        device.sync = createSync({ role, link, library: device.library, ...storage, clock: ownClock, takeTurn: () => device.takeTurn() });
        await device.sync.start();
    }

    await boot();

    return device;
}

/** A phone and a watch that have met. `sent` logs the traffic; `intercept(message)` may return false to lose one. */
export async function startPair({ phone = {}, watch = {}, connected = true, latency = 10 } = {}) {
    const clock = createFakeClock();
    const pair = { clock, sent: [], intercept: () => true };

    pair.link = createLinkPair({
        carry(deliver, json) {
            const message = { ...JSON.parse(json), bytes: Buffer.byteLength(json), deliver };

            pair.sent.push(message);

            if (pair.intercept(message)) {
                clock.setTimeout(deliver, latency);
            }
        }
    });
    pair.link.setConnected(connected);
    pair.start = (role, options) => startDevice({ role, link: pair.link[role], clock, ...options });
    pair.phone = await pair.start('phone', phone);
    pair.watch = await pair.start('watch', watch);
    await clock.run(10 * latency);
    pair.sent.length = 0;

    return pair;
}

/** Turns as a playing device gives them: to one waiter, every `ms`. */
export function turnsEvery(clock, ms) {
    let lastTurnAt = -Infinity;

    return () => new Promise(resolve => {
        lastTurnAt = Math.max(lastTurnAt, Math.floor(clock.now() / ms) * ms) + ms;
        clock.setTimeout(resolve, lastTurnAt - clock.now());
    });
}
