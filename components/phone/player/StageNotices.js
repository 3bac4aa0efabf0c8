import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../../includes/appearance/strings';
import { SPACE } from '../../../includes/appearance/theme';
import { usePlayer } from '../../../includes/state/usePlayer';
import { useLibrary } from '../../../includes/state/useServices';
import PillButton from '../../common/PillButton';

/** What comes and goes at the foot of the reading area, without moving anything else. */
export default function StageNotices({ player }) {
    const { colors } = useTheme();
    const status = usePlayer(player, state => state.status);
    const canGoBack = usePlayer(player, state => state.returnTo !== null);
    const saveFailed = useLibrary(state => state.saveFailed);

    return (
        <View style={styles.foot}>
            {saveFailed && <Text role='alert' style={{ color: colors.error, backgroundColor: colors.background }}>{t('trouble.cannotSave')}</Text>}
            <View style={styles.actions}>
                {status === 'ended' && <PillButton icon='restart' onPress={player.restart}>{t('player.restart')}</PillButton>}
                {canGoBack && (
                    <PillButton mode={status === 'playing' ? 'text' : 'contained-tonal'} icon='undo' onPress={player.goBack}>
                        {t('player.goBack')}
                    </PillButton>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    foot: { position: 'absolute', bottom: SPACE.xs, left: 0, right: 0, alignItems: 'center', gap: SPACE.sm, pointerEvents: 'box-none' },
    actions: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm, pointerEvents: 'box-none' }
});
