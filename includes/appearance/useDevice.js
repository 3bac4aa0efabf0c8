import { useWindowDimensions } from 'react-native';

import { host } from '../device/host';

const TABLET_SIDE = 600;

/** The device class and its usable size in dp. A watch is always square, even in a wide browser window. */
export function useDevice() {
    const { width, height, fontScale } = useWindowDimensions();
    const side = Math.min(width, height);
    const { isWatch, isRound } = host;

    return {
        isWatch,
        isRound,
        isTablet: !isWatch && side >= TABLET_SIDE,
        isLandscape: !isWatch && width > height,
        width: isWatch ? side : width,
        height: isWatch ? side : height,
        systemFontScale: fontScale
    };
}
