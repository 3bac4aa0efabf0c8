import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { MAX_FONT_SCALE, MIN_FONT_SCALE } from '../../includes/library/settings';
import { useSettings } from '../../includes/state/useSettings';
import IconAction from './IconAction';

const STEP = 0.1;

/** Minus and plus around the reading font's size. `children` go above the figure. */
export default function FontSizeStepper({ mode, style, children }) {
    const { settings: { fontScale }, change } = useSettings();
    const stepBy = step => () => change({ fontScale: fontScale + step });

    return (
        <View style={[styles.row, style]}>
            <IconAction mode={mode} icon='minus' label={t('settings.smaller')} disabled={fontScale <= MIN_FONT_SCALE} onPress={stepBy(-STEP)} />
            <View style={styles.value}>
                {children}
                <Text variant='labelLarge' aria-live='polite'>{t('units.percent', { value: Math.round(fontScale * 100) })}</Text>
            </View>
            <IconAction mode={mode} icon='plus' label={t('settings.larger')} disabled={fontScale >= MAX_FONT_SCALE} onPress={stepBy(STEP)} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    value: { flexGrow: 1, flexShrink: 1, minWidth: 60, alignItems: 'center' }
});
