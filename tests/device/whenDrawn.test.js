import fc from 'fast-check';

import { whenDrawn } from '../../includes/device/whenDrawn.web';
import { createFakeClock } from '../support/fakeClock';

const FRAME_MS = 1000 / 60;
const frameOf = time => Math.floor(time / FRAME_MS + 1e-6);

/** A browser's timers and frames. As in Chromium, a frame that nobody asked for at its start can still be drawn later in its time. */
function createFakePage() {
    const clock = createFakeClock();
    let lastDrawn = -1;

    function requestAnimationFrame(callback) {
        const stamp = Math.max(frameOf(clock.now()), lastDrawn + 1) * FRAME_MS;

        return clock.setTimeout(() => {
            lastDrawn = frameOf(clock.now());
            callback(stamp);
        }, stamp - clock.now());
    }

    const globals = {
        requestAnimationFrame,
        cancelAnimationFrame: clock.clearTimeout,
        setTimeout: (callback, delay, ...values) => clock.setTimeout(() => callback(...values), delay),
        clearTimeout: clock.clearTimeout,
        queueMicrotask: callback => callback()
    };

    Object.entries(globals).forEach(([name, fake]) => jest.spyOn(globalThis, name).mockImplementation(fake));
    jest.spyOn(performance, 'now').mockImplementation(clock.now);

    return { clock, lastDrawn: () => lastDrawn };
}

/** Shows a word, and replaces it at `due` or as soon after as is allowed. */
function showWord(page, minimumMs, due) {
    const word = { changedAt: page.clock.now(), frameRequests: () => requestAnimationFrame.mock.calls.length };

    word.cancel = whenDrawn(minimumMs, (earliest, replaceAt) => {
        word.firstFrame = page.lastDrawn();
        word.cancel = replaceAt(Math.max(due, earliest), () => {
            word.replacedAt = page.clock.now();
            word.nextFrame = Math.max(frameOf(page.clock.now()), page.lastDrawn() + 1);
        });
    });

    return word;
}

afterEach(() => jest.restoreAllMocks());

describe('in a browser', () => {
    it('a word that is on time is replaced when due, and needs only the frame that draws it', () => {
        const page = createFakePage();
        const word = showWord(page, 168, 240);

        page.clock.advance(1000);
        expect([word.replacedAt, word.frameRequests(), page.clock.liveTimers()]).toEqual([240, 1, 0]);
    });

    it('a late word gets its three frames and no more', () => {
        const page = createFakePage();
        const word = showWord(page, 42, 0);

        page.clock.advance(1000);
        expect(word.nextFrame - word.firstFrame).toBe(3);
    });

    it('a word whose frame was held up gets its frames after the busy spell', () => {
        const page = createFakePage();
        const word = showWord(page, 42, 60);

        page.clock.block(55);
        page.clock.advance(1000);
        expect([word.firstFrame, word.nextFrame]).toEqual([3, 6]);
    });

    it('a frame held up until just before the last one needed is not taken for it', () => {
        const page = createFakePage();

        // Drawn in the frame at 16.7 ms, so the last one needed is at 50.
        requestAnimationFrame(() => {});
        page.clock.advance(1);

        const word = showWord(page, 42, 0);

        page.clock.advance(40);
        page.clock.block(8.8);
        page.clock.advance(1000);
        expect(word.nextFrame - word.firstFrame).toBe(3);
    });

    it('a word that a busy spell kept too long is replaced in the first frame after it', () => {
        const page = createFakePage();
        const word = showWord(page, 42, 0);

        page.clock.advance(10);
        page.clock.block(60);
        page.clock.advance(1000);
        expect([word.replacedAt, word.nextFrame]).toEqual([70, 4]);
    });

    it('every word keeps its least time, in milliseconds and in frames, wherever the busy spells fall', () => {
        const ms = most => fc.integer({ min: 0, max: most * 10 }).map(tenths => tenths / 10);
        const spells = fc.array(fc.tuple(ms(80), ms(60)), { maxLength: 4 });

        fc.assert(fc.property(ms(17), fc.integer({ min: 42, max: 200 }), ms(250), spells, (phase, minimumMs, due, busyThenFree) => {
            jest.restoreAllMocks();

            const page = createFakePage();

            page.clock.advance(phase);

            const word = showWord(page, minimumMs, due);

            busyThenFree.forEach(([busy, free]) => {
                page.clock.block(busy);
                page.clock.advance(free);
            });
            page.clock.advance(1000);

            expect(word.replacedAt).toBeGreaterThanOrEqual(Math.max(due, word.changedAt + minimumMs) - 1e-6);
            expect((word.nextFrame - word.firstFrame) * FRAME_MS).toBeGreaterThanOrEqual(minimumMs - 1e-6);
        }));
    });

    it.each([null, 0, 10, 30, 40])('cancelling after %s ms leaves nothing waiting', after => {
        const page = createFakePage();
        const word = showWord(page, 42, 0);

        if (after !== null) {
            page.clock.advance(after);
        }
        word.cancel();
        expect([page.clock.liveTimers(), word.replacedAt]).toEqual([0, undefined]);
    });
});
