import { AppState } from 'react-native';

/** Calls `handler(isHidden)` as the app goes to the background or comes back. */
export function onVisibility(handler) {
    const subscription = AppState.addEventListener('change', state => handler(state === 'background'));

    return () => subscription?.remove();
}
