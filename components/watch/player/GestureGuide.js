import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';
import { SPACE } from '../../../includes/appearance/theme';
import { useServices } from '../../../includes/state/useServices';
import { noteScreenChange } from '../../common/doubleTapGuard';
import RimButton from '../../player/RimButton';

const GESTURES = { tap: 'gesture-tap', swipe: 'arrow-left-right', crown: 'arrow-up-down', hold: 'gesture-tap-hold' };

/** Shown once, the first time the Player opens. */
export default function GestureGuide() {
    const { colors } = useTheme();
    const { library } = useServices();

    function finish() {
        noteScreenChange();
        library.updateSettings({ gesturesExplained: true });
    }

    return (
        <View style={styles.page}>
            <View style={styles.lines}>
                {Object.entries(GESTURES).map(([name, icon]) => (
                    <View key={name} style={styles.line}>
                        <Icon source={icon} size={18} color={colors.primary} />
                        <Text variant='labelMedium' maxFontSizeMultiplier={1.1} style={styles.text}>{t(`gestures.${name}`)}</Text>
                    </View>
                ))}
            </View>
            <RimButton isPrimary label={t('gestures.done')} onPress={finish} />
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    lines: { gap: SPACE.sm, marginBottom: SPACE.xl },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
    text: { letterSpacing: 0 }
});
