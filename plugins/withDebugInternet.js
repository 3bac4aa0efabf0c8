import path from 'node:path';

import plugins from 'expo/config-plugins.js';

const { readAndroidManifestAsync, writeAndroidManifestAsync } = plugins.AndroidConfig.Manifest;

const INTERNET = 'android.permission.INTERNET';
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

/** The main manifest blocks the network. Debug builds get it back, because they load their JavaScript from Metro. */
export default function withDebugInternet(config) {
    return plugins.withDangerousMod(config, ['android', async mod => {
        for (const variant of DEBUG_VARIANTS) {
            const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml');
            const { manifest } = await readAndroidManifestAsync(file);

            manifest['uses-permission'] = [
                ...(manifest['uses-permission'] ?? []).filter(permission => permission.$['android:name'] !== INTERNET),
                // A plain entry would be merged with the main manifest's "remove".
                { $: { 'android:name': INTERNET, 'tools:node': 'replace' } }
            ];
            await writeAndroidManifestAsync(file, { manifest });
        }

        return mod;
    }]);
}
