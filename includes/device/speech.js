import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { describeSpeechEngine, describeVoices } from './speechEngine';

let hasStartedEngine = false;

/**
 * Call as the app mounts. On Android, expo-speech shuts its engine down with the activity and never rebuilds it,
 * while JavaScript lives on into the next activity. Only a reload gives that one a working engine.
 */
export async function reviveSpeech() {
    if (hasStartedEngine && Platform.OS === 'android' && !__DEV__) {
        await reloadAppAsync('The speech engine went with the last activity.').catch(() => {});
    }
}

/** The engine's name and the voices known to work without a network. May never settle. */
export async function findLocalVoices() {
    const description = await describeSpeechEngine();

    if (description?.installed === false) {
        return { voices: [] };
    }

    hasStartedEngine = true;

    const [voices, flags] = await Promise.all([Speech.getAvailableVoicesAsync(), describeVoices()]);
    const local = new Set(flags?.filter(flag => !flag.network && !flag.needsDownload).map(flag => flag.identifier));
    const defaultId = flags?.find(flag => flag.isDefault)?.identifier;
    // Browsers flag each voice, Android does through our module, and Apple's voices all run on the device.
    const isLocal = voice => voice.localService ?? (Platform.OS === 'ios' || local.has(voice.identifier));

    return {
        voices: voices.filter(isLocal).map(voice => (voice.identifier === defaultId ? { ...voice, isDefault: true } : voice)),
        engine: description?.engine,
        label: description?.label
    };
}

let wanted = null;
let sounding = false;

const silence = () => Speech.stop().catch(() => {});

/** One utterance at a time: `speak` replaces what was being said. */
export const speech = {
    async speak(text, { voice, rate, onStart, onBoundary, onDone, onError }) {
        const utterance = {};

        wanted = utterance;
        // On the web an utterance reaches the engine a few ticks late, where an immediate stop would miss it.
        await (sounding ? silence() : null);
        if (wanted !== utterance) {
            return;
        }

        const ending = callback => () => {
            if (wanted === utterance) {
                sounding = false;
            }
            callback();
        };

        sounding = true;
        Speech.speak(text, {
            rate,
            // iOS does not say which voice is its default, and its list includes novelty ones.
            voice: Platform.OS === 'ios' && voice.isAutomatic ? undefined : voice.identifier,
            // Android's module takes only a bare language code.
            language: Platform.OS === 'android' ? voice.language.split('-')[0] : voice.language,
            onStart: () => (wanted ? onStart() : silence()),
            onBoundary: event => event.name !== 'sentence' && onBoundary(event.charIndex),
            onDone: ending(onDone),
            onStopped: ending(onError),
            onError: ending(onError)
        });
    },

    stop() {
        wanted = null;
        if (sounding) {
            sounding = false;
            silence();
        }
    }
};
