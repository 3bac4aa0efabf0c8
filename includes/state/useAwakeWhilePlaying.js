import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { usePlayer } from './usePlayer';

let requests = 0;

/** Keeps the screen on while the player plays in view. A browser may refuse, and reading then just goes on. */
export function useAwakeWhilePlaying(player, isInView = true) {
    const isWanted = usePlayer(player, state => state.status === 'playing') && isInView;

    useEffect(() => {
        if (!isWanted) {
            return undefined;
        }

        // A tag of its own, so that a late release cannot undo the next request.
        const tag = `player-${requests++}`;
        const request = activateKeepAwakeAsync(tag).catch(() => {});

        return () => {
            request.then(() => deactivateKeepAwake(tag)).catch(() => {});
        };
    }, [isWanted]);
}
