import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { SPACE, TOUCH_TARGET } from '../../includes/appearance/theme';

const TAP_SLACK = 24;

/** A row on the watch. With `checked` and no icon of its own, it shows a switch. `spoken` adds to what a screen reader says. */
export default function PillRow({ label, detail, spoken, icon, left, onPress, disabled = false, role = 'button', checked }) {
    const { colors } = useTheme();
    const pressedAt = useRef(NaN);
    const symbol = icon ?? (checked !== undefined && (checked ? 'toggle-switch' : 'toggle-switch-off-outline'));
    const [ink, quietInk] = checked ? [colors.onPrimaryContainer, colors.onPrimaryContainer] : [colors.onSurface, colors.onSurfaceVariant];

    function notePress(event) {
        pressedAt.current = event.nativeEvent.pageX;
    }

    // A browser also reports a mouse swipe that ends on the row as a click.
    function press(event) {
        const wasSwipe = event?.nativeEvent?.pageX - pressedAt.current > TAP_SLACK;

        pressedAt.current = NaN;
        if (!wasSwipe) {
            onPress();
        }
    }

    return (
        <TouchableRipple
            borderless
            role={role}
            aria-label={[label, detail, spoken].filter(Boolean).join(', ')}
            aria-checked={checked}
            disabled={disabled}
            onPressIn={notePress}
            onPress={press}
            style={[pillStyle, { backgroundColor: checked ? colors.primaryContainer : colors.surfaceVariant }]}
        >
            <View style={styles.content}>
                {left ?? (symbol && <Icon source={symbol} size={24} color={disabled ? colors.dimmed : colors.primary} />)}
                <View style={styles.texts}>
                    <Text variant='labelLarge' numberOfLines={3} style={[styles.label, { color: disabled ? quietInk : ink }]}>{label}</Text>
                    {Boolean(detail) && <Text variant='bodySmall' style={{ color: quietInk }}>{detail}</Text>}
                </View>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    pill: { minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, justifyContent: 'center' },
    content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
    texts: { flex: 1 },
    label: { fontWeight: '700', lineHeight: 17 }
});

export const pillStyle = styles.pill;
