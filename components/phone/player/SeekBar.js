import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { chapterLabel, formatPercent } from '../../../includes/appearance/format';
import { t } from '../../../includes/appearance/strings';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../includes/appearance/theme';
import { createSeekDrag } from '../../../includes/player/seekDrag';
import { useChapter, useProgress } from '../../../includes/state/usePlayer';
import Adjustable from '../../player/Adjustable';

const THUMB = 16;

/** The chapter, the progress bar and the time left. While a finger is on the bar, they show what is under it. */
export default function SeekBar({ player, title }) {
    const { body } = player;
    const { colors } = useTheme();
    const [width, setWidth] = useState(0);
    const [preview, setPreview] = useState(null);
    const tracker = useMemo(() => createSeekDrag({ player, width, inset: THUMB / 2, onPreview: setPreview }), [player, width]);
    const progress = useProgress(player);
    const current = useChapter(player);
    const isSeeking = preview !== null;
    const fraction = isSeeking ? preview.index / body.wordCount : progress.fraction;
    const stepByPercent = step => player.seek(player.store.getState().wordIndex + step * Math.ceil(body.wordCount / 100));

    return (
        <View>
            <Text variant='titleMedium' numberOfLines={1} style={styles.chapter}>
                {chapterLabel(isSeeking ? body.chapterAt(preview.index) : current, body, { title })}
            </Text>
            <Text variant='bodyMedium' numberOfLines={1} style={[styles.detail, { color: colors[isSeeking ? 'primary' : 'onSurfaceVariant'] }]}>
                {isSeeking ? preview.words || ' ' : `${progress.percent} · ${progress.timeLeft}`}
            </Text>
            <Adjustable
                testID='seek-bar'
                tracker={tracker}
                label={t('player.position')}
                value={{ min: 0, max: 100, now: Math.floor(fraction * 100), text: formatPercent(fraction) }}
                onStep={stepByPercent}
                onLayout={event => setWidth(event.nativeEvent.layout.width)}
                style={styles.target}
            >
                <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
                    <View style={[styles.filled, { width: `${fraction * 100}%`, backgroundColor: colors.primary }]} />
                    <View style={[styles.thumb, { left: `${fraction * 100}%`, backgroundColor: colors.primary }, isSeeking && styles.held]} />
                </View>
            </Adjustable>
        </View>
    );
}

const styles = StyleSheet.create({
    chapter: { textAlign: 'center' },
    detail: { textAlign: 'center', fontVariant: ['tabular-nums'] },
    target: { height: TOUCH_TARGET, marginBottom: -SPACE.sm, paddingHorizontal: THUMB / 2, justifyContent: 'center' },
    track: { height: 6, borderRadius: RADIUS.pill, justifyContent: 'center', pointerEvents: 'none' },
    filled: { height: '100%', borderRadius: RADIUS.pill },
    thumb: { position: 'absolute', width: THUMB, height: THUMB, marginLeft: -THUMB / 2, borderRadius: RADIUS.pill },
    held: { transform: [{ scale: 1.5 }] }
});
