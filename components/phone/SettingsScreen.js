import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { READING_FONT, SPACE } from '../../includes/appearance/theme';
import { useLink } from '../../includes/state/useLink';
import { useSettings } from '../../includes/state/useSettings';
import { useStorageWarnings } from '../../includes/state/useShelf';
import FontSizeStepper from '../common/FontSizeStepper';
import PillButton from '../common/PillButton';
import Choices from './Choices';
import HiddenWorks from './HiddenWorks';
import { ScrollPage } from './Page';
import QuietText from './QuietText';
import Row, { LinkRow, RowIcon, SwitchRow } from './Row';
import Section from './Section';
import SpeechSettings from './SpeechSettings';
import Warning from './Warning';

const SAMPLE_SIZE = 20;

function WatchSettings() {
    const { isConnected, status, queue, syncNow } = useLink();

    return (
        <Section title={t('settings.watch')}>
            <Row role='status' title={status} detail={queue} right={<RowIcon source={isConnected ? 'link-variant' : 'link-variant-off'} />} />
            <PillButton mode='outlined' icon='sync' onPress={syncNow}>{t('link.syncNow')}</PillButton>
        </Section>
    );
}

export default function SettingsScreen({ navigation }) {
    const { settings, change, toggle } = useSettings();
    const warnings = useStorageWarnings();

    const caption = key => <QuietText style={styles.caption}>{t(key)}</QuietText>;
    const switchRow = (name, detail) => <SwitchRow title={t(`settings.${name}`)} detail={detail} isOn={settings[name]} onPress={() => toggle(name)} />;

    return (
        <ScrollPage title={t('settings.title')}>
            {warnings.map(text => <Warning key={text} text={text} />)}
            <Section title={t('settings.reading')}>
                <LinkRow
                    title={t('settings.speed')}
                    detail={t('units.speed', { wpm: settings.wpm })}
                    onPress={() => navigation.navigate('SpeedSetup')}
                />
                {switchRow('punctuationPause')}
                {switchRow('easeIn', t('settings.easeInHint'))}
                {caption('settings.mode')}
                <Choices labels='player.modes' value={settings.mode} onChange={mode => change({ mode })} />
            </Section>
            <SpeechSettings />
            <Section title={t('settings.appearance')}>
                {caption('settings.fontSize')}
                <FontSizeStepper mode='contained-tonal' style={styles.stepper}>
                    <Text numberOfLines={1} style={[styles.sample, { fontSize: SAMPLE_SIZE * settings.fontScale }]}>{t('settings.fontSample')}</Text>
                </FontSizeStepper>
                {caption('settings.theme')}
                <Choices labels='settings.themes' value={settings.theme} onChange={theme => change({ theme })} />
            </Section>
            <WatchSettings />
            <HiddenWorks />
            <LinkRow title={t('about.title')} onPress={() => navigation.navigate('About')} />
        </ScrollPage>
    );
}

const styles = StyleSheet.create({
    caption: { marginTop: SPACE.xs },
    // Tall enough for the largest sample, so that the buttons stay under the finger.
    stepper: { minHeight: 76 },
    sample: { fontFamily: READING_FONT }
});
