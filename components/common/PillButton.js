import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET } from '../../includes/appearance/theme';

/** Paper's button at the size of a thumb. */
export default function PillButton({ style, ...props }) {
    return <Button mode='contained' maxFontSizeMultiplier={1.4} style={[styles.pill, style]} contentStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
    pill: { borderRadius: RADIUS.pill },
    content: { minHeight: TOUCH_TARGET }
});
