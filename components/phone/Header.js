import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { SPACE, TOUCH_TARGET } from '../../includes/appearance/theme';
import IconAction from '../common/IconAction';

/** Flat and centred. The first screen has no way back. */
export default function Header({ title, isFirst = false, action }) {
    const navigation = useNavigation();

    return (
        <View style={styles.header}>
            <View style={styles.corner}>
                {!isFirst && <IconAction icon='arrow-left' label={t('actions.back')} onPress={() => navigation.goBack()} />}
            </View>
            <Text variant='titleLarge' role='heading' numberOfLines={1} style={styles.title}>{title}</Text>
            <View style={styles.corner}>{action}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: SPACE.sm },
    corner: { width: TOUCH_TARGET },
    title: { flex: 1, textAlign: 'center' }
});
