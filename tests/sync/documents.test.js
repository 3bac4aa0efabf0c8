import { WORKS, at, draftOf, numberedText } from '../support/testLibrary.js';
import { startPair, turnsEvery } from './devices.js';

const MINUTE = 60000;
const BOOK = draftOf('A Book', numberedText(40000));
const piecesIn = sent => sent.filter(({ payload }) => payload.body);
const textLengthIn = sent => piecesIn(sent).reduce((sum, { payload }) => sum + payload.body.text.length, 0);

async function addAndWait(pair, draft, ms = 1000) {
    const { id } = await pair.phone.library.addDocument(draft);

    await pair.clock.run(ms);

    return id;
}

test('a short import goes to the watch on save, in one message', async () => {
    const pair = await startPair();
    const id = await addAndWait(pair, draftOf('Note', 'Buy rope and tar.'));

    expect(pair.watch.state().documents[id]).toEqual(pair.phone.state().documents[id]);
    expect((await pair.watch.library.openBody(id)).slice(0, 4)).toBe('Buy rope and tar.');
    expect(pair.sent.map(({ type }) => type)).toEqual(['document', 'ack']);
});

test('renames, hides and restores arrive without any text', async () => {
    const pair = await startPair();
    const { phone, watch, clock, sent } = pair;
    const id = await addAndWait(pair, BOOK);

    await phone.restart();
    sent.length = 0;
    await phone.library.rename(id, 'Renamed');
    await phone.library.setHidden('fable', true);
    await clock.run(100);
    expect([watch.state().documents[id].title, watch.state().documents.fable.hidden]).toEqual(['Renamed', true]);

    await phone.library.setHidden('fable', false);
    await clock.run(100);
    expect(watch.state().documents.fable.hidden).toBe(false);
    expect(piecesIn(sent)).toEqual([]);
    expect(await watch.textOf(id)).toBe(BOOK.stored);
});

test('records of a work that the watch\'s build lacks wait there for a build that has it', async () => {
    const pair = await startPair({ watch: { works: WORKS.slice(0, 2) } });

    await pair.phone.library.setHidden('fable', true);
    pair.phone.library.savePosition('fable', at(7));
    await pair.clock.run(100);
    pair.watch.kill();
    const updated = await pair.start('watch', { disk: pair.watch.storage.disk });

    expect([updated.state().documents.fable.hidden, updated.wordIn('fable')]).toEqual([true, 7]);
});

describe('a delete', () => {
    test('is not undone by late messages, even after a restart', async () => {
        const pair = await startPair();
        const { phone, watch, clock, sent } = pair;
        const id = await addAndWait(pair, BOOK);

        watch.library.savePosition(id, at(9));
        await phone.library.rename(id, 'Renamed');
        await clock.run(100);
        await phone.library.remove(id);
        await clock.run(100);
        await watch.restart();
        [...sent].filter(({ type }) => type !== 'delete').forEach(({ deliver }) => deliver());
        await clock.run(1000);

        for (const device of [phone, watch]) {
            expect([device.state().documents[id], device.wordIn(id), device.storage.disk.files.size]).toEqual([undefined, undefined, 0]);
        }
    });

    test('ends a transfer and frees its pieces', async () => {
        const pair = await startPair();
        const { phone, watch, clock } = pair;

        watch.takeTurn = turnsEvery(clock, 200);
        const id = await addAndWait(pair, BOOK);

        expect(watch.storage.disk.files.size).toBeGreaterThan(0);
        await phone.library.remove(id);
        await clock.run(MINUTE);

        expect([watch.syncState().transferring, watch.storage.disk.files.size, phone.syncState().pending]).toEqual([{}, 0, 0]);
    });
});

