import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PORT = 8097;
const SERVER_URL = `http://localhost:${PORT}`;

function findChromium(): string {
    const candidatePaths = (process.env.PATH ?? '')
        .split(delimiter)
        .map((directory: string) => join(directory, 'chromium'));
    const path = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
    if (path === undefined) {
        throw new Error('chromium is not on PATH; set CHROMIUM_PATH to a Chromium or Chrome executable');
    }
    return path;
}

export default defineConfig({
    outputDir: '../test-results',
    reporter: 'list',
    workers: 1,
    // The first test also waits for the bundle.
    timeout: 240_000,
    expect: { timeout: 30_000 },
    use: {
        baseURL: SERVER_URL,
        locale: 'en-US',
        viewport: { width: 390, height: 844 },
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        command: `npm run dev -- --port ${PORT}`,
        cwd: '..',
        url: SERVER_URL,
        env: { BROWSER: 'none', CI: 'true' },
        timeout: 120_000,
    },
});
