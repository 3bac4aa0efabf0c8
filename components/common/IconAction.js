import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET } from '../../includes/appearance/theme';

/** Paper's icon button at the size of a thumb. */
export default function IconAction({ label, ...props }) {
    return <IconButton accessibilityLabel={label} style={styles.target} {...props} />;
}

const styles = StyleSheet.create({
    target: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: RADIUS.pill }
});
