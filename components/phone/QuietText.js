import { Text, useTheme } from 'react-native-paper';

export default function QuietText({ style, ...props }) {
    return <Text variant='bodyMedium' style={[{ color: useTheme().colors.onSurfaceVariant }, style]} {...props} />;
}
