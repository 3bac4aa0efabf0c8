import { AppState, Platform } from 'react-native';

import { hardware } from './hardware';

// android.view.Display: off, then the three low-power states of a watch in ambient mode.
const UNREADABLE_DISPLAY_STATES = [1, 3, 4, 6];
// android.media.AudioManager: every other mode is a call that is ringing, screened or under way.
const NORMAL_AUDIO_MODE = 0;

/** Calls `handler()` when the reader can no longer be following. One interruption may call it several times. */
export function onInterruption(handler) {
    const subscriptions = [
        AppState.addEventListener('change', state => state !== 'active' && handler()),
        // The notification shade takes the focus and leaves the app active. Only Android has this event.
        Platform.OS === 'android' ? AppState.addEventListener('blur', () => handler()) : null,
        // From Wear OS 6, an app stays active in ambient mode.
        hardware?.addListener('onDisplayState', ({ state }) => UNREADABLE_DISPLAY_STATES.includes(state) && handler()),
        hardware?.addListener('onAudioMode', ({ mode }) => mode !== NORMAL_AUDIO_MODE && handler())
    ];

    return () => subscriptions.forEach(subscription => subscription?.remove());
}
