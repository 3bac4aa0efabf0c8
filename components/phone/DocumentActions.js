import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { SPACE } from '../../includes/appearance/theme';
import { useSaving } from '../../includes/state/useSaving';
import { useServices } from '../../includes/state/useServices';
import PillButton from '../common/PillButton';
import Question from './Question';
import TitleField, { isTitle } from './TitleField';
import Warning from './Warning';

function RenameQuestion({ document, onClose }) {
    const { library } = useServices();
    const { colors } = useTheme();
    const { attempt, error } = useSaving();
    const [title, setTitle] = useState(document.title);
    const save = async () => await attempt(() => library.rename(document.id, title)) && onClose();

    return (
        <Question title={t('document.rename')} confirm={t('actions.save')} canConfirm={isTitle(title)} onCancel={onClose} onConfirm={save}>
            <TitleField autoFocus ground={colors.elevation.level3} value={title} onChangeText={setTitle} onSubmit={save} />
            <Warning text={error} />
        </Question>
    );
}

function DeleteQuestion({ document, onClose }) {
    const { library } = useServices();
    const { attempt, error } = useSaving();
    const remove = () => attempt(() => library.remove(document.id));

    return (
        <Question title={t('document.deleteTitle')} confirm={t('document.delete')} onCancel={onClose} onConfirm={remove}>
            <Text variant='bodyMedium'>{t('document.deleteText')}</Text>
            <Warning text={error} />
        </Question>
    );
}

export default function DocumentActions({ document, isDamaged }) {
    const { id, origin } = document;
    const navigation = useNavigation();
    const { library } = useServices();
    const { attempt, error } = useSaving();
    const [asking, setAsking] = useState(null);
    const close = () => setAsking(null);
    const minor = { mode: 'outlined', style: styles.minor };

    return (
        <>
            <PillButton icon='play' disabled={isDamaged} onPress={() => navigation.navigate('Player', { id })}>{t('document.read')}</PillButton>
            <View style={styles.others}>
                <PillButton {...minor} disabled={isDamaged} onPress={() => navigation.navigate('Player', { id, at: 0 })}>
                    {t('document.restart')}
                </PillButton>
                {origin === 'bundled'
                    ? <PillButton {...minor} onPress={() => attempt(() => library.setHidden(id, true))}>{t('document.hide')}</PillButton>
                    : (
                            <View style={[styles.others, styles.minor]}>
                                <PillButton {...minor} onPress={() => setAsking('rename')}>{t('document.rename')}</PillButton>
                                <PillButton {...minor} onPress={() => setAsking('delete')}>{t('document.delete')}</PillButton>
                            </View>
                        )}
            </View>
            <Warning text={error} />
            {asking === 'rename' && <RenameQuestion document={document} onClose={close} />}
            {asking === 'delete' && <DeleteQuestion document={document} onClose={close} />}
        </>
    );
}

const styles = StyleSheet.create({
    others: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    minor: { flexGrow: 1, maxWidth: '100%' }
});
