import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

const STROKE = 3;
const CORNER = 12;

/** Progress along the edge of the glass, clockwise from the top. */
export default function RimProgress({ stage: { width, isRound }, fraction }) {
    const { colors } = useTheme();
    const side = width - STROKE - 2;
    const radius = isRound ? side / 2 : CORNER;
    const straight = side - 2 * radius;
    const length = 4 * straight + 2 * Math.PI * radius;
    const corner = (x, y) => `a ${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
    const outline = `M ${width / 2} ${(width - side) / 2} h ${straight / 2} ${corner(1, 1)} v ${straight} ${corner(-1, 1)} `
        + `h ${-straight} ${corner(-1, -1)} v ${-straight} ${corner(1, -1)} z`;

    return (
        <Svg width={width} height={width} fill='none' strokeWidth={STROKE} strokeLinecap='round' style={styles.rim}>
            <Path d={outline} stroke={colors.surfaceVariant} />
            <Path testID='rim-progress' d={outline} stroke={colors.primary} strokeDasharray={[Math.max(0.1, fraction * length), length]} />
        </Svg>
    );
}

const styles = StyleSheet.create({
    rim: { position: 'absolute', pointerEvents: 'none' }
});
