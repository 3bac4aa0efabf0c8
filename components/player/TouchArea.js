import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';

// A browser would follow the touch with a click, on whatever the gesture has just put under the finger.
const preventClick = event => event.cancelable && event.preventDefault();

const follow = tracker => Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(tracker.down)
    .onUpdate(tracker.move)
    // A finger that never moved ends as a failed pan, which is still a finger coming up.
    .onFinalize(event => (event.state === State.CANCELLED || event.numberOfPointers > 1 ? tracker.cancel() : tracker.up(event)));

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