describe('a transfer', () => {
    test('of 6 MB arrives intact across a disconnect and a restart of each device, and resumes each time', async () => {
        const large = draftOf('Large', numberedText(500000, 'naïve🐋'));
        const pair = await startPair();
        const { phone, watch, clock, link, sent } = pair;

        expect(large.stored.length).toBeGreaterThan(6e6);
        watch.takeTurn = turnsEvery(clock, 60);
        const id = await addAndWait(pair, large, 3000);

        link.setConnected(false);
        await clock.run(MINUTE);
        const { fraction } = watch.syncState().transferring[id];

        await watch.restart();
        expect(fraction).toBeGreaterThan(0.1);
        expect(watch.syncState().transferring).toEqual({ [id]: { title: 'Large', fraction } });
        expect(watch.state().documents[id]).toBeUndefined();

        link.setConnected(true);
        await clock.run(6000);
        await phone.restart();
        await clock.run(MINUTE);

        expect(await watch.textOf(id) === large.stored).toBe(true);
        expect(textLengthIn(sent)).toBeLessThan(large.stored.length * 1.1);
        expect([watch.syncState().transferring, phone.syncState().pending, clock.liveTimers()]).toEqual([{}, 0, 0]);
    });

    test.each([['watch', 60], ['watch', 1000], ['phone', 60], ['phone', 1000]])(
        'moves a piece a word when the %s plays a word every %i ms',
        async (role, wordMs) => {
            const pair = await startPair();
            const pieces = Math.ceil(BOOK.stored.length / 32000);

            pair[role].takeTurn = turnsEvery(pair.clock, wordMs);
            const id = await addAndWait(pair, BOOK, (pieces + 3) * wordMs);

            expect(pair.watch.state().documents[id]).toBeDefined();
            expect(piecesIn(pair.sent)).toHaveLength(pieces);
        }
    );

    test('writes at most one small file a turn', async () => {
        const pair = await startPair();
        const { watch, clock } = pair;
        const turn = turnsEvery(clock, 60);
        const filesAtTurns = [];

        watch.takeTurn = () => turn().then(() => filesAtTurns.push(watch.storage.disk.files.size));
        await addAndWait(pair, BOOK, 5000);

        expect(filesAtTurns).toEqual([...watch.storage.disk.files.keys()].map((_, index) => index));
        expect(Math.max(...[...watch.storage.disk.files.values()].map(text => text.length))).toBeLessThanOrEqual(32000);
    });

    test('does not hold up a position', async () => {
        const pair = await startPair();
        const { phone, watch, clock } = pair;

        watch.takeTurn = turnsEvery(clock, 240);
        const id = await addAndWait(pair, BOOK, 500);

        phone.library.savePosition('novel', at(500));
        await clock.run(750);

        expect([watch.wordIn('novel'), Object.keys(watch.syncState().transferring)]).toEqual([500, [id]]);
    });

    test('carries a rename made on the way', async () => {
        const pair = await startPair();

        pair.watch.takeTurn = turnsEvery(pair.clock, 240);
        const id = await addAndWait(pair, BOOK);

        await pair.phone.library.rename(id, 'Renamed');
        await pair.clock.run(MINUTE);

        expect([pair.watch.state().documents[id].title, await pair.watch.textOf(id)]).toEqual(['Renamed', BOOK.stored]);
    });

    test('refuses a piece that was changed on the way, and gets it again', async () => {
        const pair = await startPair();
        let changed = false;

        pair.intercept = ({ bytes, deliver, ...message }) => {
            if (changed || !(message.payload.body?.offset > 0)) {
                return true;
            }
            changed = true;
            message.payload.body.text = message.payload.body.text.replace('word', 'ward');
            pair.link.phone.send(message);

            return false;
        };
        const id = await addAndWait(pair, BOOK, MINUTE);

        expect([changed, await pair.watch.textOf(id)]).toEqual([true, BOOK.stored]);
    });

    test('starts again if a stored piece was damaged while the app was closed', async () => {
        const pair = await startPair();
        const { watch, clock } = pair;

        watch.takeTurn = turnsEvery(clock, 240);
        const id = await addAndWait(pair, BOOK);
        const [[name, text]] = watch.storage.disk.files;

        watch.storage.disk.files.set(name, text.replace('word', 'ward'));
        await watch.restart();
        await clock.run(MINUTE);

        expect(await watch.textOf(id)).toBe(BOOK.stored);
    });

    test.each(['a kill', 'a full disk'])('survives %s at every write of the watch', async mishap => {
        const draft = draftOf('Three pieces', numberedText(8000));
        let failed = true;

        for (let writes = 0; failed; writes += 1) {
            const pair = await startPair();
            const { watch, clock } = pair;

            watch.storage.failWrites(writes);
            const id = await addAndWait(pair, draft);

            failed = watch.storage.hasFailed();
            expect(!watch.state().documents[id] || await watch.textOf(id) === draft.stored).toBe(true);
            await (mishap === 'a kill' ? watch.restart() : watch.storage.failWrites(Infinity));
            await clock.run(MINUTE);

            expect(await watch.textOf(id)).toBe(draft.stored);
            expect([watch.storage.disk.files.size, watch.syncState().transferring, pair.phone.syncState().pending]).toEqual([3, {}, 0]);
        }
    });

    test('of texts that the phone cannot read blocks no other and keeps no timer', async () => {
        const pair = await startPair({ connected: false });

        await addAndWait(pair, draftOf('Lost'));
        await addAndWait(pair, draftOf('Also lost'));
        pair.phone.storage.disk.files.clear();
        const id = await addAndWait(pair, draftOf('Sound'));

        pair.link.setConnected(true);
        await pair.clock.run(1000);

        expect([pair.watch.state().documents[id].title, pair.phone.syncState().pending, pair.clock.liveTimers()]).toEqual(['Sound', 2, 0]);
    });
});
