import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { describeSpeechEngine, listNetworkVoices } from './speechEngine';

/** The engine's name and the voices known to work without a network. May never settle. */
export async function findLocalVoices() {
    const description = await describeSpeechEngine();

    if (description?.installed === false) {
        return { voices: [] };
    }

    const [voices, flags] = await Promise.all([Speech.getAvailableVoicesAsync(), listNetworkVoices()]);
    const local = new Set(flags?.filter(flag => !flag.network).map(flag => flag.identifier));
    // Browsers flag each voice, Android does through our module, and Apple's voices all run on the device.
    const isLocal = voice => voice.localService ?? (Platform.OS === 'ios' || local.has(voice.identifier));

    return { voices: voices.filter(isLocal), engine: description?.engine, label: description?.label };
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
            voice: voice.identifier,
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
