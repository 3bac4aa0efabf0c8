import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';

import { reviveSpeech, speech } from '../../includes/device/speech';
import { describeSpeechEngine, describeVoices } from '../../includes/device/speechEngine';
import { createVoices } from '../../includes/state/voices';
import { STAND_IN_VOICES } from '../support/speechStandIn';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => {}) }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}), getAvailableVoicesAsync: jest.fn() }));
jest.mock('../../includes/device/speechEngine');

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
    jest.useFakeTimers();
    speech.stop();
    jest.clearAllMocks();
    describeSpeechEngine.mockResolvedValue({ installed: true, engine: 'com.google.android.tts', label: 'Google' });
    describeVoices.mockResolvedValue([
        { identifier: 'robin', network: true },
        { identifier: 'ash', network: false, isDefault: true },
        { identifier: 'lucia', network: false, needsDownload: true }
    ]);
    Speech.getAvailableVoicesAsync.mockResolvedValue(STAND_IN_VOICES);
});

async function search() {
    const voices = createVoices();

    voices.search();
    await settle();

    return voices.store.getState;
}

test('only voices known to work on the device are offered', async () => {
    const voices = [{ ...STAND_IN_VOICES[1], isDefault: true }];

    expect((await search())()).toEqual({ status: 'ready', voices, engineLabel: 'Google', untested: false });
});

test('a release build on Android reloads when it mounts again after its engine was started', async () => {
    const development = jest.replaceProperty(global, '__DEV__', false);

    await search();
    await reviveSpeech();
    development.restore();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('with no engine installed that is known at once, and no engine is asked', async () => {
    describeSpeechEngine.mockResolvedValue({ installed: false, engine: null, label: null });

    expect((await search())().status).toBe('missing');
    expect(Speech.getAvailableVoicesAsync).not.toHaveBeenCalled();
});

test('a voice query that does not answer counts as no engine, until it does', async () => {
    Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(resolve => setTimeout(resolve, 60000, STAND_IN_VOICES)));

    const state = await search();

    expect(state().status).toBe('starting');
    await settle(15000);
    expect(state().status).toBe('missing');
    await settle(45000);
    expect(state().status).toBe('ready');
});

test('an utterance that is stopped or replaced straight away never reaches the engine', async () => {
    const options = { voice: STAND_IN_VOICES[0], rate: 1 };

    speech.speak('One.', options);
    speech.stop();
    speech.speak('Two.', options);
    speech.speak('Three.', options);
    await settle();

    expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Three.']);
});

test('an utterance that starts after it was stopped is silenced', async () => {
    const onStart = jest.fn();

    speech.speak('One.', { voice: STAND_IN_VOICES[0], rate: 1, onStart });
    await settle();
    speech.stop();
    Speech.speak.mock.calls[0][1].onStart();

    expect(Speech.stop).toHaveBeenCalledTimes(2);
    expect(onStart).not.toHaveBeenCalled();
});
