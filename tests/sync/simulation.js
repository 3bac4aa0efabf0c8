import { isDeepStrictEqual } from 'node:util';

import { SHARED_SETTINGS } from '../../includes/library/settings.js';
import { createFakeClock } from '../support/fakeClock.js';
import { createLinkPair } from '../support/linkPair.js';
import { WORKS, at, draftOf, numberedText } from '../support/testLibrary.js';
import { startDevice } from './devices.js';

const MINUTE_MS = 60000;
const STEPS = 60;
const DRAFTS = [
    draftOf('Note'),
    draftOf('Article', numberedText(2000)),
    draftOf('Book', numberedText(20000)),
    draftOf('雨の本', '今天下雨。我们在家看书。'.repeat(3000)),
    draftOf('Faces', '😀🐋 "q" \\ '.repeat(6000))
];

const attempt = promise => promise.catch(() => {});

function createDice(seed) {
    let state = seed;

    function random() {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;

        return (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
    }

    const below = limit => Math.floor(random() * limit);

    return { below, chance: share => random() < share, pick: list => list[below(list.length)] };
}

async function createWorld(dice) {
    const { below, chance } = dice;
    const clock = createFakeClock();
    const world = { clock, loss: below(40) / 100, largestMessage: 0, imported: new Map(), deleted: new Set(), faults: new Set() };
    let ids = 0;

    world.link = createLinkPair({
        carry(deliver, json) {
            world.largestMessage = Math.max(world.largestMessage, Buffer.byteLength(json));

            for (let copies = chance(0.15) ? 2 : 1; copies > 0; copies -= 1) {
                if (!chance(world.loss)) {
                    clock.setTimeout(deliver, below(chance(0.1) ? MINUTE_MS : 400));
                }
            }
        }
    });
    world.install = async role => {
        const device = await startDevice({
            role,
            clock,
            link: world.link[role],
            skew: below(20 * MINUTE_MS) - 10 * MINUTE_MS,
            newId: () => `id${below(1e6)}-${ids++}`,
            takeTurn: () => new Promise(resolve => clock.setTimeout(resolve, below(100)))
        });

        // `places` holds the last position that the device saved in each document; `gone`, the deletes that it has shown.
        world[role] = Object.assign(device, { places: new Map(), gone: new Set() });
    };
    world.check = (holds, fault) => holds || world.faults.add(fault);
    await world.install('phone');
    await world.install('watch');

    return world;
}

function listActions(world, { below, chance, pick }) {
    const { imported, deleted } = world;
    const anyImport = () => pick([...imported.keys()].filter(id => !deleted.has(id)));

    function read(device) {
        const id = pick(Object.keys(device.state().documents));

        device.library.markOpened(id);
        device.library.savePosition(id, at(1 + below(1e6)));

        if (!device.storage.hasFailed()) {
            device.places.set(id, device.state().positions[id]);
        }
    }

    const edits = [
        read,
        device => device.library.updateSettings(pick([{ wpm: 60 + below(95) * 10 }, { mode: pick(['drip', 'scroll']) }, { easeIn: chance(0.5) }])),
        () => attempt(world.phone.library.setHidden(pick(WORKS).id, chance(0.5))),
        () => attempt(world.phone.library.rename(anyImport(), `Title ${below(1000)}`)),
        (_, id = anyImport()) => chance(0.6) && attempt(world.phone.library.remove(id).then(() => deleted.add(id))),
        (_, draft = pick(DRAFTS)) => attempt(world.phone.library.addDocument(draft).then(({ id }) => imported.set(id, draft.stored)))
    ];

    async function dieWhileWriting(device) {
        device.storage.failWrites(below(6));
        await pick(edits)(device);
        await world.clock.run(below(1500));
        await device.restart();
    }

    async function replaceWatch() {
        world.watch.kill();
        await world.install('watch');
    }

    return [
        ...edits,
        read,
        read,
        dieWhileWriting,
        device => device.restart(),
        device => device.sync.setPlaying(chance(0.5)),
        () => world.link.setConnected(chance(0.6)),
        () => (chance(0.1) && replaceWatch()) || (chance(0.1) && world.phone.sync.syncNow())
    ];
}

function sharedPartOf(device) {
    const { documents, positions, settings } = device.state();

    return {
        documents: Object.fromEntries(Object.values(documents).map(({ lastOpenedAt, ...document }) => [document.id, document])),
        positions,
        settings: SHARED_SETTINGS.map(name => settings[name])
    };
}

async function checkOutcome({ phone, watch, clock, imported, deleted, check }) {
    const kept = [...imported].filter(([id]) => !deleted.has(id));
    const places = [...phone.places, ...watch.places].filter(([id]) => !deleted.has(id));

    check(isDeepStrictEqual(sharedPartOf(phone), sharedPartOf(watch)), 'the devices differ');
    check(clock.liveTimers() === 0, 'a timer is still live');

    for (const device of [phone, watch]) {
        const { documents, positions } = device.state();

        check(isDeepStrictEqual(device.syncState(), { status: 'connected', pending: 0, transferring: {} }), 'sync has not finished');
        check([...deleted].every(id => !documents[id]), 'a deleted document came back');
        check(Object.keys(documents).length === WORKS.length + kept.length, 'a document was lost or invented');
        check(places.every(([id, place]) => positions[id]?.updatedAt >= place.updatedAt), 'a later position was lost');
        check([...device.storage.disk.files.keys()].every(name => documents[name.split('.')[0]]), 'a file was left behind');

        for (const [id, stored] of kept) {
            check(await attempt(device.textOf(id)) === stored, 'a text was lost or changed');
        }
    }
}

/**
 * Two devices with wrong clocks are used at random over a bad link, then left alone with the link up. Returns what went
 * wrong (`faults`, empty when all is well) and the size of the largest message.
 */
export async function simulate(seed) {
    const dice = createDice(seed);
    const world = await createWorld(dice);
    const actions = listActions(world, dice);
    const { clock } = world;

    for (let step = 0; step < STEPS; step += 1) {
        await dice.pick(actions)(dice.pick([world.phone, world.watch]));
        await clock.run(dice.below(dice.chance(0.1) ? MINUTE_MS : 800));

        for (const { gone, state, library } of [world.phone, world.watch]) {
            world.check([...gone].every(id => !state().documents[id]), 'a deleted document came back');
            world.deleted.forEach(id => library.replica.get('delete', id) && gone.add(id));
        }
    }
    world.link.setConnected(true);
    [world.phone, world.watch].forEach(device => device.sync.setPlaying(false));
    await clock.run(MINUTE_MS / 2);
    world.loss = 0;
    await clock.run(10 * MINUTE_MS);
    await checkOutcome(world);

    return { faults: [...world.faults], largestMessage: world.largestMessage };
}
