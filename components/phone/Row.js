import { StyleSheet, View } from 'react-native';
import { Icon, Switch, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../includes/appearance/theme';
import QuietText from './QuietText';

/** A tonal row. It only informs unless it has `onPress`. */
export default function Row({ title, detail, right, onPress, isSelected = false, style, ...props }) {
    const { colors } = useTheme();
    const look = [styles.row, { backgroundColor: isSelected ? colors.primaryContainer : colors.surfaceVariant }, style];
    const content = (
        <View style={styles.content}>
            <View style={styles.texts}>
                <Text variant='bodyLarge' numberOfLines={3} style={styles.title}>{title}</Text>
                {Boolean(detail) && <QuietText numberOfLines={3}>{detail}</QuietText>}
            </View>
            {right}
        </View>
    );
    const label = [title, detail].filter(Boolean).join(', ');

    return onPress
        ? <TouchableRipple borderless role='button' aria-label={label} onPress={onPress} style={look} {...props}>{content}</TouchableRipple>
        : <View style={look} {...props}>{content}</View>;
}

export function RowIcon({ source }) {
    return <Icon source={source} size={24} color={useTheme().colors.onSurfaceVariant} />;
}

export const LinkRow = props => <Row right={<RowIcon source='chevron-right' />} {...props} />;

/** The whole row is the switch, so the drawn one takes no touch or focus. */
export function SwitchRow({ isOn, disabled, ...props }) {
    const drawn = <View inert aria-hidden style={[styles.drawn, disabled && styles.faded]}><Switch value={isOn} /></View>;

    return <Row role='switch' aria-checked={isOn} disabled={disabled} right={drawn} {...props} />;
}

const styles = StyleSheet.create({
    row: { minHeight: 56, borderRadius: RADIUS.row, justifyContent: 'center' },
    content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
    texts: { flex: 1 },
    title: { fontWeight: '700' },
    drawn: { pointerEvents: 'none' },
    faded: { opacity: 0.38 }
});
