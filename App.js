import { AtkinsonHyperlegibleNext_600SemiBold as readingFont } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Appearance from './components/common/Appearance';
import DevicePair from './components/common/DevicePair';
import { noteScreenChange } from './components/common/doubleTapGuard';
import Message from './components/common/Message';
import Recovery from './components/common/Recovery';
import PhoneNavigator from './components/phone/PhoneNavigator';
import WatchNavigator from './components/watch/WatchNavigator';
import { t } from './includes/appearance/strings';
import { navigationTheme, READING_FONT } from './includes/appearance/theme';
import { host } from './includes/device/host';
import { createServices } from './includes/state/services';
import { ServicesContext } from './includes/state/useServices';
import { useStartup } from './includes/state/useStartup';

const Navigator = host.isWatch ? WatchNavigator : PhoneNavigator;
const documentTitle = { formatter: () => t('appName') };

function Screens({ theme }) {
    const [fontsLoaded, fontError] = useFonts({ [READING_FONT]: readingFont, ...MaterialCommunityIcons.font });
    const { status, firstRoutes, retry } = useStartup(fontsLoaded || fontError !== null);

    if (status === 'failed') {
        return <Message text={t('trouble.cannotLoad')} action={t('trouble.retry')} onPress={retry} />;
    }

    return status === 'ready' && (
        <Recovery>
            {hasRecovered => (
                <NavigationContainer
                    theme={navigationTheme(theme)}
                    documentTitle={documentTitle}
                    initialState={firstRoutes(hasRecovered)}
                    onStateChange={noteScreenChange}
                >
                    <Navigator />
                </NavigationContainer>
            )}
        </Recovery>
    );
}

function Device() {
    const [services] = useState(createServices);

    return (
        <ServicesContext value={services}>
            <SafeAreaProvider>
                <Appearance>{theme => <Screens theme={theme} />}</Appearance>
            </SafeAreaProvider>
        </ServicesContext>
    );
}

export default function App() {
    return host.showsBothDevices ? <DevicePair /> : <Device />;
}
