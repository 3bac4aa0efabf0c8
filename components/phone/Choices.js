import { ScrollView, StyleSheet } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../includes/appearance/theme';

/** One chip for each entry under `labels` in the strings. Paper's own chip is too short for a thumb and has no state on the web. */
export default function Choices({ labels, value, onChange }) {
    const { colors } = useTheme();
    const chosen = { backgroundColor: colors.primary, borderColor: colors.primary };

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps='handled'
            style={styles.strip}
            contentContainerStyle={styles.chips}
        >
            {Object.entries(t(labels)).map(([choice, label]) => (
                <TouchableRipple
                    key={choice}
                    borderless
                    role='button'
                    aria-label={label}
                    aria-selected={choice === value}
                    onPress={() => onChange(choice)}
                    style={[styles.chip, choice === value ? chosen : { borderColor: colors.outline }]}
                >
                    <Text variant='labelLarge' style={{ color: choice === value ? colors.onPrimary : colors.onSurface }}>{label}</Text>
                </TouchableRipple>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    chips: { flexGrow: 1, gap: SPACE.xs },
    chip: {
        flexGrow: 1,
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 6,
        borderWidth: 1,
        borderRadius: RADIUS.pill
    }
});
