import { useCallback, useEffect, useState } from 'react';

import { useSpeedSteps } from '../../../includes/state/usePlayer';

const SHOWN_MS = 1200;

/** Steps the speed, and keeps the change since the overlay appeared as `{ from, to }` for a moment. */
export function useSpeedChange() {
    const step = useSpeedSteps();
    const [change, setChange] = useState(null);

    useEffect(() => {
        const timer = change && setTimeout(setChange, SHOWN_MS, null);

        return () => clearTimeout(timer);
    }, [change]);

    const stepSpeed = useCallback(steps => {
        const { from, to } = step(steps);

        setChange(shown => ({ from: shown?.from ?? from, to }));
    }, [step]);

    return { change, stepSpeed };
}
