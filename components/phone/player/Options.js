import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../includes/appearance/theme';
import { useModeControl, useSpeechControl } from '../../../includes/state/usePlayer';
import { useSetting } from '../../../includes/state/useServices';
import SpeedButton from '../../player/SpeedButton';

function Toggle({ icon, text, isLit, ...props }) {
    const { colors } = useTheme();
    const color = props.disabled ? colors.onSurfaceDisabled : colors[isLit ? 'onPrimaryContainer' : 'onSurfaceVariant'];

    return (
        <TouchableRipple borderless style={[styles.toggle, isLit && { backgroundColor: colors.primaryContainer }]} {...props}>
            <>
                <Icon source={icon} size={22} color={color} />
                <Text variant='labelMedium' maxFontSizeMultiplier={1.3} style={{ color }}>{text}</Text>
            </>
        </TouchableRipple>
    );
}

/** Mode, speed and speech. */
export default function Options({ player, onSpeedSteps }) {
    const { colors } = useTheme();
    const wpm = useSetting('wpm');
    const { mode, toggleMode } = useModeControl();
    const speech = useSpeechControl(player);

    return (
        <View>
            <View style={styles.row}>
                <Toggle
                    role='button'
                    aria-label={`${t('player.mode')}: ${t(`player.modes.${mode}`)}`}
                    icon={mode === 'drip' ? 'format-letter-case' : 'arrow-left-right'}
                    text={t(`player.modes.${mode}`)}
                    onPress={toggleMode}
                />
                <View style={[styles.speed, { backgroundColor: colors.surfaceVariant }]}>
                    <SpeedButton step={-1} onStep={onSpeedSteps} />
                    <Text variant='titleMedium' numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.wpm}>{t('units.speed', { wpm })}</Text>
                    <SpeedButton step={1} onStep={onSpeedSteps} />
                </View>
                <Toggle
                    role='switch'
                    aria-label={t('speech.name')}
                    aria-checked={speech.isOn}
                    icon={speech.isOn ? 'volume-high' : 'volume-off'}
                    text={t('speech.name')}
                    isLit={speech.isOn}
                    disabled={speech.isDisabled}
                    onPress={speech.toggle}
                />
            </View>
            <Text variant='bodySmall' aria-live='polite' style={[styles.note, { color: colors.onSurfaceVariant }]}>{speech.note ?? ' '}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', marginTop: SPACE.xs, marginHorizontal: -SPACE.md },
    toggle: { minWidth: 56, height: 52, borderRadius: SPACE.lg, alignItems: 'center', justifyContent: 'center' },
    speed: { flexDirection: 'row', alignItems: 'center', height: TOUCH_TARGET, borderRadius: RADIUS.pill },
    wpm: { minWidth: 80, textAlign: 'center', fontVariant: ['tabular-nums'], userSelect: 'none' },
    note: { marginTop: SPACE.sm, marginBottom: -SPACE.sm, marginHorizontal: -SPACE.sm, textAlign: 'center' }
});
