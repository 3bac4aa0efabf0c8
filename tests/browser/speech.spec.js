import { expect, test } from '@playwright/test';

import { openPlayer, underMarker } from './playerSupport.js';

const text = 'The tide went out at noon. We walked over the sand. Nobody spoke.';
const VOICES = [
    { voiceURI: 'cloud', name: 'Cloud', lang: 'en-US', localService: false, default: true },
    { voiceURI: 'local', name: 'Local', lang: 'en-US', localService: true }
];

/** Runs in the page: a browser speech engine that says nothing until the test tells it to. Like Chromium's, it queues. */
function scriptEngine(voices) {
    const queue = [];

    window.SpeechSynthesisUtterance = class {};
    Object.defineProperty(window, 'speechSynthesis', {
        value: {
            getVoices: () => voices,
            speak: utterance => queue.push(utterance) === 1 && setTimeout(() => utterance.onstart({})),
            cancel: () => queue.splice(0).forEach(utterance => setTimeout(() => utterance.onerror({ error: 'interrupted' })))
        }
    });
    window.engine = {
        queued: () => queue.map(({ text: words, rate, voice }) => ({ words, rate, voice: voice.voiceURI })),
        reach: word => queue[0].onboundary({ name: 'word', charIndex: queue[0].text.indexOf(word) }),
        finish: () => queue.shift().onend({}),
        fail: () => queue.shift().onerror({ error: 'synthesis-failed' })
    };
}

async function withEngine(context, voices, query) {
    await context.addInitScript(scriptEngine, voices);
    await context.clock.install();

    const player = await openPlayer(context, 'phone', { text, wpm: 300, ...query });

    await context.clock.pauseAt(Date.now() + 60000);

    return {
        ...player,
        press: key => player.page.keyboard.press(key),
        engine: (name, value) => player.page.evaluate(([method, argument]) => window.engine[method](argument), [name, value])
    };
}

test('check 11: with no voice on the device, the toggle is disabled and the install note is shown', async ({ context }) => {
    const { page } = await withEngine(context, [VOICES[0]]);

    await expect(page.getByText('Install a speech engine in system settings.')).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Speech' })).toBeDisabled();
});

test('a voice query that never answers ends in the same note', async ({ context }) => {
    const { page } = await withEngine(context, []);

    await expect(page.getByText('Install a speech engine in system settings.')).toBeVisible();
});

test('expo-speech speaks a sentence at a time with the local voice, and steering leaves nothing over', async ({ context }) => {
    const { page, press, engine, isAt } = await withEngine(context, VOICES, { speech: 1 });
    const says = (words, rate = 1.5) => expect.poll(() => engine('queued')).toEqual([{ words, rate, voice: 'local' }]);

    await expect(page.getByText('Untested engine')).toBeVisible();
    await press('Space');
    await says('The tide went out at noon.');
    await engine('reach', 'out');
    await isAt(3);

    await press('Space');
    expect(await engine('queued')).toEqual([]);
    await press('Space');
    await says('out at noon.');
    await context.clock.runFor(50);
    await engine('finish');
    await says('We walked over the sand.');

    await engine('reach', 'walked');
    await press('ArrowUp');
    await press('ArrowUp');
    await context.clock.runFor(400);
    await says('walked over the sand.', 1.6);

    await press('ArrowRight');
    await context.clock.runFor(650);
    await says('Nobody spoke.', 1.6);
    await engine('fail');
    await expect(page.getByText('Speech stopped working')).toBeVisible();
    await isAt(11);
});

test('the scrolling line glides to keep the spoken word under the marker', async ({ context }) => {
    const { page, press, engine } = await withEngine(context, VOICES, { speech: 1, mode: 'scroll' });

    await press('Space');
    await engine('reach', 'noon');
    await context.clock.runFor(40);
    expect(await underMarker(page)).not.toBe(5);
    await context.clock.runFor(300);

    expect(await underMarker(page)).toBe(5);
});
