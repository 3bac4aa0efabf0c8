import { chromiumOptions } from './scripts/chromium.js';

export default {
    testDir: 'tests/browser',
    testMatch: '*.spec.js',
    outputDir: process.env.TEST_OUTPUT ?? 'test-results',
    timeout: 90000,
    expect: { timeout: 15000 },
    workers: 2,
    fullyParallel: true,
    reporter: 'list',
    use: { launchOptions: chromiumOptions(), locale: 'en-US', actionTimeout: 15000 },
    webServer: {
        command: 'node scripts/preview.js',
        env: { PORT: '0' },
        wait: { stdout: /running at (?<playwright_test_base_url>\S+)/ }
    }
};
