import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { THEMES } from '../../includes/appearance/theme';
import { useDevice } from '../../includes/appearance/useDevice';
import { useSetting } from '../../includes/state/useServices';
import { doubleTapGuard } from './doubleTapGuard';

/** Picks the theme, and gives a watch in the browser the outline that real glass would. */
export default function Appearance({ children }) {
    const { isWatch, isRound, width, height } = useDevice();
    const choice = useSetting('theme');
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const theme = isWatch ? THEMES.watch : THEMES[choice === 'system' ? systemScheme : choice];
    const { background, outlineVariant } = theme.colors;
    const glass = isWatch && Platform.OS === 'web' && { flexGrow: 0, flexBasis: height, width, borderRadius: isRound ? width / 2 : 0 };

    useEffect(() => {
        setBackgroundColorAsync(background);
    }, [background]);

    return (
        <GestureHandlerRootView style={[styles.window, { backgroundColor: glass ? outlineVariant : background }]}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} hidden={isWatch} />
            <View style={[styles.screen, { backgroundColor: background }, glass]} {...doubleTapGuard}>
                <PaperProvider theme={theme}>{children(theme)}</PaperProvider>
            </View>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    screen: { flexGrow: 1, flexBasis: 0, width: '100%', overflow: 'hidden' }
});
