import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { SPACE } from '../../includes/appearance/theme';

/** An inline error, or nothing when there is no text. */
export default function Warning({ text }) {
    const color = useTheme().colors.error;

    return Boolean(text) && (
        <View accessible role='alert' aria-live='assertive' style={styles.row}>
            <Icon source='alert-circle' size={24} color={color} />
            <Text variant='bodyMedium' style={[styles.text, { color }]}>{text}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm },
    text: { flex: 1, fontWeight: '700' }
});
