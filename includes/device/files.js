import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'texts');

/** Texts. A write that is cut short leaves part of a file, so a record names a file only once it is written. */
export const files = {
    read: async name => new File(folder(), name).text(),

    async write(name, text) {
        folder().create({ idempotent: true });
        new File(folder(), name).write(text);
    },

    async remove(name) {
        const file = new File(folder(), name);

        if (file.exists) {
            file.delete();
        }
    }
};

export async function readAsset(assetModule) {
    // In a release build this copies the asset out of the package; nothing is downloaded.
    const asset = await Asset.fromModule(assetModule).downloadAsync();

    return new File(asset.localUri).text();
}
