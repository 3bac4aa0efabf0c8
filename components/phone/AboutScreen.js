import Constants from 'expo-constants';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { LICENCES } from './licences';
import { ScrollPage } from './Page';
import QuietText from './QuietText';
import Section from './Section';

export default function AboutScreen() {
    return (
        <ScrollPage title={t('about.title')}>
            <Section>
                <Text variant='headlineSmall'>{t('appName')}</Text>
                <Text variant='labelLarge'>{t('about.version', { version: Constants.expoConfig.version })}</Text>
                <QuietText>{t('about.privacy')}</QuietText>
            </Section>
            <Section title={t('about.credits')}>
                <QuietText>{t('about.texts')}</QuietText>
                <QuietText>{t('about.font')}</QuietText>
            </Section>
            <Section title={t('about.licences')}>
                {Object.entries(LICENCES).map(([licence, packages]) => (
                    <View key={licence}>
                        <Text variant='labelLarge'>{licence}</Text>
                        <QuietText>{packages.join('\n')}</QuietText>
                    </View>
                ))}
            </Section>
        </ScrollPage>
    );
}
