import { locate, placeIn } from '../../includes/library/positions.js';
import { watchShelf } from '../../includes/library/shelves.js';
import { at, draftOf } from '../support/testLibrary.js';
import { startPair } from './devices.js';

const MINUTE = 60000;
const ofType = (sent, wanted) => sent.filter(({ type }) => type === wanted);
const titlesOn = device => watchShelf(device.state().documents).map(({ id }) => id);

test('check 9: a title paused at word 500 on the phone opens at word 500 on the watch', async () => {
    const { phone, watch, clock } = await startPair();

    phone.library.savePosition('novel', placeIn(await phone.library.openBody('novel'), 500, false));
    await clock.run(100);

    expect(await locate(await watch.library.openBody('novel'), watch.state().positions.novel)).toEqual({ wordIndex: 500, finished: false });
});

test('check 10: reading done on a disconnected watch reaches the phone within a second of reconnecting', async () => {
    const { phone, watch, clock, link, sent } = await startPair();

    link.setConnected(false);

    for (let word = 20; word <= 800; word += 20) {
        watch.library.savePosition('novel', at(word));
        await clock.run(5000);
    }
    expect(watch.syncState()).toMatchObject({ status: 'disconnected', pending: 1 });
    expect(clock.liveTimers()).toBe(0);

    link.setConnected(true);
    await clock.run(999);

    expect(phone.wordIn('novel')).toBe(800);
    expect(new Set(ofType(sent, 'position').map(({ payload }) => payload.wordIndex))).toEqual(new Set([800]));
    expect(watch.syncState()).toMatchObject({ status: 'connected', pending: 0 });
    expect(clock.liveTimers()).toBe(0);
});

describe('the queue', () => {
    test('survives a restart, and clears only on acknowledgement', async () => {
        const pair = await startPair();
        const { phone, watch, clock } = pair;

        pair.intercept = ({ type }) => type !== 'ack';
        watch.library.savePosition('novel', at(80));
        await clock.run(100);
        await watch.restart();
        expect([phone.wordIn('novel'), watch.syncState().pending]).toEqual([80, 1]);

        pair.intercept = () => true;
        await clock.run(2100);
        await watch.restart();
        expect(watch.syncState().pending).toBe(0);
    });

    test('is not cleared by a late acknowledgement of an earlier position', async () => {
        const pair = await startPair();
        const { watch, clock, sent } = pair;

        pair.intercept = ({ type }) => type !== 'ack';
        watch.library.savePosition('novel', at(20));
        await clock.run(100);
        watch.library.savePosition('novel', at(40));
        await clock.run(100);
        ofType(sent, 'ack')[0].deliver();

        expect(watch.syncState().pending).toBe(1);
    });

    test('keeps a position that the other device could not save', async () => {
        const { phone, watch, clock } = await startPair();

        phone.storage.failWrites();
        watch.library.savePosition('novel', at(80));
        await clock.run(10000);
        expect(watch.syncState().pending).toBe(1);

        phone.storage.failWrites(Infinity);
        await clock.run(MINUTE);
        await phone.restart();
        expect([phone.wordIn('novel'), watch.syncState().pending]).toEqual([80, 0]);
    });

    test('sends little to an app that is closed, and the last position on pause', async () => {
        const { phone, watch, clock, sent } = await startPair();

        phone.sync.stop();
        watch.sync.setPlaying(true);

        for (let word = 20; word <= 10000; word += 20) {
            watch.library.savePosition('novel', at(word));
            await clock.run(1200);
        }
        watch.sync.setPlaying(false);

        expect(sent.length).toBeLessThan(20);
        expect(sent.at(-1).payload.wordIndex).toBe(10000);
    });

    test('does not echo a position back, or send anything for a book that is only opened', async () => {
        const { phone, watch, clock, sent } = await startPair();

        phone.library.savePosition('novel', at(500));
        await clock.run(100);
        watch.library.markOpened('novel');
        watch.library.savePosition('novel', at(500));
        await clock.run(100);

        expect(sent.map(({ role, type }) => `${role} ${type}`)).toEqual(['phone position', 'watch ack']);
    });
});

