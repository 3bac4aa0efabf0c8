// Runs the Expo command line with its network calls and telemetry off, and without a line for each bundled text.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

const expo = spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...process.argv.slice(2)], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Only an export lists its files. The other commands may ask questions, so they keep the terminal.
    stdio: ['inherit', process.argv[2] === 'export' ? 'pipe' : 'inherit', 'inherit']
});

if (expo.stdout) {
    createInterface({ input: expo.stdout }).on('line', line => line.includes('assets/library/') || console.log(line));
}

expo.on('close', code => {
    process.exitCode = code ?? 1;
});
