import { useMemo } from 'react';

import { useDevice } from '../../includes/appearance/useDevice';
import { baseFontSize, usualWidest } from '../../includes/player/layout/fitWord';
import { usePlayer } from '../../includes/state/usePlayer';
import { useSetting } from '../../includes/state/useServices';

const SMALLEST_WATCH = 192;
const SIZES = { watch: { drip: 28, scroll: 24 }, phone: { drip: 52, scroll: 36 }, tablet: { drip: 84, scroll: 52 } };

/** The font size of the text being read, in dp. */
export function useTextSize(player, stage) {
    const { isWatch, isTablet, width, systemFontScale } = useDevice();
    const mode = usePlayer(player, state => state.mode);
    const widest = useMemo(() => usualWidest(player.body, player.store.getState().wordIndex), [player]);
    const usual = isWatch ? SIZES.watch[mode] * width / SMALLEST_WATCH : SIZES[isTablet ? 'tablet' : 'phone'][mode];
    const fontScale = useSetting('fontScale');

    // No word has to fit a scrolling line whole.
    return baseFontSize(stage, usual * fontScale * systemFontScale, mode === 'drip' ? widest : 0);
}
