import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../includes/appearance/theme';

/** An inline error, or nothing when there is no text. */
export default function Warning({ text }) {
    const { errorContainer, onErrorContainer } = useTheme().colors;

    return Boolean(text) && (
        <View accessible role='alert' aria-live='assertive' style={[styles.row, { backgroundColor: errorContainer }]}>
            <Icon source='alert-circle-outline' size={24} color={onErrorContainer} />
            <Text variant='bodyMedium' style={[styles.text, { color: onErrorContainer }]}>{text}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.row },
    text: { flex: 1 }
});
