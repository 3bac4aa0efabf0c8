import { useCallback, useEffect, useLayoutEffect } from 'react';
import { cancelAnimation, Easing, ReduceMotion, useFrameCallback, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// After a longer stall the line goes on from where it stood, so that no word passes unseen.
const LONGEST_FRAME_MS = 100;
const GLIDE_MS = 160;

/**
 * Moves the line on the UI thread, and returns its position in em. It runs at `speed` em a second and calls
 * `onCell(index, x)` as each cell reaches the marker. With no speed it glides to `restAt`, if that is given.
 */
export function useLineMotion({ chunks, wordCount, speed, restAt, onCell }) {
    const x = useSharedValue(0);
    const pace = useSharedValue(0);
    const track = useSharedValue({ ends: [], indexes: [] });
    const reportedEnd = useSharedValue(null);
    const isRunning = speed > 0;

    useLayoutEffect(() => {
        const cells = chunks.flatMap(chunk => chunk.cells);
        const indexes = cells.map(cell => cell.index);
        const lastIndex = indexes.at(-1);

        track.set({
            ends: cells.map(cell => cell.start + cell.width),
            indexes: [...indexes, chunks.at(-1).endsText ? wordCount : lastIndex]
        });
    }, [chunks, track, wordCount]);

    const frames = useFrameCallback(useCallback(({ timeSincePreviousFrame }) => {
        'worklet';

        const { ends, indexes } = track.get();
        const moved = pace.get() * Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS) / 1000;
        // If JavaScript falls behind, the line waits at the end of what is mounted.
        const position = Math.min(x.get() + moved, ends[ends.length - 1]);
        let cell = 0;

        while (cell < ends.length && ends[cell] <= position) {
            cell++;
        }

        x.set(position);
        if ((ends[cell] ?? Infinity) !== reportedEnd.get()) {
            reportedEnd.set(ends[cell] ?? Infinity);
            scheduleOnRN(onCell, indexes[cell], position);
        }
    }, [onCell, pace, reportedEnd, track, x]), false);

    useLayoutEffect(() => pace.set(speed), [pace, speed]);

    useEffect(() => {
        if (isRunning) {
            cancelAnimation(x);
            reportedEnd.set(null);
        }
        frames.setActive(isRunning);
    }, [frames, isRunning, reportedEnd, x]);

    useEffect(() => {
        if (restAt !== null && restAt !== x.get()) {
            x.set(withTiming(restAt, { duration: GLIDE_MS, easing: Easing.out(Easing.quad), reduceMotion: ReduceMotion.Never }));
        }
    }, [restAt, x]);

    return x;
}
