import { startTransition, useCallback, useRef, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { createTape } from '../../../includes/player/layout/tape';
import { usePlayer } from '../../../includes/state/usePlayer';
import { useMeasured } from '../useMeasured';
import LineChunk from './LineChunk';
import { useLineMotion } from './useLineMotion';

// The window of words moves on each time the line has run this many em, and reaches twice that past the screen.
const WINDOW_STEP = 8;

/** The line from one jump to the next. */
export default function LineTape({ player, cut, width, size, wordWidth, isRightToLeft }) {
    const { body } = player;
    const color = useTheme().colors.onSurface;
    const [tape] = useState(() => createTape(body, player.store.getState().wordIndex));
    const [windowAt, setWindowAt] = useState(0);
    const movedAt = useRef(0);
    const lineWpm = usePlayer(player, state => state.lineWpm);
    // Paused or speaking, the word leads the line. Otherwise the line leads the word.
    const index = usePlayer(player, state => (state.status !== 'playing' || state.speaking ? state.wordIndex : null));
    const reach = width / 2 / size + 2 * WINDOW_STEP;

    const [{ chunks, point }, probes] = useMeasured(useCallback(
        (widthOf, isExact) => tape.around({ x: windowAt, index }, reach, widthOf, isExact),
        [tape, index, windowAt, reach]
    ));

    if (index !== null && windowAt !== point) {
        setWindowAt(point);
    }

    const onCell = useCallback((reached, position) => {
        player.lineReached(cut, reached);
        if (Math.abs(position - movedAt.current) >= WINDOW_STEP) {
            movedAt.current = position;
            // New words are still far off screen, so they can be mounted between frames.
            startTransition(() => setWindowAt(position));
        }
    }, [player, cut]);

    const speed = lineWpm / 60 * wordWidth;
    const x = useLineMotion({ chunks, onCell, speed, wordCount: body.wordCount, restAt: index === null ? null : point });

    return (
        <>
            {chunks.map(chunk => <LineChunk key={chunk.key} chunk={chunk} x={x} size={size} color={color} isRightToLeft={isRightToLeft} />)}
            {probes}
        </>
    );
}
