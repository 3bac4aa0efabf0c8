import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { SPACE } from '../../includes/appearance/theme';
import { useImport } from '../../includes/state/useImport';
import PillButton from '../common/PillButton';
import Meter from './Meter';
import { ScrollPage } from './Page';
import Question from './Question';
import QuietText from './QuietText';
import Section from './Section';
import TitleField, { isTitle } from './TitleField';
import Warning from './Warning';
import WordCount from './WordCount';

export default function ImportScreen({ navigation, route }) {
    const share = route.params?.share;
    const { draft, offered, progress, refusal, saved, isSaving, saveError, pick, paste, answerOffer, setTitle, save } = useImport(share);
    const { colors } = useTheme();
    const [wayOut, setWayOut] = useState(null);
    const isWorking = progress !== null;
    const choice = { mode: 'contained-tonal', disabled: isSaving };

    usePreventRemove(draft !== null && saved === null, ({ data }) => !isSaving && setWayOut(data.action));

    useEffect(() => {
        if (saved && saved.share !== share) {
            // This share came during the save, and would be lost with the screen.
            navigation.replace('Import', { share });
        } else if (saved) {
            navigation.replace('Document', { id: saved.id });
        }
    }, [saved, share, navigation]);

    // The draft comes first, where the keyboard cannot cover it.
    return (
        <ScrollPage title={t('import.title')}>
            {isWorking && (
                <Section title={t('import.working')}>
                    <Meter fraction={progress} label={t('import.working')} />
                </Section>
            )}
            {draft && !isWorking && (
                <Section>
                    <TitleField ground={colors.surface} value={draft.title} onChangeText={setTitle} onSubmit={save} />
                    <View style={styles.facts}>
                        {Boolean(draft.author) && <QuietText numberOfLines={2}>{draft.author}</QuietText>}
                        <WordCount document={draft} />
                    </View>
                    <Warning text={saveError} />
                    <PillButton loading={isSaving} disabled={!isTitle(draft.title)} onPress={save}>{t('actions.save')}</PillButton>
                </Section>
            )}
            <Section>
                <PillButton {...choice} icon='book-open-page-variant-outline' onPress={pick}>{t('import.pick')}</PillButton>
                <PillButton {...choice} icon='clipboard-text-outline' onPress={paste}>{t('import.paste')}</PillButton>
                {!isWorking && <Warning text={refusal} />}
                <QuietText style={styles.hint}>{t('import.hint')}</QuietText>
            </Section>
            {offered && (
                <Question
                    title={t('import.replaceTitle')}
                    cancel={t('import.keep')}
                    confirm={t('import.replace')}
                    onCancel={() => answerOffer(false)}
                    onConfirm={() => answerOffer(true)}
                >
                    <Text variant='bodyMedium'>{t('import.replaceText')}</Text>
                </Question>
            )}
            {wayOut && !offered && (
                <Question
                    title={t('import.discardTitle')}
                    cancel={t('import.keep')}
                    confirm={t('import.discard')}
                    onCancel={() => setWayOut(null)}
                    onConfirm={() => navigation.dispatch(wayOut)}
                >
                    <Text variant='bodyMedium'>{t('import.discardText')}</Text>
                </Question>
            )}
        </ScrollPage>
    );
}

const styles = StyleSheet.create({
    facts: { gap: SPACE.sm, paddingVertical: SPACE.xs },
    hint: { paddingTop: SPACE.xs, textAlign: 'center' }
});
