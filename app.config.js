import { readFileSync } from 'node:fs';

const APP_ID = 'app.speedreader';
const ICONS = './assets/icons';
const TERRACOTTA = '#be4936';
const BLACK = '#000000';

// Expo's template and libraries ask for these. The app uses none of them.
const BLOCKED_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];

const DEVICES = {
    phone: {
        versionCodeEnding: 0,
        settings: { userInterfaceStyle: 'automatic' },
        plugins: [
            ['expo-splash-screen', {
                image: `${ICONS}/splash-light.png`,
                imageWidth: 160,
                backgroundColor: '#fff8f6',
                dark: { image: `${ICONS}/splash-dark.png`, backgroundColor: '#080403' }
            }],
            ['expo-share-intent', {
                androidIntentFilters: ['text/plain', 'application/epub+zip'],
                iosActivationRules: { NSExtensionActivationSupportsText: true, NSExtensionActivationSupportsFileWithMaxCount: 1 }
            }],
            './plugins/withoutIcloudBackup.js'
        ]
    },
    watch: {
        versionCodeEnding: 1,
        settings: { userInterfaceStyle: 'dark', backgroundColor: BLACK },
        plugins: [
            // Plugins edit a file in reverse order, and this one must follow the splash plugin, which rewrites its theme.
            './plugins/withoutSwipeToDismiss.js',
            ['expo-splash-screen', { backgroundColor: BLACK, android: { drawable: { icon: `${ICONS}/watch-splash.xml` } } }],
            ['expo-build-properties', { android: { buildArchs: ['armeabi-v7a', 'arm64-v8a'] } }],
            './plugins/withWatchManifest.js',
            './plugins/withCrown.js'
        ]
    }
};

export default ({ projectRoot }) => {
    const device = process.env.APP_DEVICE || 'phone';

    if (!Object.hasOwn(DEVICES, device)) {
        throw new Error(`APP_DEVICE must be "phone" or "watch", not "${device}".`);
    }

    const { versionCodeEnding, settings, plugins } = DEVICES[device];
    const { version } = JSON.parse(readFileSync(`${projectRoot}/package.json`, 'utf8'));
    const [major, minor, patch] = version.split('.').map(part => parseInt(part, 10));
    const buildNumber = (major * 100 + minor) * 100 + patch;

    return {
        name: 'Speed Reader',
        slug: 'smartwatch-speed-reader',
        scheme: 'speedreader',
        version,
        orientation: 'default',
        icon: `${ICONS}/icon.png`,
        primaryColor: TERRACOTTA,
        ...settings,
        android: {
            // The link joins only apps of one package name, and the store wants a version code for each APK.
            package: APP_ID,
            versionCode: buildNumber * 10 + versionCodeEnding,
            adaptiveIcon: {
                foregroundImage: `${ICONS}/adaptive.png`,
                monochromeImage: `${ICONS}/monochrome.png`,
                backgroundColor: TERRACOTTA
            },
            allowBackup: false,
            blockedPermissions: BLOCKED_PERMISSIONS.map(name => `android.permission.${name}`),
            predictiveBackGestureEnabled: false
        },
        ios: { bundleIdentifier: APP_ID, buildNumber: String(buildNumber), supportsTablet: true },
        web: { output: 'single', favicon: `${ICONS}/round.png` },
        plugins: [
            ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
            ['./plugins/withLinkCapability.js', { device }],
            './plugins/withDebugInternet.js',
            './plugins/withoutAndroidBackup.js',
            ...plugins
        ]
    };
};
