import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { SPACE } from '../../includes/appearance/theme';
import { useLink } from '../../includes/state/useLink';
import { useSettings } from '../../includes/state/useSettings';
import FontSizeStepper from '../common/FontSizeStepper';
import NoteRow from './NoteRow';
import PillRow, { pillStyle } from './PillRow';
import RimList from './RimList';

export default function SettingsScreen({ navigation }) {
    const { colors } = useTheme();
    const { settings, change, toggle } = useSettings();
    const link = useLink();
    const leave = () => navigation.goBack();

    const switchRow = name => (
        <PillRow key={name} role='switch' label={t(`settings.${name}`)} checked={settings[name]} onPress={() => toggle(name)} />
    );

    const rows = [
        <PillRow key='back' icon='arrow-left' label={t('actions.back')} onPress={leave} />,
        <PillRow
            key='speed'
            icon='speedometer'
            label={t('settings.shortSpeed')}
            detail={t('units.speed', { wpm: settings.wpm })}
            onPress={() => navigation.navigate('SpeedSetup')}
        />,
        <PillRow
            key='mode'
            icon='swap-horizontal'
            label={t('player.mode')}
            detail={t(`player.modes.${settings.mode}`)}
            onPress={() => change({ mode: settings.mode === 'drip' ? 'scroll' : 'drip' })}
        />,
        switchRow('punctuationPause'),
        switchRow('easeIn'),
        <FontSizeStepper key='fontSize' style={[pillStyle, { backgroundColor: colors.surfaceVariant }]}>
            <Text variant='bodySmall' style={styles.caption}>{t('settings.fontSize')}</Text>
        </FontSizeStepper>,
        <NoteRow key='link' role='status' text={link.status} detail={link.queue} />,
        <PillRow key='sync' icon='sync' label={t('link.syncNow')} onPress={link.syncNow} />
    ];

    return <RimList data={rows} keyExtractor={row => row.key} renderItem={({ item }) => item} onLeave={leave} />;
}

const styles = StyleSheet.create({
    caption: { paddingTop: SPACE.xs, textAlign: 'center', letterSpacing: 0, lineHeight: 14 }
});
