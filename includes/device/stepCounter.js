// Travel left over from an earlier turn must not make the next one step early.
const FORGET_AFTER_MS = 1000;
// Fractions such as three thirds of a step add up to just under one.
const ROUNDING = 1e-6;

/** Returns `count(travel, time)`, which turns a smooth crown's or wheel's travel into whole, signed steps. */
export function createStepCounter(travelPerStep) {
    let leftOver = 0;
    let lastTime = -Infinity;

    return (travel, time) => {
        const isSameTurn = time - lastTime <= FORGET_AFTER_MS && travel * leftOver >= 0;
        const total = (isSameTurn ? leftOver : 0) + travel / travelPerStep;
        const whole = Math.floor(Math.abs(total) + ROUNDING);
        const steps = total < 0 ? 0 - whole : whole;

        leftOver = total - steps;
        lastTime = time;

        return steps;
    };
}
