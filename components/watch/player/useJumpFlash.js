import { useEffect, useState } from 'react';

import { usePlayer } from '../../../includes/state/usePlayer';

const SHOWN_MS = { rewind: 600, forward: 600, chapter: 1800, return: 1800 };

/** The kind of jump that has just happened, or null once its moment has passed. */
export function useJumpFlash(player) {
    const cut = usePlayer(player, state => state.cut);
    const jump = usePlayer(player, state => state.jump);
    const [expired, setExpired] = useState(cut);

    useEffect(() => {
        const timer = jump && setTimeout(setExpired, SHOWN_MS[jump], cut);

        return () => clearTimeout(timer);
    }, [cut, jump]);

    return expired === cut ? null : jump;
}
