import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '../../includes/appearance/strings';
import { SPACE } from '../../includes/appearance/theme';
import { useDevice } from '../../includes/appearance/useDevice';
import { useSpeedSetup } from '../../includes/state/useSpeedSetup';
import PillButton from '../common/PillButton';
import RimButton from './RimButton';
import SpeedDial from './SpeedDial';

export default function SpeedSetupScreen({ navigation }) {
    const { colors } = useTheme();
    const { isWatch, isTablet, isLandscape, width, height } = useDevice();
    const setup = useSpeedSetup();
    const cancel = setup.isFirstLaunch ? undefined : navigation.goBack;

    function finish() {
        setup.save();
        if (setup.isFirstLaunch) {
            navigation.replace('Library');
        } else {
            navigation.goBack();
        }
    }

    if (isWatch) {
        return (
            <View style={styles.page}>
                <SpeedDial size={width} setup={setup} onSwipeAway={cancel} />
                <RimButton isPrimary label={t('setup.done')} onPress={finish} />
            </View>
        );
    }

    const dial = <SpeedDial size={Math.min(isTablet ? 440 : 340, Math.min(width, height) - 2 * SPACE.xl)} setup={setup} />;
    const heading = (
        <View style={styles.words}>
            <Text role='heading' variant='headlineMedium' style={styles.centred}>{t('setup.title')}</Text>
            <Text variant='bodyLarge' style={[styles.centred, { color: colors.onSurfaceVariant }]}>{t('setup.hint')}</Text>
        </View>
    );
    const done = (
        <View style={styles.done}>
            <PillButton onPress={finish}>{t('setup.done')}</PillButton>
            {cancel && <PillButton mode='text' onPress={cancel}>{t('actions.cancel')}</PillButton>}
        </View>
    );

    return (
        <SafeAreaView style={styles.page}>
            <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.sideBySide]}>
                {isLandscape ? <>{dial}<View style={styles.beside}>{heading}{done}</View></> : <>{heading}{dial}{done}</>}
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xxl, padding: SPACE.xl },
    sideBySide: { flexDirection: 'row' },
    beside: { flexShrink: 1, alignItems: 'center', gap: SPACE.xl },
    words: { maxWidth: 340, gap: SPACE.sm },
    centred: { textAlign: 'center' },
    done: { width: 240, maxWidth: '100%', gap: SPACE.sm }
});
