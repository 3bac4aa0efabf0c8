import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { shortened, wordsBeside } from '../../../includes/player/layout/context';
import { LINE_HEIGHT, widthAt, wraps } from '../../../includes/player/layout/fitWord';
import { usePlayer } from '../../../includes/state/usePlayer';
import ReadingText from '../../player/ReadingText';

const SIZE = 13;

export const SENTENCE_LINE_HEIGHT = SIZE * LINE_HEIGHT;

/** A line of the sentence above the word and one below, each `gap` dp from the centre. A wrapped word takes their room. */
export default function SentenceLines({ player, stage, size, gap }) {
    const { body } = player;
    const { colors } = useTheme();
    const index = usePlayer(player, state => state.wordIndex);
    const hasRoom = usePlayer(player, state => state.mode === 'scroll') || !wraps(body.word(index), stage, size);
    const width = widthAt(stage, gap + SENTENCE_LINE_HEIGHT);

    function line(step) {
        const text = wordsBeside(body, index, step, { width: width / SIZE, lines: 1 })
            .reduce((joined, at) => joined + (joined && !body.isJoined(at) ? ' ' : '') + shortened(body.word(at)), '');

        return <ReadingText size={SIZE} color={colors.dimmed} numberOfLines={1} style={[styles.line, { width }]}>{text}</ReadingText>;
    }

    return hasRoom && <View testID='player-sentence' style={[styles.lines, { gap: 2 * gap }]}>{line(-1)}{line(1)}</View>;
}

const styles = StyleSheet.create({
    lines: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    line: { height: SENTENCE_LINE_HEIGHT, textAlign: 'center' }
});
