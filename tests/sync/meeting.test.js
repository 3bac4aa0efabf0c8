import { at, draftOf, numberedText } from '../support/testLibrary.js';
import { startPair, turnsEvery } from './devices.js';

const MINUTE = 60000;

async function startUsedPair() {
    const pair = await startPair();
    const { phone, watch, clock } = pair;
    const gone = await phone.library.addDocument(draftOf('Gone'));

    pair.id = (await phone.library.addDocument(draftOf('Kept', numberedText(9000)))).id;
    await phone.library.remove(gone.id);
    await phone.library.setHidden('fable', true);
    phone.library.updateSettings({ wpm: 400 });
    phone.library.savePosition('poem', at(4));
    watch.library.savePosition('novel', at(800));
    await clock.run(1000);

    return pair;
}

async function expectEverythingOn(device, id) {
    const { documents, settings } = device.state();

    expect(Object.values(documents).filter(({ origin }) => origin !== 'bundled').map(({ title }) => title)).toEqual(['Kept']);
    expect([documents.fable.hidden, settings.wpm, device.wordIn('poem'), device.wordIn('novel')]).toEqual([true, 400, 4, 800]);
    expect((await device.library.openBody(id)).wordCount).toBe(9000);
}

test.each(['watch', 'phone'])('a newly installed %s gets everything, including what the old one had read', async role => {
    const pair = await startUsedPair();

    pair[role].kill();
    const fresh = await pair.start(role);

    await pair.clock.run(1000);

    await expectEverythingOn(fresh, pair.id);
    expect(pair.clock.liveTimers()).toBe(0);
});

test('a watch that is swapped back in gets what it missed', async () => {
    const pair = await startUsedPair();
    const { phone, watch, clock } = pair;

    watch.kill();
    const other = await pair.start('watch');

    await clock.run(1000);
    other.library.savePosition('guide', at(12));
    await phone.library.remove(pair.id);
    await clock.run(1000);
    other.kill();
    await watch.restart();
    await clock.run(1000);

    expect([watch.wordIn('guide'), watch.state().documents[pair.id]]).toEqual([12, undefined]);
});

test('a late hello from a watch that has gone does not cut off the present one', async () => {
    const pair = await startUsedPair();
    const { phone, watch, clock, sent } = pair;

    await watch.restart();
    const hello = sent.findLast(({ type }) => type === 'hello');

    watch.kill();
    const fresh = await pair.start('watch');

    await clock.run(15);
    hello.deliver();
    await clock.run(MINUTE);

    await expectEverythingOn(fresh, pair.id);
    expect([phone.syncState().pending, clock.liveTimers()]).toEqual([0, 0]);
});

test('a new watch whose every hello was lost is still noticed when it sends something', async () => {
    const pair = await startUsedPair();

    pair.watch.kill();
    pair.intercept = () => false;
    const fresh = await pair.start('watch');

    await pair.clock.run(10 * MINUTE);
    pair.intercept = () => true;
    fresh.library.savePosition('guide', at(3));
    await pair.clock.run(MINUTE);

    await expectEverythingOn(fresh, pair.id);
});

test('two watches listening at once do not keep the phone busy', async () => {
    const pair = await startUsedPair();
    const second = await pair.start('watch');

    await pair.clock.run(MINUTE);
    pair.phone.library.savePosition('guide', at(9));
    await pair.clock.run(MINUTE);

    await expectEverythingOn(second, pair.id);
    expect([pair.watch.wordIn('guide'), second.wordIn('guide'), pair.clock.liveTimers()]).toEqual([9, 9, 0]);
});

test('a transfer from a phone that has been replaced stops showing', async () => {
    const pair = await startPair();
    const { phone, watch, clock } = pair;

    watch.takeTurn = turnsEvery(clock, 240);
    await phone.library.addDocument(draftOf('Unfinished', numberedText(60000)));
    await clock.run(1000);
    phone.kill();
    await pair.start('phone');
    await clock.run(MINUTE);

    expect([watch.syncState().transferring, watch.storage.disk.files.size]).toEqual([{}, 0]);
});

test('reconnecting with nothing new sends only greetings', async () => {
    const { link, clock, sent } = await startUsedPair();

    sent.length = 0;
    link.setConnected(false);
    link.setConnected(true);
    await clock.run(MINUTE);

    expect(sent.map(({ type }) => type).sort()).toEqual(['ack', 'ack', 'hello', 'hello']);
});

test('greeting an app that is closed stops after a while', async () => {
    const { phone, watch, clock } = await startPair();

    watch.kill();
    await phone.restart();
    await clock.run(3 * MINUTE);

    expect(clock.liveTimers()).toBe(0);
});

describe('Sync now', () => {
    test('restores damaged records and texts on either device', async () => {
        const { phone, watch, clock, id } = await startUsedPair();

        watch.storage.disk.files.clear();
        watch.storage.disk.values.set('position:poem', '{');
        phone.storage.disk.values.set('position:novel', '');
        await phone.restart();
        await watch.restart();
        await expect(watch.library.openBody(id)).rejects.toThrow();
        phone.sync.syncNow();
        await clock.run(1000);

        await expectEverythingOn(watch, id);
        await expectEverythingOn(phone, id);
    });

    test('sends no text that is already there', async () => {
        const { phone, watch, clock, sent } = await startUsedPair();

        sent.length = 0;
        phone.sync.syncNow();
        await clock.run(1000);

        expect(sent.filter(({ payload }) => payload.body)).toEqual([]);
        expect([phone.syncState().pending, watch.syncState().pending, clock.liveTimers()]).toEqual([0, 0, 0]);
    });
});

test('after stop nothing is sent or taken in and no timer runs; start picks up again', async () => {
    const { phone, watch, clock, sent } = await startPair();

    phone.sync.stop();
    phone.library.savePosition('novel', at(5));
    phone.sync.syncNow();
    await clock.run(MINUTE);
    expect([sent, clock.liveTimers(), phone.syncState().status]).toEqual([[], 0, 'disconnected']);

    await Promise.all([phone.sync.start(), phone.sync.start()]);
    await clock.run(100);
    expect(watch.wordIn('novel')).toBe(5);
});
