import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';
import { useChapterLabel, usePlayer, useProgress, useSpeechControl } from '../../../includes/state/usePlayer';
import { useLibrary } from '../../../includes/state/useServices';
import PillButton from '../../common/PillButton';
import RimButton from '../../player/RimButton';
import Caption, { CAPTION_HEIGHT } from './Caption';
import RimProgress from './RimProgress';
import SentenceLines, { SENTENCE_LINE_HEIGHT } from './SentenceLines';
import SpeedOverlay from './SpeedOverlay';
import { useJumpFlash } from './useJumpFlash';

const JUMP_ICONS = { rewind: 'rewind', forward: 'fast-forward', chapter: 'book-open-page-variant', return: 'undo' };

function Paused({ player, stage, size, gap, heading, showsCaptions, onLeave }) {
    const status = usePlayer(player, state => state.status);
    const { fraction, percent, timeLeft } = useProgress(player);
    const headingTop = -gap - SENTENCE_LINE_HEIGHT - CAPTION_HEIGHT - 3;

    return (
        <>
            <RimProgress stage={stage} fraction={fraction} />
            {status !== 'ended' && <SentenceLines player={player} stage={stage} size={size} gap={gap} />}
            {showsCaptions && (
                <>
                    <Caption stage={stage} top={headingTop - CAPTION_HEIGHT} tone='primary'>{status === 'ended' ? percent : timeLeft}</Caption>
                    <Caption stage={stage} top={headingTop}>{heading}</Caption>
                </>
            )}
            <RimButton label={t('player.close')} onPress={onLeave} />
        </>
    );
}

function Ended({ player }) {
    return (
        <View style={[styles.ended, { backgroundColor: useTheme().colors.background }]}>
            <PillButton icon='restart' onPress={player.restart}>{t('player.restart')}</PillButton>
        </View>
    );
}

/** Everything round the word: nothing while playing, apart from brief feedback, and the way back in when paused. */
export default function Surround({ player, title, stage, size, speedChange, onLeave }) {
    const { colors } = useTheme();
    const status = usePlayer(player, state => state.status);
    const chapter = useChapterLabel(player, title);
    const jump = useJumpFlash(player);
    const speechAlert = useSpeechControl(player).alert;
    const alert = useLibrary(state => state.saveFailed) ? t('trouble.cannotSave') : speechAlert;
    const gap = stage.height * 0.12;
    const isPlaying = status === 'playing';
    const isLongJump = jump === 'chapter' || jump === 'return';

    return (
        <View style={styles.layer}>
            {status === 'ended' && <Ended player={player} />}
            {!isPlaying && (
                <Paused
                    player={player}
                    stage={stage}
                    size={size}
                    gap={gap}
                    heading={alert ?? (status === 'ended' ? t('player.finished') : chapter)}
                    showsCaptions={!speedChange}
                    onLeave={onLeave}
                />
            )}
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
    ended: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    flash: { position: 'absolute', pointerEvents: 'none' }
});
