import { useServices } from './useServices';
import { useShownLibrary } from './useShown';

/** The settings and a way to change them, for the two Settings screens. */
export function useSettings() {
    const { updateSettings } = useServices().library;
    const settings = useShownLibrary(state => state.settings);

    return { settings, change: updateSettings, toggle: name => updateSettings({ [name]: !settings[name] }) };
}
