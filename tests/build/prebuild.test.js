import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { AndroidConfig, XML } from 'expo/config-plugins';

const SOURCES = ['package.json', 'app.config.js', 'plugins', 'modules', 'assets/icons', 'scripts/expo.js'];
const MAIN = 'android/app/src/main';
const KOTLIN = 'modules/reader-hardware/android/src/main/java/app/speedreader/hardware';
const { version } = JSON.parse(readFileSync('package.json', 'utf8'));

const root = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const locate = (device, file = '') => path.join(root, device, file);
const read = (device, file) => readFileSync(locate(device, file), 'utf8');
const readXml = (device, file) => XML.parseXMLAsync(read(device, file));
const readManifest = async (device, variant = 'main') => (await readXml(device, `android/app/src/${variant}/AndroidManifest.xml`)).manifest;
const attributes = (elements = []) => elements.map(element => element.$);
const gradleValue = (device, key) => read(device, 'android/app/build.gradle').match(new RegExp(`^\\s*${key} ['"]?([\\w.-]+)`, 'm'))[1];

function run(device, args, appDevice = device) {
    return promisify(execFile)(process.execPath, args, { cwd: locate(device), env: { ...process.env, CI: '1', APP_DEVICE: appDevice } });
}

function prebuild(device, platform) {
    SOURCES.forEach(source => cpSync(source, locate(device, source), { recursive: true }));
    symlinkSync(path.resolve('node_modules'), locate(device, 'node_modules'), 'junction');

    return run(device, ['scripts/expo.js', 'prebuild', '--no-install', '--platform', platform]);
}

async function themeItems(device, name) {
    return AndroidConfig.Styles.getStylesGroupAsObject(await readXml(device, `${MAIN}/res/values/styles.xml`), { name });
}

async function sharedTypes(device) {
    const filters = (await readManifest(device)).application[0].activity[0]['intent-filter'];

    return filters.flatMap(filter => attributes(filter.data)).map(data => data['android:mimeType']).filter(Boolean);
}

let linkedModules;

beforeAll(async () => {
    await Promise.all([prebuild('phone', 'all'), prebuild('watch', 'android')]);

    const { stdout } = await run('watch', ['node_modules/expo/bin/autolinking', 'resolve', '--platform', 'android', '--json']);

    linkedModules = JSON.parse(stdout).modules;
}, 180000);

afterAll(() => rmSync(root, { recursive: true, force: true }));

