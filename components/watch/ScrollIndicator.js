import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { useDevice } from '../../includes/appearance/useDevice';

const STROKE = 3;
const INSET = 3.5;
const ARC_DEGREES = 56;
const BAR_SHARE = 0.45;
const SMALLEST_THUMB = 0.18;

// Both shapes are centred on three o'clock, and `share` is the part of the whole track to draw.
function arcPath(size, share) {
    const radius = size / 2 - INSET;
    const angle = share * ARC_DEGREES * Math.PI / 360;
    const x = size / 2 + radius * Math.cos(angle);
    const rise = radius * Math.sin(angle);

    return `M ${x} ${size / 2 - rise} A ${radius} ${radius} 0 0 1 ${x} ${size / 2 + rise}`;
}

const barPath = (size, share) => `M ${size - INSET} ${size * (1 - share * BAR_SHARE) / 2} v ${size * share * BAR_SHARE}`;

/** Shows how far the animated `offset` is through `travel`: an arc on a round watch, a bar on a square one. */
export default function ScrollIndicator({ offset, travel }) {
    const { colors } = useTheme();
    const { isRound, width: size } = useDevice();
    const thumb = Math.max(SMALLEST_THUMB, size / (size + travel));
    const reach = (1 - thumb) / 2 * (isRound ? ARC_DEGREES : size * BAR_SHARE);
    const follow = outputRange => offset.interpolate({ inputRange: [0, travel], outputRange, extrapolate: 'clamp' });
    const movement = isRound ? { rotate: follow([`${-reach}deg`, `${reach}deg`]) } : { translateY: follow([-reach, reach]) };

    const draw = (share, color) => (
        <Svg width={size} height={size}>
            <Path d={(isRound ? arcPath : barPath)(size, share)} stroke={color} strokeWidth={STROKE} strokeLinecap='round' fill='none' />
        </Svg>
    );

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
            {draw(1, colors.outlineVariant)}
            <Animated.View style={[StyleSheet.absoluteFill, { transform: [movement] }]}>{draw(thumb, colors.primary)}</Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { pointerEvents: 'none', overflow: 'hidden' }
});
