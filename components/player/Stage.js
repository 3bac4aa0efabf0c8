import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../includes/appearance/strings';
import { clock } from '../../includes/device/clock';
import { createTouchSteering } from '../../includes/player/touch';
import { usePlayer } from '../../includes/state/usePlayer';
import LineView from './line/LineView';
import TouchArea from './TouchArea';
import WordView from './WordView';

/** The reading area with its gestures, and a screen-reader action for each. `onMenu` and `onLeave` are the watch's. */
export default function Stage({ player, stage, size, onSpeedSteps, onMenu, onLeave }) {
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

    // The label never holds the word, so a screen reader does not announce each one.
    return (
        <TouchArea
            testID='player-stage'
            tracker={tracker}
            accessible
            accessibilityRole='button'
            accessibilityLabel={t('player.stage')}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={event => actions.find(action => action.name === event.nativeEvent.actionName)?.run()}
            style={styles.stage}
        >
            {mode === 'drip' ? <WordView player={player} stage={stage} size={size} /> : <LineView player={player} stage={stage} size={size} />}
        </TouchArea>
    );
}

const styles = StyleSheet.create({
    stage: { position: 'absolute', inset: 0, overflow: 'hidden', outlineWidth: 0 }
});
