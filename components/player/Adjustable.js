import { useMemo } from 'react';

import { guardTracker } from '../common/doubleTapGuard';
import TouchArea from './TouchArea';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A touch area that a screen reader works as a slider. `onStep` gets 1 or -1. */
export default function Adjustable({ label, value: { min, max, now, text }, tracker, onStep, ...props }) {
    const guarded = useMemo(() => guardTracker(tracker), [tracker]);

    return (
        <TouchArea
            tracker={guarded}
            accessible
            accessibilityRole='adjustable'
            accessibilityLabel={label}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={now}
            aria-valuetext={text}
            {...props}
        />
    );
}
