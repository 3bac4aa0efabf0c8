import fc from 'fast-check';

import { parseMessage } from '../../includes/sync/messages.js';
import { cutPiece } from '../../includes/sync/pieces.js';
import { mutationsOf } from '../support/mutate.js';
import { at, draftOf, numberedText } from '../support/testLibrary.js';
import { startPair } from './devices.js';
import { simulate } from './simulation.js';

const NOTE = draftOf('Note');
const TWO_PIECES = draftOf('Two pieces', numberedText(5000));

/** One message of every type, as the phone really sends them. */
async function recordTraffic() {
    const { phone, watch, clock, sent } = await startPair();
    const { id } = await phone.library.addDocument(NOTE);

    await phone.library.addDocument(TWO_PIECES);
    await clock.run(100);
    await phone.library.remove(id);
    await phone.library.setHidden('poem', true);
    phone.library.savePosition('novel', at(5));
    phone.library.updateSettings({ wpm: 300 });
    watch.library.savePosition('poem', at(5));
    await clock.run(100);
    await phone.restart();

    return sent.filter(({ role }) => role === 'phone').map(({ bytes, deliver, ...message }) => message);
}

test('every message has the same envelope and passes the parser unchanged', async () => {
    const messages = await recordTraffic();

    expect(new Set(messages.map(({ type }) => type))).toEqual(new Set(['document', 'delete', 'visibility', 'position', 'settings', 'ack', 'hello']));
    expect(messages.map(parseMessage)).toEqual(messages);
});

test('a message of a newer version is refused, so its sender keeps it', async () => {
    const [message] = await recordTraffic();

    expect(parseMessage({ ...message, v: 2 })).toBeNull();
});

test.each([
    ['a setting that is not shared', 'settings', { name: 'theme', value: 'dark' }],
    ['a speed out of range', 'settings', { value: 5000 }],
    ['a negative position', 'position', { wordIndex: -1 }],
    ['an id that is a path', 'position', { documentId: '../x' }],
    ['a date that does not exist', 'position', { updatedAt: '2027-13-01T00:00:00.000Z' }],
    ['a date that no later reading could outrank', 'position', { updatedAt: '9999-12-31T23:59:59.999Z' }],
    ['a delete of a bundled work', 'delete', { documentId: 'novel' }]
])('%s changes nothing', async (_, type, change) => {
    const message = (await recordTraffic()).find(candidate => candidate.type === type);
    const { watch, link, clock } = await startPair();
    const before = watch.state();

    await link.phone.send({ ...message, payload: { ...message.payload, ...change } });
    await clock.run(100);

    expect(watch.state()).toBe(before);
});

test('no malformed message crashes a device, leaves a record that it cannot read, or stops it syncing', async () => {
    const messages = await recordTraffic();
    const anyMessage = fc.oneof(fc.jsonValue(), fc.constantFrom(...messages), ...messages.map(mutationsOf));

    await fc.assert(fc.asyncProperty(fc.array(anyMessage, { maxLength: 12 }), async batch => {
        const { phone, watch, link, clock } = await startPair();

        batch.forEach(message => link.phone.send(message));
        await clock.run(60000);
        await watch.restart();
        watch.library.savePosition('novel', at(777777));
        await clock.run(60000);

        expect([watch.state().unreadable, phone.wordIn('novel'), watch.syncState().pending, clock.liveTimers()]).toEqual([0, 777777, 0, 0]);
    }));
});

test.each([['Latin', 'a'], ['Russian', 'ж'], ['Chinese', '雨'], ['emoji', '🐋'], ['quotes', '"\\']])(
    'no message of a text in %s is over 64,000 bytes, with the longest title and author',
    async (_, letters) => {
        const { phone, watch, clock, sent } = await startPair();
        const label = '\u0001'.repeat(1000);
        const draft = { ...draftOf(label, `${letters.repeat(500)} `.repeat(200)), author: label };
        const { id } = await phone.library.addDocument(draft);

        await clock.run(1000);

        expect(await watch.textOf(id)).toBe(draft.stored);
        expect(Math.max(...sent.map(({ bytes }) => bytes))).toBeLessThanOrEqual(64000);
    }
);

test('pieces of any text fit, survive UTF-8 and join up again', () => {
    const unit = fc.string({ unit: fc.constantFrom('a', '\u0001', '"', 'ж', '雨', '🐋'), minLength: 1, maxLength: 7 });

    fc.assert(fc.property(unit, fc.integer({ min: 1, max: 20000 }), (pattern, times) => {
        const stored = pattern.repeat(times);
        let joined = '';

        while (joined.length < stored.length) {
            const { text } = cutPiece('id', stored, joined.length);

            expect(Buffer.byteLength(JSON.stringify(text))).toBeLessThanOrEqual(56000);
            joined += Buffer.from(text).toString();
        }
        expect(joined === stored).toBe(true);
    }));
});

test.each(Array.from({ length: 20 }, (_, index) => index + 1))(
    'two devices converge under loss, duplication, reordering, disconnects, restarts and clock skew (seed %i)',
    async seed => {
        const { faults, largestMessage } = await simulate(seed);

        expect(faults).toEqual([]);
        expect(largestMessage).toBeLessThanOrEqual(64000);
    }
);
