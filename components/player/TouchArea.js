import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';

// A browser would follow the touch with a click, on whatever the gesture has just put under the finger.
const preventClick = event => event.cancelable && event.preventDefault();

function follow(tracker) {
    let start = null;

    function finish(event) {
        if (event.state === State.CANCELLED || event.numberOfPointers > 1) {
            tracker.cancel();
        } else {
            // A finger that never moved ends as a failed pan, whose position iOS may already have reset.
            tracker.up(event.state === State.FAILED ? start : event);
        }
    }

    return Gesture.Pan()
        .minDistance(0)
        .maxPointers(1)
        .runOnJS(true)
        .onBegin(event => {
            start = event;
            tracker.down(event);
        })
        .onUpdate(tracker.move)
        .onFinalize(finish);
}

/**
 * Feeds one finger to a `tracker` with `down`, `move`, `up` and `cancel`, in this view's coordinates.
 * The tracker must keep its identity for as long as a touch lasts.
 */
export default function TouchArea({ tracker, testID, ...viewProps }) {
    const gesture = useMemo(() => follow(tracker).withTestId(testID), [tracker, testID]);

    useEffect(() => tracker.cancel, [tracker]);

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} testID={testID} onTouchEnd={preventClick} {...viewProps} />
        </GestureDetector>
    );
}
