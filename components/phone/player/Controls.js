import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../../includes/appearance/theme';
import Options from './Options';
import SeekBar from './SeekBar';
import Transport from './Transport';

/** The card of controls. Its height never changes while reading, so the word never moves. */
export default function Controls({ player, title, onSpeedSteps }) {
    const { colors } = useTheme();

    return (
        <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
            <SeekBar player={player} title={title} />
            <Transport player={player} />
            <Options player={player} onSpeedSteps={onSpeedSteps} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.card, padding: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.md }
});
