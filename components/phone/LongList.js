import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, useEffect } from 'react';
import { Platform } from 'react-native';

import { useListRef } from '../common/useListRef';

const NO_ANCHORING = { disabled: true };

/** A FlashList that keeps its place while another screen covers it, and goes to its top when `subject` changes. */
export default function LongList({ subject, ...props }) {
    const list = useListRef();
    // In a browser a covered row measures nothing, so the list would lose its place and draw every row to fill the view.
    const isAsleep = !useIsFocused() && Platform.OS === 'web';

    useEffect(() => {
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [list, subject]);

    return (
        <Activity mode={isAsleep ? 'hidden' : 'visible'}>
            <FlashList ref={list} maintainVisibleContentPosition={NO_ANCHORING} keyboardShouldPersistTaps='handled' {...props} />
        </Activity>
    );
}
