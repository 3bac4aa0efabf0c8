import { View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';

import { t } from '../../includes/appearance/strings';
import { MAX_TITLE_LENGTH } from '../../includes/library/schemas';

export const isTitle = text => text.trim() !== '';

/** `ground` is the colour behind the field, which its label cuts into the outline. */
export default function TitleField({ value, ground, onSubmit, ...props }) {
    const isValid = isTitle(value);

    return (
        <View>
            <TextInput
                mode='outlined'
                label={t('document.title')}
                accessibilityLabel={t('document.title')}
                value={value}
                error={!isValid}
                maxLength={MAX_TITLE_LENGTH}
                returnKeyType='done'
                onSubmitEditing={() => isValid && onSubmit()}
                style={{ backgroundColor: ground }}
                {...props}
            />
            {!isValid && <HelperText type='error' role='alert'>{t('document.titleMissing')}</HelperText>}
        </View>
    );
}