describe('conflicts', () => {
    async function readApart({ link, clock }, first, second) {
        first.library.savePosition('novel', at(1));
        await clock.run(100);
        link.setConnected(false);
        await clock.run(MINUTE);
        first.library.savePosition('novel', at(900));
        await clock.run(MINUTE);
        second.library.savePosition('novel', at(300));
        link.setConnected(true);
        await clock.run(100);

        return [first.wordIn('novel'), second.wordIn('novel')];
    }

    test.each([0, 20 * MINUTE, -20 * MINUTE, -1e12, 1e12])('the later reading wins when the watch\'s clock is out by %i ms', async skew => {
        const pair = await startPair({ watch: { skew } });

        expect(await readApart(pair, pair.phone, pair.watch)).toEqual([300, 300]);
        await pair.phone.restart();
        expect(await readApart(pair, pair.watch, pair.phone)).toEqual([300, 300]);
    });

    test('reading on from a synced position wins even if the clock has just been set back a year', async () => {
        const { phone, watch, clock } = await startPair();

        phone.library.savePosition('novel', at(500));
        await clock.run(100);
        watch.skew = -365 * 24 * 60 * MINUTE;
        await watch.restart();
        watch.library.savePosition('novel', at(520));
        await clock.run(100);

        expect(phone.wordIn('novel')).toBe(520);
    });

    test('a clock that was years ahead for a while leaves other books in true order', async () => {
        const pair = await startPair();

        pair.phone.skew = 1e12;
        pair.phone.library.savePosition('poem', at(5));
        pair.phone.skew = 0;
        await pair.clock.run(100);
        await pair.phone.restart();

        expect(await readApart(pair, pair.phone, pair.watch)).toEqual([300, 300]);
        expect(await readApart(pair, pair.watch, pair.phone)).toEqual([300, 300]);
        expect(titlesOn(pair.watch)[0]).toBe('novel');
    });

    test('equal stamps are settled the same way on both devices', async () => {
        const { phone, watch, clock, link } = await startPair({ connected: false });

        phone.library.savePosition('novel', at(1));
        watch.library.savePosition('novel', at(2));
        expect(phone.state().positions.novel.updatedAt).toBe(watch.state().positions.novel.updatedAt);
        link.setConnected(true);
        await clock.run(100);

        expect(phone.state().positions).toEqual(watch.state().positions);
    });

    test('repeated and reordered messages change nothing', async () => {
        const { phone, watch, clock, sent } = await startPair();

        for (const word of [100, 200, 300]) {
            phone.library.savePosition('novel', at(word));
            await clock.run(100);
        }
        const before = watch.state();

        [...sent].reverse().forEach(({ deliver }) => deliver());
        await clock.run(100);

        expect(watch.state()).toBe(before);
    });
});

describe('the last-opened order', () => {
    test('rises for an incoming position, also from a slow clock, and stays so after a restart', async () => {
        const { phone, watch, clock } = await startPair({ phone: { skew: -10 * MINUTE } });

        watch.library.markOpened('poem');
        await clock.run(1000);
        phone.library.savePosition('fable', at(5));
        await clock.run(100);
        await watch.restart();

        expect(titlesOn(watch).slice(0, 2)).toEqual(['fable', 'poem']);
    });

    test('follows when the reading was done, not when the news came', async () => {
        const { phone, watch, clock, link } = await startPair();

        link.setConnected(false);
        phone.library.savePosition('fable', at(5));
        await clock.run(MINUTE);
        watch.library.markOpened('poem');
        link.setConnected(true);
        await clock.run(100);

        expect(titlesOn(watch).slice(0, 2)).toEqual(['poem', 'fable']);
    });

    test('counts a position that arrives before its document', async () => {
        const pair = await startPair();
        const { phone, watch, clock } = pair;

        pair.intercept = ({ type }) => type !== 'document';
        const { id } = await phone.library.addDocument(draftOf('Late'));

        watch.library.markOpened('poem');
        await clock.run(1000);
        phone.library.savePosition(id, at(3));
        await clock.run(100);
        pair.intercept = () => true;
        await clock.run(MINUTE);

        expect([titlesOn(watch)[0], watch.wordIn(id)]).toEqual([id, 3]);
    });
});
