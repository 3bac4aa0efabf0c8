import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useShareSheet } from '../device/share';
import { useSetting } from './useServices';

/** Opens Import on whatever is shared. A share that comes before Speed Setup is done waits for it. */
export function useIncomingShares() {
    const root = useNavigation();
    const onboarded = useSetting('onboarded');
    const [share, setShare] = useState(null);

    useShareSheet(setShare);

    useEffect(() => {
        if (!share || !onboarded) {
            return;
        }
        // A Player left underneath would be doubled when the new text is read.
        if (root.getCurrentRoute().name !== 'Import') {
            root.dispatch(StackActions.popTo('Library'));
        }
        root.navigate('Import', { share });
    }, [share, onboarded, root]);
}
