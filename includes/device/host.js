import { Platform } from 'react-native';

import { hardware } from './hardware';

const isWatch = Platform.constants?.uiMode === 'watch';

/** What the app is running on. `launch` and `showsBothDevices` belong to the web preview. */
export const host = {
    name: isWatch ? 'watch' : 'phone',
    isWatch,
    // A round layout also fits a square screen, so it is the safe guess.
    isRound: isWatch && (hardware?.isScreenRound() ?? true),
    showsBothDevices: false,
    launch: null
};
