import { memo } from 'react';
import { BackHandler, Platform } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useTheme } from 'react-native-paper';

import { formatPercent } from '../../includes/appearance/format';
import { t } from '../../includes/appearance/strings';
import { useProgress, useStorageWarnings, useWatchShelf } from '../../includes/state/useShelf';
import { useShownSync } from '../../includes/state/useShown';
import NoteRow from './NoteRow';
import PillRow from './PillRow';
import RimList from './RimList';

// The system's own swipe-to-dismiss is off, because the Player rewinds with that swipe.
const leaveApp = Platform.OS === 'android' ? () => BackHandler.exitApp() : undefined;

function Ring({ fraction }) {
    const { colors } = useTheme();

    return (
        <CircularProgress
            size={24}
            width={3}
            rotation={0}
            lineCap='round'
            fill={fraction * 100}
            tintColor={colors.primary}
            backgroundWidth={1}
            backgroundColor={colors.outline}
        />
    );
}

const DocumentRow = memo(function DocumentRow({ document, navigation }) {
    const progress = useProgress(document);
    const open = () => navigation.navigate('Player', { id: document.id });

    return <PillRow label={document.title} spoken={formatPercent(progress)} left={<Ring fraction={progress} />} onPress={open} />;
});

export default function LibraryScreen({ navigation }) {
    const documents = useWatchShelf();
    const transfers = Object.entries(useShownSync(state => state.transferring));
    const warnings = useStorageWarnings();
    const isEmpty = documents.length + transfers.length === 0;

    const extras = [
        { id: 'settings', row: <PillRow icon='cog-outline' label={t('settings.title')} onPress={() => navigation.navigate('Settings')} /> },
        ...warnings.map(text => ({ id: text, row: <NoteRow role='alert' text={text} /> })),
        ...transfers.map(([id, { title, fraction }]) => ({
            id: `transfer ${id}`,
            row: <PillRow disabled label={title} detail={t('link.transferring')} left={<Ring fraction={fraction} />} />
        })),
        ...(isEmpty ? [{ id: 'empty', row: <NoteRow text={t('library.allHidden')} /> }] : [])
    ];

    // The list starts again at its top when another title moves there, as the one just read does.
    return (
        <RimList
            key={documents[0]?.id}
            data={[...extras, ...documents]}
            keyExtractor={item => item.id}
            renderItem={({ item }) => item.row ?? <DocumentRow document={item} navigation={navigation} />}
            onLeave={leaveApp}
        />
    );
}
