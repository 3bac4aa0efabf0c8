import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { RADIUS } from '../../../includes/appearance/theme';
import { LINE_HEIGHT } from '../../../includes/player/layout/fitWord';
import { averageWidth, readsRightToLeft, stretchAt } from '../../../includes/player/layout/tape';
import { usePlayer } from '../../../includes/state/usePlayer';
import { useMeasured } from '../useMeasured';
import LineTape from './LineTape';

// In em, so that the marker grows with the text.
const TICK = 0.2;
const TICK_WIDTH = 0.08;
const FADE = 0.16;

function Marker({ player, size, height, isCramped }) {
    const index = usePlayer(player, state => state.wordIndex);
    // Large text on a watch leaves no room for both the ticks and the paused sentence.
    const isDrawn = usePlayer(player, state => state.status === 'playing') || !isCramped;
    const { primary } = useTheme().colors;
    const tick = isDrawn && <View style={[styles.tick, { height: size * TICK, backgroundColor: primary }]} />;

    return <View testID='player-word' dataSet={{ index }} style={[styles.marker, { width: size * TICK_WIDTH, height }]}>{tick}{tick}</View>;
}

function EdgeFades({ width, height }) {
    const { background } = useTheme().colors;

    return (
        <Svg width={width} height={height} style={styles.fades}>
            <Defs>
                <LinearGradient id='edges' x1='0' y1='0' x2='1' y2='0'>
                    {[[0, 1], [FADE, 0], [1 - FADE, 0], [1, 1]].map(([offset, opacity]) => (
                        <Stop key={offset} offset={offset} stopColor={background} stopOpacity={opacity} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect width={width} height={height} fill='url(#edges)' />
        </Svg>
    );
}

/** Scroll mode: one continuous line that moves past a fixed marker. */
export default function LineView({ player, stage, size }) {
    const { body } = player;
    const { width } = stage;
    const stretch = usePlayer(player, useShallow(state => stretchAt(body, state.wordIndex)));
    const cut = usePlayer(player, state => state.cut);
    const isRightToLeft = useMemo(() => readsRightToLeft(body, stretch), [body, stretch]);
    const [wordWidth, probes] = useMeasured(useCallback(widthOf => averageWidth(body, stretch, widthOf), [body, stretch]));
    const height = size * (LINE_HEIGHT + TICK);

    return (
        <View aria-hidden style={styles.centre}>
            <View style={[styles.band, { width, height }]}>
                <LineTape key={`${cut}.${isRightToLeft}`} {...{ player, cut, width, size, wordWidth, isRightToLeft }} />
                <EdgeFades width={width} height={height} />
                <Marker player={player} size={size} height={height} isCramped={height > stage.height / 4} />
            </View>
            {probes}
        </View>
    );
}

const styles = StyleSheet.create({
    centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    band: { justifyContent: 'center', overflow: 'hidden' },
    fades: { position: 'absolute' },
    marker: { position: 'absolute', alignSelf: 'center', justifyContent: 'space-between' },
    tick: { borderRadius: RADIUS.pill }
});
