import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

// Screens stay mounted under the Player. Through these hooks they cost it nothing, and catch up when shown again.
function useShown(store, selector) {
    const navigation = useNavigation();
    const subscribe = useCallback(notify => {
        const stops = [store.subscribe(() => navigation.isFocused() && notify()), navigation.addListener('focus', notify)];

        return () => stops.forEach(stop => stop());
    }, [store, navigation]);

    return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export const useShownLibrary = selector => useShown(useServices().library.store, selector);
export const useShownSync = selector => useShown(useServices().sync.store, selector);
