import { useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider, Switch, Text } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { SPACE, THEMES } from '../../includes/appearance/theme';
import { isLinkCut, setLinkCut } from '../../includes/device/link.web';

const bezel = { border: `10px solid ${THEMES.light.colors.onSurface}`, outline: `1px solid ${THEMES.light.colors.outline}` };
const PHONE = { ...bezel, width: 390, height: 'min(800px, 100vh - 56px)', borderRadius: 40 };
const WATCH = { ...bezel, width: 192, height: 192, borderRadius: '50%' };

/** The web preview's front page: the real app twice, as a phone and as a round watch. */
export default function DevicePair() {
    const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
    const [isLinked, setIsLinked] = useState(() => !isLinkCut());

    function changeLink(value) {
        setLinkCut(!value);
        setIsLinked(value);
    }

    return (
        <PaperProvider theme={theme}>
            <View style={[styles.page, { backgroundColor: theme.colors.surfaceVariant }]}>
                <iframe title={t('preview.phone')} src='?device=phone' allow='clipboard-read' style={PHONE} />
                <View style={styles.side}>
                    <Text variant='headlineMedium'>{t('appName')}</Text>
                    <iframe title={t('preview.watch')} src='?device=watch' style={WATCH} />
                    <View style={styles.link}>
                        <Text variant='titleMedium'>{t('preview.link')}</Text>
                        <Switch aria-label={t('preview.link')} value={isLinked} onValueChange={changeLink} />
                    </View>
                    <Text variant='bodyMedium' style={styles.help}>{t('preview.help')}</Text>
                </View>
            </View>
        </PaperProvider>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 56 },
    side: { width: 260, alignItems: 'center', gap: SPACE.xl },
    link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    help: { textAlign: 'center' }
});
