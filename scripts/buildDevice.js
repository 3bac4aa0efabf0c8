// Builds the app and runs it on a device: `android`, `wear` or `ios`, then any options for Expo's run command.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

const TARGETS = new Map([
    ['android', { platform: 'android', device: 'phone' }],
    ['wear', { platform: 'android', device: 'watch' }],
    ['ios', { platform: 'ios', device: 'phone' }]
]);

// Where Android Studio puts the SDK on Linux, macOS and Windows. Expo looks there too.
const USUAL_SDK_FOLDERS = ['Android/Sdk', 'Android/sdk', 'Library/Android/sdk', 'AppData/Local/Android/Sdk'];

const SDKS = {
    android: {
        isInstalled() {
            const named = process.env.ANDROID_HOME || process.env.ANDROID_SDK_ROOT;

            return named ? existsSync(named) : USUAL_SDK_FOLDERS.some(folder => existsSync(path.join(homedir(), folder)));
        },
        advice: 'The Android SDK was not found. Install Android Studio, or set ANDROID_HOME to the SDK\'s folder.'
    },
    ios: {
        isInstalled: () => spawnSync('xcodebuild', ['-version']).status === 0,
        advice: 'Xcode was not found. An iOS build needs a Mac with Xcode.'
    }
};

function fail(message) {
    console.error(message);
    process.exit(1);
}

const [name, ...options] = process.argv.slice(2);
const { platform, device } = TARGETS.get(name) ?? fail(`Usage: node scripts/buildDevice.js ${[...TARGETS.keys()].join('|')} [options]`);

function run(...args) {
    const { status } = spawnSync(process.execPath, args, { stdio: 'inherit', env: { ...process.env, APP_DEVICE: device } });

    if (status !== 0) {
        process.exit(status ?? 1);
    }
}

if (!SDKS[platform].isInstalled()) {
    fail(`${SDKS[platform].advice}\nTo try the app without it, run: npm start`);
}

// With a phone and a watch both attached, Expo would take the first. A bare --device makes it ask.
const shouldAsk = process.stdin.isTTY && !options.some(option => /^(-d|--device)(=|$)/.test(option));

run('scripts/bundleLibrary.js', '--release');
// Phone and watch share the android folder, so nothing may be left of the last build.
run('scripts/expo.js', 'prebuild', '--clean', '--platform', platform);
run('scripts/expo.js', `run:${platform}`, ...options, ...(shouldAsk ? ['--device'] : []));
