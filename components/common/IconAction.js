import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET } from '../../includes/appearance/theme';

/** Paper's icon button at the size of a thumb. */
export default function IconAction({ label, diameter = TOUCH_TARGET, ...props }) {
    return <IconButton accessibilityLabel={label} style={[styles.target, { width: diameter, height: diameter }]} {...props} />;
}

const styles = StyleSheet.create({
    target: { margin: 0, borderRadius: RADIUS.pill }
});
