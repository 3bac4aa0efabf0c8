import { StyleSheet, View } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';
import { RADIUS, TOUCH_TARGET } from '../../../includes/appearance/theme';
import { chapterTarget } from '../../../includes/player/steering';
import { useChapter, usePlayer } from '../../../includes/state/usePlayer';
import HoldButton from '../../player/HoldButton';

const SKIP_SIZE = 56;

function ChapterButton({ player, step }) {
    const chapter = useChapter(player);

    return player.body.chapters.length > 1 && (
        <IconButton
            icon={step > 0 ? 'skip-next' : 'skip-previous'}
            accessibilityLabel={t(step > 0 ? 'player.nextChapter' : 'player.previousChapter')}
            disabled={chapterTarget(player.body, chapter.startWord, step) === null}
            onPress={() => player.skipChapter(step)}
            style={styles.chapter}
        />
    );
}

function SkipButton({ player, direction }) {
    const { colors } = useTheme();

    return (
        <HoldButton
            icon={direction === 'rewind' ? 'rewind' : 'fast-forward'}
            label={t(`player.${direction}`)}
            size={28}
            diameter={SKIP_SIZE}
            containerColor={colors.surfaceVariant}
            iconColor={colors.onSurface}
            onStart={() => player.startSkipping(direction)}
            onStop={player.stopSkipping}
        />
    );
}

export default function Transport({ player }) {
    const { colors } = useTheme();
    const action = usePlayer(player, ({ status }) => ({ playing: 'pause', ended: 'restart' })[status] ?? 'play');

    return (
        <View style={styles.row}>
            <ChapterButton player={player} step={-1} />
            <SkipButton player={player} direction='rewind' />
            <IconButton
                icon={action}
                size={36}
                accessibilityLabel={t(`player.${action === 'restart' ? 'play' : action}`)}
                containerColor={colors.primary}
                iconColor={colors.onPrimary}
                onPress={player[action]}
                style={styles.main}
            />
            <SkipButton player={player} direction='forward' />
            <ChapterButton player={player} step={1} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', marginHorizontal: -12 },
    chapter: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: RADIUS.pill },
    main: { width: 72, height: 72, margin: 0, borderRadius: RADIUS.pill }
});
