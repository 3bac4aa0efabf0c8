import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';

import { t } from '../../includes/appearance/strings';
import { TOUCH_TARGET } from '../../includes/appearance/theme';
import { onCrown } from '../../includes/device/crown';
import { angleOfSpeed, createDialDrag, pointAtAngle } from '../../includes/player/dial';
import { MAX_WPM, MIN_WPM } from '../../includes/player/speed';
import Adjustable from './Adjustable';
import SpeedButton from './SpeedButton';
import WordView from './WordView';

function Ring({ size, wpm }) {
    const { colors } = useTheme();
    const knob = size * 0.042;
    const radius = size / 2 - knob - 2;
    const point = speed => pointAtAngle(angleOfSpeed(speed), radius);

    function arcTo(speed) {
        const isLarge = angleOfSpeed(speed) - angleOfSpeed(MIN_WPM) > 180;

        return `M ${point(MIN_WPM).x} ${point(MIN_WPM).y} A ${radius} ${radius} 0 ${Number(isLarge)} 1 ${point(speed).x} ${point(speed).y}`;
    }

    return (
        <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`} fill='none' strokeLinecap='round'>
            <Path d={arcTo(MAX_WPM)} stroke={colors.surfaceVariant} strokeWidth={knob} />
            <Path d={arcTo(wpm)} stroke={colors.primary} strokeWidth={knob} />
            <Circle cx={point(wpm).x} cy={point(wpm).y} r={knob} fill={colors.onPrimary} stroke={colors.primary} strokeWidth={knob / 2} />
        </Svg>
    );
}

/** The speed dial, `size` dp across, with the sample stream inside it. */
export default function SpeedDial({ size, setup: { wpm, sample, setWpm, stepBy }, onSwipeAway }) {
    const { colors } = useTheme();
    const tracker = useMemo(() => createDialDrag(size, setWpm, onSwipeAway), [size, setWpm, onSwipeAway]);
    const stage = useMemo(() => ({ width: size * 0.62, height: size, isRound: false }), [size]);
    const isRoomy = size > 240;

    useEffect(() => onCrown(({ steps }) => steps !== 0 && stepBy(steps)), [stepBy]);

    return (
        <View style={{ width: size, height: size }}>
            <Adjustable
                testID='speed-dial'
                tracker={tracker}
                label={t('player.speed')}
                value={{ min: MIN_WPM, max: MAX_WPM, now: wpm, text: t('units.speed', { wpm }) }}
                onStep={stepBy}
            >
                <Ring size={size} wpm={wpm} />
            </Adjustable>
            <View style={[styles.sample, { top: size * (isRoomy ? 0.39 : 0.3) }]}>
                <WordView testID='sample-word' player={sample} stage={stage} size={Math.round(size * 0.12)} showsCues={false} />
            </View>
            <View style={[styles.value, { top: size * (isRoomy ? 0.65 : 0.55) - TOUCH_TARGET / 2 }]}>
                <SpeedButton step={-1} onStep={stepBy} mode={isRoomy ? 'contained-tonal' : undefined} />
                <View aria-hidden style={[styles.figure, { width: size * (isRoomy ? 0.3 : 0.28) }]}>
                    <Text allowFontScaling={false} style={[styles.number, { color: colors.primary, fontSize: size * 0.115 }]}>{wpm}</Text>
                    <Text allowFontScaling={false} variant='labelMedium' style={{ color: colors.onSurfaceVariant }}>{t('units.wpm')}</Text>
                </View>
                <SpeedButton step={1} onStep={stepBy} mode={isRoomy ? 'contained-tonal' : undefined} />
            </View>
            {isRoomy && (
                <View aria-hidden style={styles.ends}>
                    {[MIN_WPM, MAX_WPM].map(end => <Text key={end} style={[styles.end, { color: colors.onSurfaceVariant }]}>{end}</Text>)}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    sample: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
    value: { position: 'absolute', height: TOUCH_TARGET, alignSelf: 'center', flexDirection: 'row', alignItems: 'center' },
    ends: { position: 'absolute', top: '87%', width: '100%', flexDirection: 'row', justifyContent: 'space-between' },
    end: { width: '37%', textAlign: 'center' },
    figure: { alignItems: 'center' },
    number: { fontWeight: '900', marginBottom: -2, marginHorizontal: -8, userSelect: 'none' }
});
