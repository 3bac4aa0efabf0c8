import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, useTheme } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { RADIUS, SPACE } from '../../includes/appearance/theme';
import PillButton from '../common/PillButton';

/** A dialog that is open for as long as it is mounted, and stays above the keyboard. A stray tap outside does not answer it. */
export default function Question({ title, cancel = t('actions.cancel'), confirm, canConfirm = true, onCancel, onConfirm, children }) {
    const { colors } = useTheme();

    return (
        <Portal>
            <KeyboardAvoidingView behavior='height' style={styles.area}>
                <Dialog visible dismissable={!confirm} dismissableBackButton onDismiss={onCancel} style={styles.dialog}>
                    <Dialog.Title>{title}</Dialog.Title>
                    <Dialog.Content style={styles.content}>{children}</Dialog.Content>
                    <View style={styles.actions}>
                        <PillButton mode='text' textColor={colors.onSurface} onPress={onCancel}>{cancel}</PillButton>
                        {confirm && <PillButton disabled={!canConfirm} onPress={onConfirm}>{confirm}</PillButton>}
                    </View>
                </Dialog>
            </KeyboardAvoidingView>
        </Portal>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1 },
    dialog: { alignSelf: 'center', width: '88%', maxWidth: 480, borderRadius: RADIUS.card },
    content: { gap: SPACE.md, paddingBottom: SPACE.lg },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm, padding: SPACE.lg, paddingTop: 0 }
});
