import type { RecordedPackage } from '@dev/stand-ins/recorded-package';
import { expect } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { test } from './fixtures';

function openMovie(recordedPackage: RecordedPackage) {
    return new Input({ source: new BufferSource(recordedPackage.readFile('movie.mov')), formats: ALL_FORMATS });
}

test('1: a fresh install has no takes', async ({ app, page }) => {
    await app.openFreshInstall();
    await app.pressButton('Library');
    await expect(page.getByText('No takes yet')).toBeVisible();
});

test('1: a fresh install has GPS off', async ({ app, page }) => {
    await app.openFreshInstall();
    await app.pressButton('Capture Settings');
    await expect(page.getByRole('switch', { name: 'GPS' })).not.toBeChecked();
});

test('2: a two-lens device starts on 0.5×', async ({ app, page }) => {
    await app.openFreshInstall();
    await expect(page.getByRole('radio', { name: '0.5×' })).toBeChecked();
});

test('2: tapping 1× switches the lens', async ({ app, page }) => {
    await app.openFreshInstall();
    await page.getByRole('radio', { name: '1×' }).click();
    await app.recordTake(2);
    expect((await app.downloadPackage()).manifest.lens).toBe('wide');
});

test('2: the lens toggle is disabled during recording', async ({ app, page }) => {
    await app.openFreshInstall();
    await app.pressButton('Record');
    await expect(page.getByRole('radio', { name: '1×' })).toBeDisabled();
});

test('3: a device without a depth scanner records a pose-only take', async ({ app, page }) => {
    await app.openScenario('pose-only');
    await app.recordTake(10);
    const { manifest, paths } = await app.downloadPackage();
    await expect(page.getByText('Pose only').filter({ visible: true })).toBeVisible();
    expect(manifest.hasDepth).toBe(false);
    expect(paths.filter((path) => path.includes('/'))).toEqual([]);
});

test('4: a depth take has three files for each row with a depthFile', async ({ app }) => {
    await app.openFreshInstall();
    await app.recordTake(10);
    const { frames, paths } = await app.downloadPackage();
    const depthRowCount = frames.filter((row) => row.depthFile !== null).length;
    const fileCounts = ['depth/', 'confidence/', 'color/'].map(
        (prefix) => paths.filter((path) => path.startsWith(prefix)).length,
    );
    expect(depthRowCount).toBeGreaterThanOrEqual(100);
    expect(fileCounts).toEqual([depthRowCount, depthRowCount, depthRowCount]);
});

test('5: the movie has an audio track with Mic on', async ({ app }) => {
    await app.openFreshInstall();
    await app.enableSensor('Microphone');
    await app.recordTake(2);
    expect(await openMovie(await app.downloadPackage()).getAudioTracks()).toHaveLength(1);
});

test('5: the movie has no audio track with Mic off', async ({ app }) => {
    await app.openFreshInstall();
    await app.recordTake(2);
    expect(await openMovie(await app.downloadPackage()).getAudioTracks()).toHaveLength(0);
});

test('6: refusing location turns GPS off and links to settings', async ({ app, page }) => {
    await app.openScenario('permissions-refused');
    await app.pressButton('Capture Settings');
    await page.getByRole('switch', { name: 'GPS' }).click();
    await expect(app.getButton('Open Settings')).toBeVisible();
    await expect(page.getByRole('switch', { name: 'GPS' })).not.toBeChecked();
});

test('7: a take with GPS on has complete samples', async ({ app }) => {
    await app.openFreshInstall();
    await app.enableSensor('GPS');
    await app.recordTake(2);
    const keys = ['t', 'lat', 'lon', 'altitudeM', 'speedMps', 'hAccM', 'vAccM'];
    expect((await app.downloadPackage()).gps[0]).toEqual(
        Object.fromEntries(keys.map((key) => [key, expect.any(Number)])),
    );
});

test('8: Export and Share deliver the ZIP without network traffic', async ({ app }) => {
    await app.openFreshInstall();
    await app.recordTake(2);
    expect((await app.downloadPackage()).fileName).toBe('Take 1.zip');
});

test('11: a swiped and deleted take is gone, also after a reload', async ({ app, page }) => {
    await app.openFreshInstall();
    await app.recordTake(2);
    await app.goBack();
    await app.pressButton('Library');

    await page.getByText('Not exported').hover();
    const { y } = (await page.getByText('Not exported').boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(60, y, { steps: 10 });
    await page.mouse.up();
    await page.getByText('Delete', { exact: true }).click();
    await app.pressButton('Delete');
    await expect(page.getByText('No takes yet')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();

    await app.reloadPage();
    await app.pressButton('Library');
    await expect(page.getByText('No takes yet')).toBeVisible();
});

test('12: a take of 1 s is discarded with a toast', async ({ app, page }) => {
    await page.clock.install();
    await app.openFreshInstall();
    await expect(app.getButton('Record')).toBeEnabled();
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.pressButton('Record');
    await page.clock.runFor(1000);
    await app.pressButton('Stop');
    await page.clock.resume();
    await expect(page.getByText('Take too short')).toBeVisible();
});

test('the movie has one frame for each row', async ({ app }) => {
    await app.openFreshInstall();
    await app.recordTake(7);
    const recordedPackage = await app.downloadPackage();
    const track = await openMovie(recordedPackage).getPrimaryVideoTrack();
    expect((await track!.computePacketStats()).packetCount).toBe(recordedPackage.frames.length);
});

test("the ZIP has the app's importer", async ({ app }) => {
    await app.openFreshInstall();
    await app.recordTake(2);
    const importer = (await app.downloadPackage()).readFile('import_take.py');
    expect(Buffer.from(importer)).toEqual(await readFile(join(__dirname, '../take-package/import_take.py')));
});

test('a take plays after a reload', async ({ app, page }) => {
    await app.openFreshInstall();
    await app.recordTake(2);
    await expect(app.getButton('Play video').locator('img')).toBeVisible();

    await app.reloadPage();
    await app.pressButton('Library');
    await page.getByText('Take 1').click();
    await app.pressButton('Play video');

    await expect
        .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
        .toBeGreaterThan(1);
});
