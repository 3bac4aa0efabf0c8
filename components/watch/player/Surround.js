import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';
import { useChapterLabel, usePlayer, useProgress, useSpeechControl } from '../../../includes/state/usePlayer';
import { useLibrary } from '../../../includes/state/useServices';
import RimButton from '../../player/RimButton';
import Caption, { CAPTION_HEIGHT } from './Caption';
import RimProgress from './RimProgress';
import SentenceLines, { SENTENCE_LINE_HEIGHT } from './SentenceLines';
import SpeedOverlay from './SpeedOverlay';
import { useJumpFlash } from './useJumpFlash';

const JUMP_ICONS = { rewind: 'rewind', forward: 'fast-forward', chapter: 'book-open-page-variant', return: 'undo' };

function Heading({ stage, gap, alert, timeLeft, chapter }) {
    const top = -gap - SENTENCE_LINE_HEIGHT - 2 * CAPTION_HEIGHT - 3;

    if (alert) {
        return <Caption stage={stage} top={top} lines={2} tone='primary'>{alert}</Caption>;
    }

    return (
        <>
            <Caption stage={stage} top={top} tone='primary'>{timeLeft}</Caption>
            <Caption stage={stage} top={top + CAPTION_HEIGHT}>{chapter}</Caption>
        </>
    );
}

// Restart is off-centre, because a tap meant to pause can come just after the end.
function AtRest({ player, stage, size, gap, alert, chapter, showsHeading, onLeave }) {
    const hasEnded = usePlayer(player, state => state.status === 'ended');
    const { fraction, percent, timeLeft } = useProgress(player);

    return (
        <>
            <RimProgress stage={stage} fraction={fraction} />
            {hasEnded
                ? <Caption stage={stage} top={gap}>{percent} · {timeLeft}</Caption>
                : <SentenceLines player={player} stage={stage} size={size} gap={gap} />}
            {showsHeading && (hasEnded
                ? <RimButton isPrimary edge='top' label={t('player.restart')} onPress={player.restart} />
                : <Heading stage={stage} gap={gap} alert={alert} timeLeft={timeLeft} chapter={chapter} />)}
            <RimButton label={t('player.close')} onPress={onLeave} />
        </>
    );
}

/** Everything round the word: nothing while playing, apart from brief feedback, and the way back in when paused. */
export default function Surround({ player, title, stage, size, speedChange, onLeave }) {
    const { colors } = useTheme();
    const isPlaying = usePlayer(player, state => state.status === 'playing');
    const chapter = useChapterLabel(player, title);
    const jump = useJumpFlash(player);
    const speechAlert = useSpeechControl(player).alert;
    const alert = useLibrary(state => state.saveFailed) ? t('trouble.cannotSave') : speechAlert;
    const gap = stage.height * 0.12;
    const isLongJump = jump === 'chapter' || jump === 'return';

    return (
        <View style={styles.layer}>
            {!isPlaying && <AtRest {...{ player, stage, size, gap, alert, chapter, onLeave }} showsHeading={!speedChange} />}
            {speedChange && <SpeedOverlay stage={stage} change={speedChange} />}
            {jump && !speedChange && (
                <View testID={`jump-${jump}`} style={[styles.flash, { top: isPlaying ? stage.height * 0.12 : 5 }]}>
                    <Icon source={JUMP_ICONS[jump]} size={isPlaying ? 26 : 16} color={colors.primary} />
                </View>
            )}
            {isPlaying && (isLongJump || alert) && <Caption stage={stage} top={gap + 14} lines={2}>{isLongJump ? chapter : alert}</Caption>}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    flash: { position: 'absolute', pointerEvents: 'none' }
});
