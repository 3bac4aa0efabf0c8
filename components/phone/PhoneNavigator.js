import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIncomingShares } from '../../includes/state/useIncomingShares';
import SpeedSetupScreen from '../player/SpeedSetupScreen';
import AboutScreen from './AboutScreen';
import DocumentScreen from './DocumentScreen';
import ImportScreen from './ImportScreen';
import LibraryScreen from './LibraryScreen';
import PlayerScreen from './PlayerScreen';
import SettingsScreen from './SettingsScreen';

const Stack = createNativeStackNavigator();

export default function PhoneNavigator() {
    useIncomingShares();

    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name='Library' component={LibraryScreen} />
            <Stack.Screen name='SpeedSetup' component={SpeedSetupScreen} />
            <Stack.Screen name='Player' component={PlayerScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name='Document' component={DocumentScreen} />
            <Stack.Screen name='Import' component={ImportScreen} />
            <Stack.Screen name='Settings' component={SettingsScreen} />
            <Stack.Screen name='About' component={AboutScreen} />
        </Stack.Navigator>
    );
}