describe.each(['phone', 'watch'])('the Android project for the %s', device => {
    it('has the app\'s name and version, and leaves package.json alone', () => {
        expect(read(device, `${MAIN}/res/values/strings.xml`)).toContain('>Speed Reader<');
        expect(gradleValue(device, 'versionName')).toBe(version);
        expect(JSON.parse(read(device, 'package.json')).scripts).toEqual(JSON.parse(readFileSync('package.json', 'utf8')).scripts);
    });

    it('asks for no permission, and removes each that a linked library asks for', async () => {
        const permissions = attributes((await readManifest(device))['uses-permission']);
        const asked = linkedModules
            .flatMap(module => module.projects.map(project => path.join(project.sourceDir, 'src/main/AndroidManifest.xml')))
            .filter(existsSync)
            .flatMap(file => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);

        expect(permissions.filter(permission => permission['tools:node'] !== 'remove')).toEqual([]);
        expect(asked).toContain('android.permission.INTERNET');
        expect(permissions.map(permission => permission['android:name'])).toEqual(expect.arrayContaining(asked));
    });

    it.each(['debug', 'debugOptimized'])('gives the network back to the %s build', async variant => {
        expect(attributes((await readManifest(device, variant))['uses-permission']))
            .toContainEqual({ 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' });
    });

    it('is left out of backups and of transfers to a new device', async () => {
        const { $: application } = (await readManifest(device)).application[0];
        const rules = await readXml(device, `${MAIN}/res/${application['android:dataExtractionRules'].slice(1)}.xml`);

        expect(application['android:allowBackup']).toBe('false');

        for (const kind of ['cloud-backup', 'device-transfer']) {
            expect(attributes(rules['data-extraction-rules'][kind][0].exclude).map(rule => rule.domain))
                .toEqual(expect.arrayContaining(['root', 'file', 'database', 'sharedpref']));
        }
    });

    it('declares the capability that the other device looks for, safe from shrinking', async () => {
        const [capabilities] = (await readXml(device, `${MAIN}/res/values/link_capability.xml`)).resources['string-array'];

        expect(capabilities).toMatchObject({ $: { name: 'android_wear_capabilities' }, item: [`speed_reader_${device}`] });
        expect(read(device, `${KOTLIN}/Link.kt`)).toContain(`"${capabilities.item[0]}"`);
        expect(read(device, `${MAIN}/res/raw/link_capability_keep.xml`)).toContain('@array/android_wear_capabilities');
    });

    it('has an adaptive icon with a monochrome layer, and both languages', () => {
        expect(read(device, `${MAIN}/res/mipmap-anydpi-v26/ic_launcher_round.xml`)).toContain('<monochrome');
        expect(read(device, `${MAIN}/res/xml/locales_config.xml`).match(/(?<=android:name=")\w+/g)).toEqual(['en', 'es']);
    });

    it('leaves the Back key to JavaScript', async () => {
        expect((await readManifest(device)).application[0].$['android:enableOnBackInvokedCallback']).toBe('false');
    });
});

describe('the watch project', () => {
    it('has the phone\'s package and a version code of its own', () => {
        expect(gradleValue('watch', 'applicationId')).toBe(gradleValue('phone', 'applicationId'));
        expect(gradleValue('watch', 'versionCode')).not.toBe(gradleValue('phone', 'versionCode'));
    });

    it('is a standalone watch app for ARM, with no share target', async () => {
        const manifest = await readManifest('watch');

        expect(attributes(manifest['uses-feature'])).toEqual([{ 'android:name': 'android.hardware.type.watch' }]);
        expect(attributes(manifest.application[0]['meta-data']))
            .toContainEqual({ 'android:name': 'com.google.android.wearable.standalone', 'android:value': 'true' });
        expect(read('watch', 'android/gradle.properties')).toMatch(/^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m);
        expect(await sharedTypes('watch')).toEqual([]);
    });

    it.each(['Theme.App.SplashScreen', 'AppTheme'])('turns swipe-to-dismiss off in %s', async theme => {
        expect(await themeItems('watch', theme)).toMatchObject({ 'android:windowSwipeToDismiss': 'false' });
    });

    it('hands the crown to the native module', () => {
        const activity = read('watch', `${MAIN}/java/app/speedreader/MainActivity.kt`);

        expect(activity).toMatch(/^import app\.speedreader\.hardware\.Crown$/m);
        expect(activity).toMatch(/class MainActivity[^}]+override fun dispatchGenericMotionEvent[^}]+Crown\.forward\(this, event\)/);
    });

    it('starts with a 48 dp icon on black', () => {
        expect(read('watch', `${MAIN}/res/drawable/splashscreen_logo.xml`)).toContain('android:width="48dp"');
        expect(read('watch', `${MAIN}/res/values/colors.xml`)).toContain('"splashscreen_background">#000000<');
    });
});

describe('the phone project', () => {
    it('takes shared text and EPUBs, and turns freely', async () => {
        expect(await sharedTypes('phone')).toEqual(['text/plain', 'application/epub+zip']);
        expect((await readManifest('phone')).application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
    });

    it('has nothing of the watch', async () => {
        expect(read('phone', `${MAIN}/AndroidManifest.xml`)).not.toMatch(/type\.watch|wearable/);
        expect(read('phone', `${MAIN}/java/app/speedreader/MainActivity.kt`)).not.toContain('Crown');
        expect(await themeItems('phone', 'AppTheme')).not.toHaveProperty(['android:windowSwipeToDismiss']);
    });

    it('has a light and a dark splash screen', () => {
        expect(read('phone', `${MAIN}/res/values/colors.xml`)).toContain('"splashscreen_background">#fff8f6<');
        expect(read('phone', `${MAIN}/res/values-night/colors.xml`)).toContain('"splashscreen_background">#080403<');
    });
});

describe('the iOS project', () => {
    it('runs on tablets, and takes shared text and files', () => {
        expect(read('phone', 'ios/SpeedReader.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
        expect(read('phone', 'ios/ShareExtension/ShareExtension-Info.plist').match(/(?<=NSExtensionActivationSupports)\w+/g))
            .toEqual(['Text', 'FileWithMaxCount']);
    });

    it('keeps the stored texts out of iCloud', () => {
        expect(read('phone', 'ios/SpeedReader/AppDelegate.swift'))
            .toMatch(/didFinishLaunchingWithOptions launchOptions[^}]+isExcludedFromBackup = true[^}]+\.documentDirectory/);
    });
});

it('links the native module on Android', () => {
    const [project] = linkedModules.find(module => module.packageName === 'reader-hardware').projects;
    const className = project.modules[0].classifier;

    expect(existsSync(path.join(project.sourceDir, 'src/main/java', `${className.replaceAll('.', '/')}.kt`))).toBe(true);
});

it('refuses a misspelt APP_DEVICE', async () => {
    await expect(run('watch', ['scripts/expo.js', 'config'], 'wear')).rejects.toThrow('APP_DEVICE must be "phone" or "watch"');
});
