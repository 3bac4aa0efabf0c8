import { createNativeStackNavigator } from '@react-navigation/native-stack';

import SpeedSetupScreen from '../player/SpeedSetupScreen';
import LibraryScreen from './LibraryScreen';
import PlayerScreen from './PlayerScreen';
import SettingsScreen from './SettingsScreen';

const Stack = createNativeStackNavigator();

export default function WatchNavigator() {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: false, animation: 'fade' }}>
            <Stack.Screen name='Library' component={LibraryScreen} />
            <Stack.Screen name='SpeedSetup' component={SpeedSetupScreen} />
            <Stack.Screen name='Player' component={PlayerScreen} />
            <Stack.Screen name='Settings' component={SettingsScreen} />
        </Stack.Navigator>
    );
}
