import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACE } from '../../includes/appearance/theme';
import { useDevice } from '../../includes/appearance/useDevice';
import PillButton from './PillButton';

/** A whole screen that says one thing and offers one way on. */
export default function Message({ text, action, onPress }) {
    const { isWatch } = useDevice();

    return (
        <ScrollView contentContainerStyle={[styles.page, { gap: isWatch ? SPACE.sm : SPACE.xl }]}>
            <Text variant={isWatch ? 'bodyMedium' : 'titleMedium'} role='alert' style={styles.text}>{text}</Text>
            <PillButton compact={isWatch} style={styles.button} onPress={onPress}>{action}</PillButton>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
    text: { textAlign: 'center' },
    button: { minWidth: 96 }
});
