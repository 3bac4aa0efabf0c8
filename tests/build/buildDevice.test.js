import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Each step is replaced by a script that prints how it was called.
const ECHO = `const step = [require('path').basename(__filename), ...process.argv.slice(2)].join(' ');
console.log(process.env.APP_DEVICE + ': ' + step);
process.exit(step.startsWith(process.env.FAILING) ? 3 : 0);`;

const folder = mkdtempSync(path.join(tmpdir(), 'build-device-'));

function build(args, env) {
    const options = { cwd: folder, encoding: 'utf8', env: { HOME: folder, USERPROFILE: folder, PATH: folder, ...env } };
    const { status, stdout, stderr } = spawnSync(process.execPath, [path.resolve('scripts/buildDevice.js'), ...args], options);

    return { status, stderr, steps: stdout.split('\n').filter(Boolean) };
}

beforeAll(() => {
    mkdirSync(path.join(folder, 'scripts'));
    ['bundleLibrary.js', 'expo.js'].forEach(name => writeFileSync(path.join(folder, 'scripts', name), ECHO));
});

afterAll(() => rmSync(folder, { recursive: true }));

describe('a device build', () => {
    it.each([['android', 'phone'], ['wear', 'watch']])('for %s bundles every work, then runs a clean %s project', (target, device) => {
        expect(build([target, '--variant', 'release'], { ANDROID_HOME: folder, APP_DEVICE: 'left over' })).toMatchObject({
            status: 0,
            steps: [
                `${device}: bundleLibrary.js --release`,
                `${device}: expo.js prebuild --clean --platform android`,
                `${device}: expo.js run:android --variant release`
            ]
        });
    });

    it('stops when the library cannot be bundled', () => {
        expect(build(['wear'], { ANDROID_HOME: folder, FAILING: 'bundleLibrary' }))
            .toMatchObject({ status: 3, steps: ['watch: bundleLibrary.js --release'] });
    });

    it.each([
        ['android', {}, 'The Android SDK was not found'],
        ['wear', { ANDROID_HOME: path.join(folder, 'moved') }, 'The Android SDK was not found'],
        ['ios', {}, 'Xcode was not found'],
        ['toaster', {}, 'android|wear|ios']
    ])('for %s says what is missing before it changes anything', (target, env, message) => {
        expect(build([target], env)).toEqual({ status: 1, steps: [], stderr: expect.stringContaining(message) });
    });
});
