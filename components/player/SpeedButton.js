import { useEffect, useState } from 'react';

import { t } from '../../includes/appearance/strings';
import { clock } from '../../includes/device/clock';
import { createRepeater } from '../../includes/player/repeater';
import HoldButton from './HoldButton';

const HELD_STEP_MS = 100;

/** − or +, by `step`. Holding it keeps stepping. */
export default function SpeedButton({ step, onStep, ...props }) {
    const [repeater] = useState(() => createRepeater(clock, HELD_STEP_MS));

    useEffect(() => repeater.stop, [repeater]);

    return (
        <HoldButton
            icon={step > 0 ? 'plus' : 'minus'}
            label={t(step > 0 ? 'player.faster' : 'player.slower')}
            onStart={() => repeater.start(() => onStep(step))}
            onStop={repeater.stop}
            {...props}
        />
    );
}
