import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { RADIUS, SPACE } from '../../includes/appearance/theme';
import PillButton from '../common/PillButton';

/** A dialog that is open for as long as it is mounted, and stays above the keyboard. */
export default function Question({ title, cancel = t('actions.cancel'), confirm, canConfirm = true, onCancel, onConfirm, children }) {
    return (
        <Portal>
            <KeyboardAvoidingView behavior='height' style={styles.area}>
                <Dialog visible onDismiss={onCancel} style={styles.dialog}>
                    <Dialog.Title>{title}</Dialog.Title>
                    <Dialog.Content style={styles.content}>{children}</Dialog.Content>
                    <Dialog.Actions style={styles.actions}>
                        <PillButton mode='text' onPress={onCancel}>{cancel}</PillButton>
                        {confirm && <PillButton disabled={!canConfirm} onPress={onConfirm}>{confirm}</PillButton>}
                    </Dialog.Actions>
                </Dialog>
            </KeyboardAvoidingView>
        </Portal>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1 },
    dialog: { alignSelf: 'center', width: '88%', maxWidth: 480, borderRadius: RADIUS.card },
    content: { gap: SPACE.md },
    actions: { flexWrap: 'wrap' }
});
