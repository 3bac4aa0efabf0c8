import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { widthAt } from '../../../includes/player/layout/fitWord';

export const CAPTION_HEIGHT = 15;

/** A small centred line whose top is `top` dp from the centre, no wider than the glass is there. */
export default function Caption({ stage, top, lines = 1, tone = 'onSurfaceVariant', ...props }) {
    const { colors } = useTheme();
    const width = widthAt(stage, Math.max(Math.abs(top), Math.abs(top + lines * CAPTION_HEIGHT)));

    // Android's Text ignores `pointerEvents`, so the view round it is what lets gestures through.
    return (
        <View style={[styles.place, { width, top: stage.height / 2 + top }]}>
            <Text variant='labelMedium' numberOfLines={lines} allowFontScaling={false} style={[styles.text, { color: colors[tone] }]} {...props} />
        </View>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', pointerEvents: 'none' },
    text: { textAlign: 'center', lineHeight: CAPTION_HEIGHT, letterSpacing: 0, userSelect: 'none' }
});
