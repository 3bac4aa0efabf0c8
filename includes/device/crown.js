import { hardware } from './hardware';
import { createStepCounter } from './stepCounter';

// 48 physical pixels at a watch's usual density, the step that Google's own Wear OS pickers use.
const DP_PER_STEP = 24;

/** Calls `handler({ steps, pixels })` as the crown or bezel turns. Both are positive for up; `steps` may be 0. */
export function onCrown(handler) {
    const count = createStepCounter(DP_PER_STEP);
    const subscription = hardware?.addListener('onCrown', ({ travel, time, hasDetents }) => {
        handler({ steps: hasDetents ? Math.sign(travel) : count(travel, time), pixels: travel });
    });

    return () => subscription?.remove();
}
