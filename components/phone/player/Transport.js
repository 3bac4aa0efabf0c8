import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';
import { SPACE } from '../../../includes/appearance/theme';
import { chapterTarget } from '../../../includes/player/steering';
import { useChapter, usePlayer } from '../../../includes/state/usePlayer';
import IconAction from '../../common/IconAction';
import HoldButton from '../../player/HoldButton';

const SKIP_SIZE = 52;

function ChapterButton({ player, step }) {
    const chapter = useChapter(player);

    return player.body.chapters.length > 1 && (
        <IconAction
            icon={step > 0 ? 'skip-next' : 'skip-previous'}
            label={t(step > 0 ? 'player.nextChapter' : 'player.previousChapter')}
            disabled={chapterTarget(player.body, chapter.startWord, step) === null}
            onPress={() => player.skipChapter(step)}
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
    const status = usePlayer(player, state => state.status);
    const action = status === 'playing' ? 'pause' : 'play';

    return (
        <View style={styles.row}>
            <ChapterButton player={player} step={-1} />
            <SkipButton player={player} direction='rewind' />
            <IconAction
                icon={action}
                size={36}
                diameter={66}
                label={t(`player.${action}`)}
                disabled={status === 'ended'}
                containerColor={status === 'ended' ? colors.surfaceVariant : colors.primary}
                iconColor={colors.onPrimary}
                onPress={player.toggle}
            />
            <SkipButton player={player} direction='forward' />
            <ChapterButton player={player} step={1} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', marginHorizontal: -SPACE.md }
});
