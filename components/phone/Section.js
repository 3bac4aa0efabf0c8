import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../includes/appearance/theme';

/** A card with a hairline outline. */
export default function Section({ title, children }) {
    const { colors } = useTheme();

    return (
        <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            {Boolean(title) && <Text variant='titleMedium' role='heading'>{title}</Text>}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.sm }
});
