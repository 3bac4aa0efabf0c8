import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';

/**
 * A ref for a virtualised list. On the web, a list that is covered just after scrolling is told that it is at the top,
 * and would come back blank, so it is told again where it is when its screen returns.
 */
export function useListRef() {
    const list = useRef(null);

    useFocusEffect(useCallback(() => {
        if (Platform.OS === 'web') {
            list.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'));
        }
    }, []));

    return list;
}
