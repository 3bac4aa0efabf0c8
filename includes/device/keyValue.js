import AsyncStorage from '@react-native-async-storage/async-storage';

import { host } from './host';

// The preview's devices share one browser origin, so each keeps to its own keys.
const prefix = `${host.name}/`;

/** Small records. Writes land in the order they were asked for, and each is whole or absent. */
export const keyValue = {
    async keys() {
        const keys = await AsyncStorage.getAllKeys();

        return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },

    async getMany(keys) {
        const pairs = await AsyncStorage.multiGet(keys.map(key => prefix + key));

        return pairs.map(([key, value]) => [key.slice(prefix.length), value]);
    },

    set: (key, value) => AsyncStorage.setItem(prefix + key, value),
    remove: key => AsyncStorage.removeItem(prefix + key)
};
