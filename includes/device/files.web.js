import { Asset } from 'expo-asset';
import { createStore, del, get, set } from 'idb-keyval';

import { host } from './host';

const store = createStore(`speed-reader-${host.name}`, 'texts');

export const files = {
    async read(name) {
        const text = await get(name, store);

        if (text === undefined) {
            throw new Error(`There is no file named ${name}.`);
        }

        return text;
    },

    write: (name, text) => set(name, text, store),
    remove: name => del(name, store)
};

export async function readAsset(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);

    if (!response.ok) {
        throw new Error(`A bundled text could not be loaded (${response.status}).`);
    }

    return response.text();
}
