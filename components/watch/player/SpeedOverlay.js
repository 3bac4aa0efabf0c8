import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';

/** The speed and its change, above the word. */
export default function SpeedOverlay({ stage, change: { from, to } }) {
    const { colors } = useTheme();

    return (
        <View testID='speed-overlay' aria-live='polite' style={[styles.overlay, { top: stage.height * 0.07 }]}>
            <Text allowFontScaling={false} style={[styles.value, { color: colors.primary }]}>{to}</Text>
            <Text allowFontScaling={false} variant='labelMedium' style={{ color: colors.onSurfaceVariant }}>
                {t('units.speed', { wpm: `${to < from ? '−' : '+'}${Math.abs(to - from)}` })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
    value: { fontSize: 22, lineHeight: 24, fontWeight: '900' }
});
