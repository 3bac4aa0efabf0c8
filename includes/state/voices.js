import { getLocales } from 'expo-localization';
import { createStore } from 'zustand/vanilla';

import { clock } from '../device/clock';
import { host } from '../device/host';
import { findLocalVoices } from '../device/speech';
import { chooseVoice } from '../player/chooseVoice';

/** Any other engine is labelled "Untested engine". */
const TESTED_ENGINE = 'com.google.android.tts';

const PATIENCE_MS = host.isWatch ? 15000 : 4000;

export const voiceFor = (voices, storedId, textLanguage) => (
    chooseVoice(voices, { storedId, textLanguage, deviceLanguage: getLocales()[0].languageTag })
);

/** What this device can speak with. `status` is 'starting', 'ready' or 'missing'. */
export function createVoices() {
    const store = createStore(() => ({ status: 'starting', voices: [], engineLabel: null, untested: false }));
    let timer = null;

    const stop = () => clock.clearTimeout(timer);

    async function search() {
        stop();
        // A query may never answer. One that answers late still counts.
        timer = clock.setTimeout(() => store.setState(({ voices }) => ({ status: voices.length > 0 ? 'ready' : 'missing' })), PATIENCE_MS);

        const { voices, engine, label } = await findLocalVoices().catch(() => ({ voices: [] }));

        stop();
        store.setState({
            status: voices.length > 0 ? 'ready' : 'missing',
            voices,
            engineLabel: label ?? null,
            untested: voices.length > 0 && engine !== TESTED_ENGINE
        });
    }

    return { store, search, stop };
}
