import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACE } from '../../includes/appearance/theme';
import { useDevice } from '../../includes/appearance/useDevice';
import { useAwakeWhilePlaying } from '../../includes/state/useAwakeWhilePlaying';
import { useSpeedSteps } from '../../includes/state/usePlayer';
import Reading from '../player/Reading';
import Stage from '../player/Stage';
import { useSteeringKeys } from '../player/useSteeringKeys';
import { useTextSize } from '../player/useTextSize';
import Header from './Header';
import Options from './player/Options';
import SeekBar from './player/SeekBar';
import Sentence from './player/Sentence';
import StageNotices from './player/StageNotices';
import Transport from './player/Transport';
import Section from './Section';

const SIDE_PANEL_WIDTH = 350;

function Player({ player, title }) {
    const { width, height, isLandscape, isTablet } = useDevice();
    const { left, right } = useSafeAreaInsets();
    const stepSpeed = useSpeedSteps();
    const hasSidePanel = isLandscape && !isTablet;
    // Worked out rather than measured, so that the very first frame has the word at its right size.
    const stageWidth = Math.min(width - left - right - (hasSidePanel ? SIDE_PANEL_WIDTH : 0), CONTENT_WIDTH);
    const stageHeight = height * (hasSidePanel ? 0.75 : 0.45);
    const stage = useMemo(() => ({ width: stageWidth, height: stageHeight, isRound: false }), [stageWidth, stageHeight]);
    const size = useTextSize(player, stage);

    useAwakeWhilePlaying(player);
    useSteeringKeys(player, stepSpeed);

    return (
        <SafeAreaView style={[styles.page, hasSidePanel && styles.sideBySide]}>
            <View style={[styles.reading, { width: stageWidth }]}>
                <Header title={title} />
                <View style={styles.reading}>
                    <Stage player={player} stage={stage} size={size} onSpeedSteps={stepSpeed}>
                        {onTouchWord => <Sentence player={player} stage={stage} size={size} onTouchWord={onTouchWord} />}
                    </Stage>
                    <StageNotices player={player} />
                </View>
            </View>
            <ScrollView style={hasSidePanel ? styles.sidePanel : styles.footPanel} contentContainerStyle={styles.panelContent}>
                <Section>
                    <SeekBar player={player} title={title} />
                    <Transport player={player} />
                    <Options player={player} onSpeedSteps={stepSpeed} />
                </Section>
            </ScrollView>
        </SafeAreaView>
    );
}

export default function PlayerScreen(props) {
    return <Reading {...props}>{reading => <Player {...reading} />}</Reading>;
}

const styles = StyleSheet.create({
    page: { flex: 1, alignItems: 'center' },
    sideBySide: { flexDirection: 'row', alignItems: 'stretch' },
    reading: { flex: 1 },
    footPanel: { flexGrow: 0, width: '100%', maxWidth: 560, maxHeight: '62%' },
    sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
    panelContent: { flexGrow: 1, justifyContent: 'center', padding: SPACE.md }
});
