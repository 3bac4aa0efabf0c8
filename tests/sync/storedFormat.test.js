import { locate } from '../../includes/library/positions.js';
import phoneDisk from '../fixtures/format-1/phone.json';
import watchDisk from '../fixtures/format-1/watch.json';
import { startPair } from './devices.js';

// The fixtures are two disks as the first release wrote them, out of range of each other. Never regenerate them:
// a reader's own data cannot be.
const diskOf = ({ values, files }) => ({ values: new Map(Object.entries(values)), files: new Map(Object.entries(files)) });
const startOnFixtures = () => startPair({ connected: false, phone: { disk: diskOf(phoneDisk) }, watch: { disk: diskOf(watchDisk) } });
const importsOn = device => Object.values(device.state().documents).filter(({ origin }) => origin !== 'bundled').map(({ title }) => title);

test.each(['phone', 'watch'])('a %s\'s data in format 1 opens whole', async role => {
    const { library, state } = (await startOnFixtures())[role];
    const { documents, positions, settings, unreadable } = state();
    const body = await library.openBody('harbour-log');
    const { wordIndex } = await locate(body, positions['harbour-log']);

    expect([library.deviceId, unreadable, documents.fable.hidden]).toEqual([`the-${role}`, 0, true]);
    expect(documents['harbour-log']).toMatchObject({ title: 'Harbour Log', author: 'Zoë Marsh', origin: 'epub', wordCount: body.wordCount });
    expect(settings).toMatchObject({ wpm: 340, mode: 'scroll', theme: role === 'phone' ? 'dark' : 'system' });
    expect(body.chapters.map(({ title }) => title)).toEqual(['Morning', 'Evening']);
    expect(body.slice(wordIndex, body.sentenceEnd(wordIndex))).toBe('Mrs. Pike counted the boats—seven, then eight.');
    expect(body.slice(body.chapters[1].startWord, body.wordCount)).toBe('By dusk the last sail was in, and the lighthouse keeper wrote: 今天下雨。');
    expect([body.factor(wordIndex - 1), body.factor(wordIndex)]).toEqual([2, 1]);
});

test('queues in format 1 are still delivered', async () => {
    const { phone, watch, link, clock } = await startOnFixtures();

    expect([phone.syncState().pending, watch.syncState().pending, importsOn(watch)]).toEqual([3, 1, ['Harbour Log', 'Old list']]);
    link.setConnected(true);
    await clock.run(1000);

    expect([importsOn(phone), importsOn(watch)]).toEqual([['Harbour Log', 'Tide note'], ['Harbour Log', 'Tide note']]);
    expect([phone.wordIn('novel'), watch.state().positions.poem.finished]).toEqual([800, true]);
    expect((await watch.library.openBody('tide-note')).slice(0, 7)).toBe('High water is at ten past six.');
});
