import { useCallback, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { openingAt, timesInARow } from '../../includes/player/layout/cues';
import { fitWord, LINE_HEIGHT } from '../../includes/player/layout/fitWord';
import { usePlayer } from '../../includes/state/usePlayer';
import OpeningCue, { CUE_HEIGHT } from './OpeningCue';
import ReadingText from './ReadingText';
import { useMeasured } from './useMeasured';

// A cue outlasts its word, or at speed it would only flicker.
const CUE_WORDS = 3;
const COUNTER_SIZE = 12;

/** Word mode: the current word, centred on a fixed baseline. This is all that renders when the word changes. */
export default function WordView({ player, stage, size, testID = 'player-word', showsCues = true }) {
    const { body } = player;
    const { colors } = useTheme();
    const index = usePlayer(player, state => state.wordIndex);
    const part = usePlayer(player, state => state.part);
    const isPlaying = usePlayer(player, state => state.status === 'playing');
    const [{ text, fontSize, parts, top, wrapWidth }, probes] = useMeasured(useCallback(
        widthOf => fitWord(body.word(index), part, { stage, baseSize: size, widthOf }),
        [body, index, part, stage, size]
    ));
    const dataSet = useMemo(() => ({ index }), [index]);
    const times = timesInARow(body, index);
    const opens = showsCues && isPlaying && !wrapWidth && openingAt(body, index, CUE_WORDS);
    const counter = (parts > 1 && `${part + 1}/${parts}`) || (isPlaying && times > 1 && `×${times}`);

    useLayoutEffect(() => player.showsInParts(index, parts), [player, index, parts]);

    return (
        <View aria-hidden={isPlaying} style={styles.centre}>
            <View style={wrapWidth ? styles.wrapped : [styles.line, { marginTop: top }]}>
                <ReadingText
                    testID={testID}
                    dataSet={dataSet}
                    size={fontSize}
                    color={times % 2 === 0 ? colors.primary : colors.onSurface}
                    style={[styles.word, wrapWidth && { maxWidth: wrapWidth }]}
                >
                    {text}
                </ReadingText>
                {counter && <ReadingText size={COUNTER_SIZE} color={colors.primary} style={styles.counter}>{counter}</ReadingText>}
            </View>
            {opens && <OpeningCue opens={opens} style={[styles.cue, { marginTop: -size * LINE_HEIGHT / 2 - CUE_HEIGHT }]} />}
            {probes}
        </View>
    );
}

const styles = StyleSheet.create({
    centre: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
    // Wider than the stage, so that the platform never breaks or cuts a word that was fitted.
    line: { position: 'absolute', top: '50%', left: '-50%', right: '-50%', alignItems: 'center' },
    wrapped: { alignItems: 'center' },
    word: { textAlign: 'center' },
    counter: { position: 'absolute', top: '100%' },
    cue: { top: '50%', left: 0, right: 0 }
});
