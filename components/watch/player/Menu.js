import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';
import { chapterTarget } from '../../../includes/player/steering';
import { useChapter, useModeControl, usePlayer, useSpeechControl } from '../../../includes/state/usePlayer';
import PillRow from '../PillRow';
import RimList from '../RimList';

/** The mini-menu. A jump closes it; a toggle leaves it open. */
export default function Menu({ player, onClose }) {
    const { colors } = useTheme();
    const { mode, toggleMode } = useModeControl();
    const speech = useSpeechControl(player);
    const { startWord } = useChapter(player);
    const canGoBack = usePlayer(player, state => state.returnTo !== null);

    const closingAfter = jump => () => {
        jump();
        onClose();
    };
    const chapterRow = (step, icon, label) => (
        chapterTarget(player.body, startWord, step) !== null && { icon, label, onPress: closingAfter(() => player.skipChapter(step)) }
    );

    const rows = [
        { icon: 'arrow-left', label: t('actions.back'), onPress: onClose },
        canGoBack && { icon: 'undo', label: t('player.goBack'), onPress: closingAfter(player.goBack) },
        { icon: mode === 'drip' ? 'format-letter-case' : 'arrow-left-right', label: t('player.mode'), detail: t(`player.modes.${mode}`), onPress: toggleMode },
        { role: 'switch', label: t('speech.name'), detail: speech.note, checked: speech.isOn, disabled: speech.isDisabled, onPress: speech.toggle },
        chapterRow(1, 'skip-next', t('player.nextChapter')),
        chapterRow(-1, 'skip-previous', t('player.previousChapter'))
    ].filter(Boolean);

    return (
        <View testID='player-menu' style={[styles.menu, { backgroundColor: colors.background }]}>
            <RimList data={rows} keyExtractor={row => row.label} renderItem={({ item }) => <PillRow {...item} />} onLeave={onClose} />
        </View>
    );
}

const styles = StyleSheet.create({
    menu: { position: 'absolute', inset: 0 }
});
