import { act, fireEvent, screen } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import { AppState } from 'react-native';

import { pass, renderApp, VOICES } from '../support/renderApp';
import { openPlayer, shownIndex, shownWord, tapStage } from './playerSteps';
import { button, listed, press, readTo, settingsOf } from './steps';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(async () => {}), deactivateKeepAwake: jest.fn(async () => {}) }));

const savedIndex = library => library.store.getState().positions.novel.wordIndex;
const speechToggle = () => screen.getByRole('switch', { name: 'Speech' });

describe('Speed Setup', () => {
    const dial = () => screen.getByRole('adjustable', { name: 'Reading speed' });

    test('streams a sample in a loop, and a screen reader can turn the dial', async () => {
        const seen = [];

        await renderApp({ settings: { onboarded: false } });
        fireEvent(dial(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
        for (let step = 0; step < 45; step++) {
            seen.push(screen.getByTestId('sample-word', { includeHiddenElements: true }).props.children);
            await pass(200);
        }

        expect(dial()).toHaveAccessibilityValue({ now: 260 });
        expect(seen.lastIndexOf('Rest')).toBeGreaterThan(seen.indexOf('little.'));
    });

    test('starts from a speed that arrives from the other device, and does not overwrite it', async () => {
        const { startPeer } = await renderApp({ settings: { onboarded: false } });
        const peer = await startPeer();

        peer.library.updateSettings({ wpm: 420 });
        await pass(500);
        expect(dial()).toHaveAccessibilityValue({ now: 420 });
        await press('Done');

        expect(settingsOf(peer.library).wpm).toBe(420);
    });
});

test('check 2: at 300 wpm with pauses off, 30 words take 6 s', async () => {
    await openPlayer();
    await tapStage();
    await pass(5990);
    expect(shownIndex()).toBe(29);
    await pass(20);

    expect(shownIndex()).toBe(30);
});

test.each([['playing', true], ['paused', false]])('check 5: switching mode at word 120 keeps that word, both ways, %s', async (name, isPlaying) => {
    const { library } = await openPlayer({ at: 120 });

    if (isPlaying) {
        await tapStage();
    }
    await press('Mode: Word');
    expect(shownIndex()).toBe(120);
    expect(screen.getAllByText('W120', { includeHiddenElements: true })).toHaveLength(1);
    expect(settingsOf(library).mode).toBe('scroll');
    await press('Mode: Scroll');
    expect(shownWord()).toBe('W120');
    await pass(150);

    expect(shownIndex()).toBe(isPlaying ? 121 : 120);
});

test('holding + keeps stepping, and the speed becomes the default', async () => {
    const { library } = await openPlayer();

    fireEvent(button('Faster'), 'pressIn');
    await pass(650);
    fireEvent(button('Faster'), 'pressOut');
    await press('Faster');
    await press('Slower');

    expect(settingsOf(library).wpm).toBe(330);
});

test('at the end Restart appears, and the text reopens as ended', async () => {
    await openPlayer({ at: 1198 });
    await tapStage();
    await pass(500);
    await press('Back');
    await press('Read');
    expect(screen.getByText('100% · The end')).toBeVisible();
    await press('Restart');

    expect(shownIndex()).toBe(0);
    expect(button('Pause')).toBeVisible();
});

test('going to the background pauses and saves, and coming back does not resume', async () => {
    AppState.addEventListener.mockClear();

    const { library } = await openPlayer();
    const become = state => act(() => AppState.addEventListener.mock.calls.forEach(([event, handler]) => event === 'change' && handler(state)));

    await tapStage();
    await pass(700);
    become('background');
    become('active');
    await pass(5000);

    expect([shownIndex(), savedIndex(library)]).toEqual([3, 3]);
});

test('the screen is kept awake while playing, and only then', async () => {
    await openPlayer();
    KeepAwake.activateKeepAwakeAsync.mockClear();
    KeepAwake.deactivateKeepAwake.mockClear();
    await tapStage();
    expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(KeepAwake.deactivateKeepAwake).not.toHaveBeenCalled();
    await tapStage();

    expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual(KeepAwake.activateKeepAwakeAsync.mock.calls);
});

test('the other device moves a paused Player, and neither moves nor speeds up one that is playing', async () => {
    const { startPeer } = await openPlayer();
    const peer = await startPeer();

    await readTo(peer.library, 'novel', 500);
    await pass(500);
    expect(shownIndex()).toBe(500);

    await tapStage();
    peer.library.updateSettings({ wpm: 1000 });
    await readTo(peer.library, 'novel', 800);
    await pass(2050);
    expect(shownIndex()).toBe(510);
    await tapStage();
    await pass(500);

    expect([shownIndex(), savedIndex(peer.library)]).toEqual([510, 510]);
    expect(screen.getByText('1000 wpm')).toBeVisible();
});

test.each([['missing', () => Promise.reject(new Error('gone'))], ['cut short', async text => text.slice(0, -50)]])(
    'a body that is %s gives a message and keeps the position',
    async (name, read) => {
        const { library } = await openPlayer({ at: 77 });

        await press('Back');
        jest.requireMock('../../includes/device/files').readAsset.mockImplementationOnce(read);
        await press('Read');

        expect(screen.getByRole('alert')).toHaveTextContent(/missing or damaged/);
        expect(savedIndex(library)).toBe(77);
    }
);

test('an unexpected error keeps the position and offers the Library', async () => {
    const report = jest.fn();

    ErrorUtils.setGlobalHandler(report);

    const { library } = await openPlayer();

    await tapStage();
    await pass(1500);
    act(() => ErrorUtils.getGlobalHandler()(new Error('surprise'), true));
    await press('Back to Library');

    expect(savedIndex(library)).toBe(7);
    expect(listed()).toHaveLength(4);
    expect(report).toHaveBeenCalledTimes(1);
});

describe('speech', () => {
    test('check 11: with no engine the toggle is disabled, the note is shown, and silent reading works', async () => {
        await openPlayer({ settings: { ttsEnabled: true } });
        await tapStage();
        await pass(450);

        expect(speechToggle()).toBeDisabled();
        expect(screen.getByText('Install a speech engine in system settings.')).toBeVisible();
        expect(shownIndex()).toBe(2);
    });

    test('speaks with a local voice for the text when the stored one has gone, and follows its boundaries', async () => {
        const { speak } = await openPlayer({ at: 3, voices: [...VOICES].reverse(), settings: { ttsVoiceId: 'gone' } });

        await press('Speech', 'switch');
        await tapStage();

        const [text, options] = speak.mock.calls[0];

        expect([text, options]).toEqual(['w3 w4 w5 w6 w7 w8 w9.', expect.objectContaining({ voice: 'en-local', language: 'en', rate: 1.5 })]);
        act(() => options.onBoundary({ charIndex: 6, charLength: 2 }));
        expect(shownWord()).toBe('w5');
        act(() => options.onError(new Error('engine died')));
        expect(screen.getByText('Speech stopped working')).toBeVisible();
        expect(button('Play')).toBeVisible();
    });

    test.each([
        ['another engine', { engine: 'org.example.tts' }, 300, 'Untested engine'],
        ['a speed over 400 wpm', {}, 410, 'Speech is at its limit'],
        ['a speed under 100 wpm', {}, 90, 'Speech is at its limit']
    ])('has a note for %s', async (name, options, wpm, note) => {
        await openPlayer({ voices: VOICES, settings: { wpm, ttsEnabled: true }, ...options });

        expect(screen.getByText(note)).toBeVisible();
    });

    test('has no note for the tested engine', async () => {
        await openPlayer({ voices: VOICES, settings: { ttsEnabled: true } });

        expect(speechToggle()).toBeChecked();
        expect(screen.queryByText('Untested engine')).toBeNull();
    });
});
