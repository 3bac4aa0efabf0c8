import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACE, TOUCH_TARGET } from '../../includes/appearance/theme';

/** A row of a watch list that only says something. */
export default function NoteRow({ text, detail, role }) {
    return (
        <View accessible role={role} style={styles.row}>
            <Text variant='labelLarge' style={styles.text}>{text}</Text>
            {Boolean(detail) && <Text variant='bodySmall' style={styles.text}>{detail}</Text>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.xs },
    text: { textAlign: 'center' }
});
