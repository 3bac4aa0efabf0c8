import { Fragment, memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { LINE_HEIGHT } from '../../../includes/player/layout/fitWord';
import OpeningCue from '../OpeningCue';
import ReadingText from '../ReadingText';

// Spare em, so that a word which renders a hair wider than its cell is not wrapped.
const SPARE = 2;

/** A few words that move as one. Each chunk moves on its own, so no offset grows with the book. */
function LineChunk({ chunk, x, size, isRightToLeft, color }) {
    const { start, end, cells } = chunk;
    const motion = useAnimatedStyle(() => ({
        transform: [{ translateX: (isRightToLeft ? x.get() - end : start - x.get()) * size }]
    }), [x, start, end, size, isRightToLeft]);

    return (
        <Animated.View style={[styles.chunk, { width: (end - start + SPARE) * size, height: size * LINE_HEIGHT }, motion]}>
            {cells.map(cell => {
                const textStart = cell.start + cell.before;
                const left = (isRightToLeft ? end - textStart - cell.textWidth : textStart - start) * size;

                return (
                    <Fragment key={`${cell.index}.${cell.part}`}>
                        <ReadingText size={size} color={color} dataSet={{ word: cell.index }} style={[styles.word, { left }]}>
                            {cell.text}
                        </ReadingText>
                        {cell.opens && <OpeningCue opens={cell.opens} style={[styles.cue, { left, width: cell.textWidth * size }]} />}
                    </Fragment>
                );
            })}
        </Animated.View>
    );
}

export default memo(LineChunk);

const styles = StyleSheet.create({
    // A layer of its own spares a browser from painting the words again in every frame.
    chunk: { position: 'absolute', left: '50%', ...Platform.select({ web: { willChange: 'transform' } }) },
    word: { position: 'absolute', top: 0 },
    cue: { top: 0 }
});
