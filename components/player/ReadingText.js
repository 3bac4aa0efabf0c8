import { Platform, StyleSheet, Text } from 'react-native';

import { READING_FONT } from '../../includes/appearance/theme';
import { LINE_HEIGHT } from '../../includes/player/layout/fitWord';

/** Text in the reading font at exactly `size`, which already allows for the system's font scale. */
export default function ReadingText({ size, color, style, ...props }) {
    return (
        <Text
            allowFontScaling={false}
            android_hyphenationFrequency='none'
            textBreakStrategy='simple'
            style={[styles.text, { color, fontSize: size, lineHeight: size * LINE_HEIGHT }, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    text: {
        fontFamily: READING_FONT,
        includeFontPadding: false,
        userSelect: 'none',
        // Without this a browser may round each advance to a whole pixel, and the width table would not hold.
        ...Platform.select({ web: { textRendering: 'geometricPrecision' } })
    }
});
