import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { chapterLabel, formatDuration, formatPercent } from '../../includes/appearance/format';
import { t } from '../../includes/appearance/strings';
import { SPACE } from '../../includes/appearance/theme';
import { useDocument } from '../../includes/state/useDocument';
import { useShownLibrary } from '../../includes/state/useShown';
import DocumentActions from './DocumentActions';
import LongList from './LongList';
import Meter from './Meter';
import Page, { useContentPadding } from './Page';
import QuietText from './QuietText';
import { LinkRow } from './Row';
import Section from './Section';
import Warning from './Warning';
import WordCount from './WordCount';

function Summary({ document, progress, times }) {
    const progressText = t('document.progress', { percent: formatPercent(progress) });
    const wholeTime = times && t('document.time', { time: formatDuration(times.whole), speed: t('units.speed', { wpm: times.wpm }) });

    return (
        <View style={styles.summary}>
            <View>
                <Text variant='headlineSmall' role='heading'>{document.title}</Text>
                {Boolean(document.author) && <QuietText variant='bodyLarge'>{document.author}</QuietText>}
            </View>
            <WordCount document={document} />
            <QuietText style={styles.time}>{wholeTime}</QuietText>
            <Meter fraction={progress} label={progressText} />
            <View style={styles.progress}>
                <Text variant='labelLarge'>{progressText}</Text>
                {Boolean(times?.left) && <QuietText>{t('player.timeLeft', { time: formatDuration(times.left) })}</QuietText>}
            </View>
        </View>
    );
}

function Details({ document, navigation }) {
    const { body, isDamaged, progress, currentChapter, times } = useDocument(document);
    const padding = useContentPadding();

    const header = (
        <View style={styles.header}>
            <Section>
                <Summary document={document} progress={progress} times={times} />
                <Warning text={isDamaged && t('player.damaged')} />
                <DocumentActions document={document} isDamaged={isDamaged} />
            </Section>
            {body && <Text variant='titleMedium' role='heading' style={styles.heading}>{t('document.chapters')}</Text>}
        </View>
    );

    const renderChapter = ({ item: chapter }) => (
        <LinkRow
            title={chapterLabel(chapter, body, document)}
            detail={chapter.index === currentChapter && t('document.current')}
            isSelected={chapter.index === currentChapter}
            onPress={() => navigation.navigate('Player', { id: document.id, at: chapter.startWord })}
            style={styles.chapter}
        />
    );

    return (
        <LongList
            data={body?.chapters ?? []}
            renderItem={renderChapter}
            keyExtractor={chapter => String(chapter.index)}
            contentContainerStyle={padding}
            ListHeaderComponent={header}
        />
    );
}

export default function DocumentScreen({ navigation, route }) {
    const document = useShownLibrary(state => state.documents[route.params.id]);
    const isGone = !document || document.hidden;

    useEffect(() => {
        if (isGone) {
            navigation.popTo('Library');
        }
    }, [isGone, navigation]);

    return <Page title={t('document.details')}>{document && <Details key={document.id} document={document} navigation={navigation} />}</Page>;
}

const styles = StyleSheet.create({
    header: { gap: SPACE.lg, paddingBottom: SPACE.sm },
    summary: { gap: SPACE.md, paddingBottom: SPACE.sm },
    // Holds its line while the text loads, so that Read does not move.
    time: { minHeight: 20 },
    progress: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md, marginTop: -SPACE.xs },
    heading: { paddingHorizontal: SPACE.lg },
    chapter: { marginBottom: SPACE.sm }
});
