import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACE } from '../../includes/appearance/theme';
import Header from './Header';

/** A phone screen: a header over content of a bounded width. */
export default function Page({ children, ...header }) {
    const { top, left, right } = useSafeAreaInsets();

    return (
        <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <View style={styles.column}>
                <Header {...header} />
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
    stack: { gap: SPACE.md }
});
