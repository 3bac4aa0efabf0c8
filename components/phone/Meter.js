import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../includes/appearance/theme';

/** A progress bar that, unlike Paper's, does not animate. */
export default function Meter({ fraction, label }) {
    const { colors } = useTheme();

    return (
        <View
            accessible
            role='progressbar'
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(fraction * 100)}
            style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
        >
            <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors.primary }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: SPACE.sm, borderRadius: RADIUS.pill, overflow: 'hidden' },
    fill: { height: '100%' }
});
