import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../includes/appearance/theme';

/** A pill at the top or bottom `edge` of a watch screen. It is drawn small to clear the rim, inside a full-size target. */
export default function RimButton({ label, isPrimary, edge = 'bottom', onPress }) {
    const { colors } = useTheme();
    const [backgroundColor, color] = isPrimary ? [colors.primary, colors.onPrimary] : [colors.surfaceVariant, colors.onSurface];

    return (
        <Pressable
            role='button'
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [styles.target, { [edge]: SPACE.xs }, pressed && styles.pressed]}
        >
            <View style={[styles.pill, { backgroundColor }]}>
                <Text variant='labelLarge' maxFontSizeMultiplier={1.1} style={[styles.label, { color }]}>{label}</Text>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    // On Android a touch falls through a view with no background, and a radius gives it one.
    target: { borderRadius: 1, position: 'absolute', alignSelf: 'center', height: TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.7 },
    pill: { minWidth: 72, height: 32, paddingHorizontal: SPACE.md, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
    label: { fontWeight: '800' }
});
