import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACE, TOUCH_TARGET } from '../../../includes/appearance/theme';
import { shortened, wordsBeside } from '../../../includes/player/layout/context';
import { LINE_HEIGHT, wraps } from '../../../includes/player/layout/fitWord';
import { SPACE_WIDTH } from '../../../includes/player/layout/ruler';
import { readsRightToLeft } from '../../../includes/player/layout/tape';
import { usePlayer } from '../../../includes/state/usePlayer';
import ReadingText from '../../player/ReadingText';

const SMALLEST = 18;
const ROW = 2;
const ACTIVATE = [{ name: 'activate' }];
const GAP_ROUND_WRAPPED_WORD = 64;

function Side({ player, index, step, width, height, size, covered, onTouchWord }) {
    const { body } = player;
    const { colors } = useTheme();
    const indexes = wordsBeside(body, index, step, { width: width / size, lines: Math.floor((height - covered) / (size * ROW)) });
    const isRightToLeft = readsRightToLeft(body, { startWord: body.sentenceStart(index), endWord: body.sentenceEnd(index) });
    const padding = at => (body.isJoined(at) ? 0 : SPACE_WIDTH * size / 2);
    const [before, after] = isRightToLeft ? ['paddingRight', 'paddingLeft'] : ['paddingLeft', 'paddingRight'];

    return (
        <View style={[styles.side, { width, height, alignContent: step > 0 ? 'flex-start' : 'flex-end' }, isRightToLeft && styles.reversed]}>
            {indexes.map(at => (
                <View
                    key={at}
                    accessible
                    role='link'
                    accessibilityActions={ACTIVATE}
                    onAccessibilityAction={() => player.seek(at)}
                    onTouchStart={() => onTouchWord(at)}
                    onPointerDown={() => onTouchWord(at)}
                    style={[styles.word, { height: size * ROW, [before]: padding(at), [after]: padding(at + 1) }]}
                >
                    <ReadingText size={size} numberOfLines={1} color={colors.dimmed}>{shortened(body.word(at))}</ReadingText>
                </View>
            ))}
        </View>
    );
}

/** While paused, the sentence above and below the word. Tapping a word in it moves there. */
export default function Sentence({ player, stage, size, onTouchWord }) {
    const [height, setHeight] = useState(0);
    const index = usePlayer(player, state => (state.status === 'idle' || state.status === 'paused' ? state.wordIndex : null));
    const canGoBack = usePlayer(player, state => state.returnTo !== null);
    const isWrapped = index !== null && wraps(player.body.word(index), stage, size);
    const gap = isWrapped ? GAP_ROUND_WRAPPED_WORD : size * LINE_HEIGHT / 2 + SPACE.sm;
    const smallSize = Math.max(SMALLEST, Math.round(size * 0.38));
    const side = { player, index, onTouchWord, width: stage.width - 2 * SPACE.xl, height: height / 2 - gap, size: smallSize };

    return (
        <View testID='player-sentence' onLayout={event => setHeight(event.nativeEvent.layout.height)} style={styles.layer}>
            {index !== null && height > 0 && [-1, 1].map(step => (
                <Side key={step} {...side} step={step} covered={step > 0 && canGoBack ? TOUCH_TARGET + SPACE.xs : 0} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'space-between', pointerEvents: 'box-none' },
    side: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'box-none' },
    reversed: { flexDirection: 'row-reverse' },
    word: { maxWidth: '100%', justifyContent: 'center', cursor: 'pointer' }
});
