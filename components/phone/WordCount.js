import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatNumber } from '../../includes/appearance/format';
import { t } from '../../includes/appearance/strings';
import { SPACE } from '../../includes/appearance/theme';
import KindBadge from './KindBadge';

/** The kind and length of a document or a draft. */
export default function WordCount({ document: { kind, wordCount } }) {
    return (
        <View style={styles.line}>
            <KindBadge kind={kind} />
            <Text variant='bodyMedium'>{t('document.words', { count: wordCount, number: formatNumber(wordCount) })}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm }
});
