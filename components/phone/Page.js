import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../includes/appearance/strings';
import { CONTENT_WIDTH, SPACE, TOUCH_TARGET } from '../../includes/appearance/theme';
import IconAction from '../common/IconAction';

/** A phone screen: a flat, centred header over content of a bounded width. The first screen has no way back. */
export default function Page({ title, isFirst = false, action, children }) {
    const navigation = useNavigation();
    const { top, left, right } = useSafeAreaInsets();

    return (
        <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <View style={styles.column}>
                <View style={styles.header}>
                    <View style={styles.corner}>
                        {!isFirst && <IconAction icon='arrow-left' label={t('actions.back')} onPress={() => navigation.goBack()} />}
                    </View>
                    <Text variant='titleLarge' role='heading' numberOfLines={1} style={styles.title}>{title}</Text>
                    <View style={styles.corner}>{action}</View>
                </View>
                {children}
            </View>
        </View>
    );
}

/** Padding for what scrolls in a Page, clear of the home bar and of `reserved` dp above it. */
export function useContentPadding(reserved = 0) {
    return { paddingHorizontal: SPACE.lg, paddingBottom: useSafeAreaInsets().bottom + SPACE.lg + reserved };
}

export function ScrollPage({ title, children }) {
    const padding = useContentPadding();

    return (
        <Page title={title}>
            <ScrollView keyboardShouldPersistTaps='handled' automaticallyAdjustKeyboardInsets contentContainerStyle={[padding, styles.stack]}>
                {children}
            </ScrollView>
        </Page>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center' },
    column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: SPACE.sm },
    corner: { width: TOUCH_TARGET },
    title: { flex: 1, textAlign: 'center' },
    stack: { gap: SPACE.md }
});
