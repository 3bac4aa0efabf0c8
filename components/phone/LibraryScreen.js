import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAB, Searchbar, Text, useTheme } from 'react-native-paper';

import { formatPercent } from '../../includes/appearance/format';
import { t } from '../../includes/appearance/strings';
import { SPACE } from '../../includes/appearance/theme';
import { useDevice } from '../../includes/appearance/useDevice';
import { missingWorksNote, usePhoneShelf, useProgress, useStorageWarnings } from '../../includes/state/useShelf';
import IconAction from '../common/IconAction';
import Choices from './Choices';
import KindBadge from './KindBadge';
import LongList from './LongList';
import Page, { useContentPadding } from './Page';
import QuietText from './QuietText';
import Row from './Row';
import Warning from './Warning';

const FAB_SIZE = 56;

const DocumentRow = memo(function DocumentRow({ document, navigation }) {
    const { id, title, author, kind } = document;
    const percent = formatPercent(useProgress(document));

    return (
        <Row
            title={title}
            detail={author}
            aria-label={[title, author, t(`library.kinds.${kind}`), percent].filter(Boolean).join(', ')}
            right={<View style={styles.facts}><KindBadge kind={kind} /><Text variant='labelLarge'>{percent}</Text></View>}
            onPress={() => navigation.navigate('Document', { id })}
            style={styles.row}
        />
    );
});

export default function LibraryScreen({ navigation }) {
    const { colors } = useTheme();
    const { isLandscape, isTablet } = useDevice();
    const [query, setQuery] = useState('');
    const [filter, setFilter] = useState('all');
    const { documents, emptyText } = usePhoneShelf(query, filter);
    const warnings = useStorageWarnings();
    const padding = useContentPadding(FAB_SIZE + SPACE.sm);
    const renderItem = useCallback(({ item }) => <DocumentRow document={item} navigation={navigation} />, [navigation]);
    // A phone on its side has no room to keep the search in view.
    const pinsSearch = isTablet || !isLandscape;

    const search = (
        <View style={[styles.group, pinsSearch && styles.pinned]}>
            <Searchbar
                role='searchbox'
                value={query}
                onChangeText={setQuery}
                placeholder={t('library.search')}
                accessibilityLabel={t('library.search')}
                searchAccessibilityLabel={t('library.search')}
                autoCorrect={false}
                right={() => query !== '' && <IconAction icon='close' label={t('library.clearSearch')} onPress={() => setQuery('')} />}
            />
            <Choices labels='library.filters' value={filter} onChange={setFilter} />
        </View>
    );

    const header = (
        <View>
            {!pinsSearch && search}
            {warnings.map(text => <View key={text} style={styles.row}><Warning text={text} /></View>)}
            {missingWorksNote && <QuietText variant='bodySmall' style={styles.row}>{missingWorksNote}</QuietText>}
        </View>
    );

    return (
        <Page
            isFirst
            title={t('library.title')}
            action={<IconAction icon='cog-outline' label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />}
        >
            {pinsSearch && search}
            <LongList
                subject={`${filter} ${query}`}
                data={documents}
                renderItem={renderItem}
                keyExtractor={document => document.id}
                keyboardDismissMode='on-drag'
                contentContainerStyle={padding}
                ListHeaderComponent={header}
                ListEmptyComponent={<QuietText variant='bodyLarge' style={styles.empty}>{emptyText}</QuietText>}
            />
            <FAB
                icon='plus'
                color={colors.onPrimary}
                accessibilityLabel={t('import.title')}
                onPress={() => navigation.navigate('Import')}
                style={[styles.fab, { bottom: padding.paddingBottom - FAB_SIZE - SPACE.sm, backgroundColor: colors.primary }]}
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACE.sm, paddingBottom: SPACE.md },
    pinned: { paddingHorizontal: SPACE.lg },
    row: { marginBottom: SPACE.sm },
    facts: { alignItems: 'flex-end', gap: 2 },
    empty: { padding: SPACE.xxl, textAlign: 'center' },
    fab: { position: 'absolute', right: SPACE.lg }
});
