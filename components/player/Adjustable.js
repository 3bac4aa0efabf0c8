import TouchArea from './TouchArea';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A touch area that a screen reader works as a slider. `onStep` gets 1 or -1. */
export default function Adjustable({ label, value: { min, max, now, text }, onStep, ...props }) {
    return (
        <TouchArea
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
