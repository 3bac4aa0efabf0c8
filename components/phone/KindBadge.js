import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { RADIUS, SPACE } from '../../includes/appearance/theme';

export default function KindBadge({ kind }) {
    const { colors } = useTheme();

    return (
        <Text variant='labelMedium' style={[styles.badge, { color: colors.onSurfaceVariant, borderColor: colors.outline }]}>
            {t(`library.kinds.${kind}`)}
        </Text>
    );
}

const styles = StyleSheet.create({
    badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderWidth: 1, borderRadius: RADIUS.pill }
});
