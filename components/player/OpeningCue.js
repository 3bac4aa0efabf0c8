import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../includes/appearance/theme';

export const CUE_HEIGHT = 3;

/** A quiet mark over the first word: one dash for a paragraph, three for a chapter. */
export default function OpeningCue({ opens, style }) {
    const dash = <View style={[styles.dash, { backgroundColor: useTheme().colors.primary }]} />;

    return (
        <View testID={`cue-${opens}`} style={[styles.cue, style]}>
            {dash}
            {opens === 'chapter' && dash}
            {opens === 'chapter' && dash}
        </View>
    );
}

const styles = StyleSheet.create({
    cue: { position: 'absolute', flexDirection: 'row', justifyContent: 'center', gap: 4, opacity: 0.7 },
    dash: { width: 10, height: CUE_HEIGHT, borderRadius: RADIUS.pill }
});
