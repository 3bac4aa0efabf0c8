import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { widthAt } from '../../../includes/player/layout/fitWord';

export const CAPTION_HEIGHT = 15;

/** A small centred line whose top is `top` dp from the centre, no wider than the glass is there. */
export default function Caption({ stage, top, lines = 1, tone = 'onSurfaceVariant', ...props }) {
    const { colors } = useTheme();
    const width = widthAt(stage, Math.max(Math.abs(top), Math.abs(top + lines * CAPTION_HEIGHT)));

    return (
        <Text
            variant='labelMedium'
            numberOfLines={lines}
            maxFontSizeMultiplier={1.1}
            style={[styles.caption, { width, top: stage.height / 2 + top, color: colors[tone] }]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    caption: { position: 'absolute', textAlign: 'center', lineHeight: CAPTION_HEIGHT, letterSpacing: 0, userSelect: 'none', pointerEvents: 'none' }
});
