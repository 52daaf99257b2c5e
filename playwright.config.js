import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 4173;
const executablePath = process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

// APP_URL points the tests at a server that is already running, such as `npm run web`.
const APP_URL = process.env.APP_URL;

export default defineConfig({
    testDir: 'tests/browser',
    outputDir: 'test-results/playwright',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    workers: 2,
    reporter: 'list',
    webServer: APP_URL ? undefined : { command: `sirv dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
    use: {
        baseURL: APP_URL ?? `http://127.0.0.1:${PORT}`,
        actionTimeout: 20_000,
        locale: 'it-IT',
        timezoneId: 'Europe/Rome',
        viewport: { width: 390, height: 844 },
        launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
    },
});
