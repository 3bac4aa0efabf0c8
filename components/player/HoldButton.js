import { useRef } from 'react';

import { clock } from '../../includes/device/clock';
import IconAction from '../common/IconAction';

// A touch's own click comes just before or just after its release.
const OWN_CLICK_MS = 300;

/** A round button that starts on touch-down and stops on release. A screen reader's click does both at once. */
export default function HoldButton({ onStart, onStop, ...props }) {
    const releasedAt = useRef(-Infinity);

    function pressIn() {
        releasedAt.current = Infinity;
        onStart();
    }

    function pressOut() {
        releasedAt.current = clock.now();
        onStop();
    }

    function press() {
        if (clock.now() - releasedAt.current > OWN_CLICK_MS) {
            onStart();
            onStop();
        }
    }

    return <IconAction onPressIn={pressIn} onPressOut={pressOut} onPress={press} {...props} />;
}
