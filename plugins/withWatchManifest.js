import plugins from 'expo/config-plugins.js';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = plugins.AndroidConfig.Manifest;

const WATCH = 'android.hardware.type.watch';

/** Marks the APK as a Wear OS app that works without the phone. */
export default function withWatchManifest(config) {
    return plugins.withAndroidManifest(config, mod => {
        const { manifest } = mod.modResults;

        manifest['uses-feature'] = [
            ...(manifest['uses-feature'] ?? []).filter(feature => feature.$['android:name'] !== WATCH),
            { $: { 'android:name': WATCH } }
        ];
        addMetaDataItemToMainApplication(getMainApplicationOrThrow(mod.modResults), 'com.google.android.wearable.standalone', 'true');

        return mod;
    });
}
