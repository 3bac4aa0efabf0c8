import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET } from '../../includes/appearance/theme';

/** A round button that starts on touch-down and stops on release. A screen reader's click does both at once. */
export default function HoldButton({ label, onStart, onStop, diameter = TOUCH_TARGET, ...props }) {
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

    return (
        <IconButton
            accessibilityLabel={label}
            onPressIn={pressIn}
            onPressOut={onStop}
            onPress={press}
            style={[styles.button, { width: diameter, height: diameter }]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    button: { margin: 0, borderRadius: RADIUS.pill }
});
