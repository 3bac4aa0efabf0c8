import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

/** Playwright launch options for the Chromium in `CHROME_PATH` or on `PATH`. */
export function chromiumOptions() {
    const onPath = process.env.PATH.split(path.delimiter).flatMap(folder => NAMES.map(name => path.join(folder, name)));
    const executablePath = process.env.CHROME_PATH ?? onPath.find(existsSync);

    if (!executablePath) {
        throw new Error('Chromium was not found. Put it on PATH, or set CHROME_PATH.');
    }

    return { executablePath, args: ['--disable-quic'] };
}
