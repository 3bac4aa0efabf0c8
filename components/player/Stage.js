import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../includes/appearance/strings';
import { clock } from '../../includes/device/clock';
import { createTouchSteering } from '../../includes/player/touch';
import { usePlayer } from '../../includes/state/usePlayer';
import LineView from './line/LineView';
import TouchArea from './TouchArea';
import WordView from './WordView';

/**
 * The reading area with its gestures, and a screen-reader action for each. `onMenu` and `onLeave` are the watch's.
 * `children(onTouchWord)` may draw words that a tap moves to.
 */
export default function Stage({ player, stage, size, onSpeedSteps, onMenu, onLeave, children }) {
    const mode = usePlayer(player, state => state.mode);
    const isPlaying = usePlayer(player, state => state.status === 'playing');
    const tracker = useMemo(
        () => createTouchSteering({ player, clock, width: stage.width, onSpeedSteps, onLongPress: onMenu, onLeave }),
        [player, stage.width, onSpeedSteps, onMenu, onLeave]
    );

    const actions = [
        { name: 'activate', label: t(isPlaying ? 'player.pause' : 'player.play'), run: player.toggle },
        { name: 'rewind', label: t('player.rewind'), run: player.rewind },
        { name: 'forward', label: t('player.forward'), run: player.forward },
        { name: 'faster', label: t('player.faster'), run: () => onSpeedSteps(1) },
        { name: 'slower', label: t('player.slower'), run: () => onSpeedSteps(-1) },
        { name: 'longpress', label: t('player.menu'), run: onMenu },
        { name: 'close', label: t('player.close'), run: onLeave }
    ].filter(action => action.run);

    const Mode = mode === 'drip' ? WordView : LineView;

    // The label never holds the word, so a screen reader does not announce each one.
    return (
        <TouchArea testID='player-stage' tracker={tracker} style={styles.stage}>
            <View
                accessible
                accessibilityRole='button'
                accessibilityLabel={t('player.stage')}
                accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
                onAccessibilityAction={event => actions.find(action => action.name === event.nativeEvent.actionName)?.run()}
                style={styles.stage}
            >
                <Mode player={player} stage={stage} size={size} />
            </View>
            {children?.(tracker.touchWord)}
        </TouchArea>
    );
}

const styles = StyleSheet.create({
    stage: { position: 'absolute', inset: 0, overflow: 'hidden', outlineWidth: 0 }
});
