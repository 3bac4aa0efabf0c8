import { useEffect } from 'react';

import { onKeys } from '../../includes/device/keys';

/** Space and the arrow keys, in the web preview. */
export function useSteeringKeys(player, onSpeedSteps, isActive = true) {
    useEffect(() => {
        const skip = direction => ({ down: () => player.startSkipping(direction), up: player.stopSkipping });
        const step = steps => ({ down: () => onSpeedSteps(steps), repeats: true });

        return isActive
            ? onKeys({ ' ': { down: player.toggle }, ArrowLeft: skip('rewind'), ArrowRight: skip('forward'), ArrowUp: step(1), ArrowDown: step(-1) })
            : undefined;
    }, [player, onSpeedSteps, isActive]);
}
