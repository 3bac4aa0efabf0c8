import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { LICENCES } from '../../components/phone/licences';
import { THEMES } from '../../includes/appearance/theme';
import { dependencies, version } from '../../package.json';
import { pass, renderApp, VOICES } from '../support/renderApp';
import { button, listed, press, readTo, settingsOf } from './steps';

const speechSwitch = () => screen.getByRole('switch', { name: /^Text-to-speech/ });

async function openSettings(options) {
    const app = await renderApp(options);

    await press('Settings');

    return app;
}

test('check 12: a hidden fable leaves the Library, and returns with its progress', async () => {
    const fable = 'The Gull and the Crab, Aesop, Fable, 40%';

    await renderApp({ prepare: library => readTo(library, 'fable', 40) });
    await press(fable);
    await press('Hide');
    expect(listed()).toHaveLength(3);
    expect(listed()).not.toContain(fable);

    await press('Settings');
    await press('Restore The Gull and the Crab');
    await press('Back');
    expect(listed()).toContain(fable);
});

test('choices take effect and survive a restart', async () => {
    const { storage } = await openSettings();

    await press('Scroll');
    await press('Pause on punctuation', 'switch');
    await press(/^Ease in/, 'switch');
    await press('Larger text');
    await press('Dark');

    const { library } = await openSettings({ storage });

    expect(settingsOf(library)).toMatchObject({ mode: 'scroll', punctuationPause: false, easeIn: true, fontScale: 1.1, theme: 'dark' });
    expect(screen.getByRole('switch', { name: /^Ease in/ })).toBeChecked();
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: THEMES.dark.colors.onSurface });
});

test.each([[0.9, 'Smaller text', '80%'], [1.9, 'Larger text', '200%']])('font size stops one step from %d', async (fontScale, step, end) => {
    await openSettings({ settings: { fontScale } });
    await press(step);

    expect(screen.getByText(end)).toBeVisible();
    expect(button(step)).toBeDisabled();
});

test('the default speed is set on the dial', async () => {
    await openSettings();
    await press('Default speed, 250 wpm');
    await press('Faster');
    await press('Done');

    expect(button('Default speed, 260 wpm')).toBeVisible();
});

describe('speech', () => {
    test('is disabled with a note when there is no engine', async () => {
        await openSettings({ settings: { ttsEnabled: true } });

        expect(speechSwitch()).toBeDisabled();
        expect(speechSwitch()).not.toBeChecked();
        expect(screen.getByText('Install a speech engine in system settings.')).toBeVisible();
    });

    test('can be turned on and given a voice', async () => {
        const { library } = await openSettings({ voices: VOICES });

        await press(/^Text-to-speech/, 'switch');
        await press('Voice, Automatic');
        await press(/^Lucía/, 'radio');

        expect(button('Voice, Lucía')).toBeVisible();
        expect(settingsOf(library)).toMatchObject({ ttsEnabled: true, ttsVoiceId: 'es-local' });
        expect(screen.queryByText('Untested engine')).toBeNull();
    });

    test('names another engine as untested', async () => {
        await openSettings({ voices: VOICES, engine: 'org.example.speech' });

        ['Test Engine', 'Untested engine'].forEach(text => expect(screen.getByText(text)).toBeVisible());
    });
});

describe('the watch', () => {
    test('shows as not connected, with what waits for it, until it is back', async () => {
        const { startPeer } = await openSettings({ prepare: library => readTo(library, 'novel', 500) });

        ['Watch not connected', '1 change waiting'].forEach(text => expect(screen.getByText(text)).toBeVisible());

        await startPeer();
        ['Watch connected', 'Up to date'].forEach(text => expect(screen.getByText(text)).toBeVisible());
    });

    test('is offered everything again by Sync now', async () => {
        const { sync, startPeer } = await openSettings({ prepare: library => readTo(library, 'novel', 500) });
        const waiting = [];

        await startPeer();
        sync.store.subscribe(({ pending }) => waiting.push(pending));
        await press('Sync now');
        await pass(1000);

        expect([Math.max(...waiting), waiting.at(-1)]).toEqual([1, 0]);
    });
});

describe('About', () => {
    test('gives the version and the credits', async () => {
        await openSettings();
        await press('About');

        [`Version ${version}`, /Project Gutenberg/, /Atkinson Hyperlegible Next/, /zustand/].forEach(text => expect(screen.getByText(text)).toBeVisible());
    });

    test('lists every dependency under the licence that it declares', () => {
        const declared = Object.keys(dependencies).map(name => [name, JSON.parse(readFileSync(`node_modules/${name}/package.json`)).license]);
        const shown = Object.entries(LICENCES).flatMap(([licence, names]) => names.map(name => [name, licence]));

        expect(shown.sort()).toEqual(declared.sort());
    });
});
