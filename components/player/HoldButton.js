import { useRef } from 'react';

import IconAction from '../common/IconAction';

/** A round button that starts on touch-down and stops on release. A screen reader's click does both at once. */
export default function HoldButton({ onStart, onStop, ...props }) {
    const wasTouched = useRef(false);

    function pressIn() {
        wasTouched.current = true;
        onStart();
    }

    function press() {
        if (!wasTouched.current) {
            onStart();
            onStop();
        }
        wasTouched.current = false;
    }

    return <IconAction onPressIn={pressIn} onPressOut={onStop} onPress={press} {...props} />;
}
