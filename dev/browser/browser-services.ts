import { MOVIE_FILE } from '@capture-engine';

import { createBundledFilesLoader } from '@/services/bundledFiles';
import type { Services } from '@/services/services';

import { SCENARIOS } from '../scenarios/scenarios';
import { createFakeDevice, type FakeDeviceOptions } from '../stand-ins/fake-device';
import { createBrowserThumbnails, createObjectUri, downloadFile } from './browser-media';
import { cropToLandscape } from './landscape-crop';
import { persistDevice } from './persistence';
import { createSamplePreview, startCameraClock } from './sample-camera';
import { createLoopingSource, loadSampleRecording } from './sample-recording';

/** Creates a fake device in the named scenario, with the sample recording as its camera. */
export async function createBrowserServices(scenarioName: string): Promise<Services> {
    const scenario = SCENARIOS[scenarioName];
    if (scenario === undefined) {
        throw new Error(`scenario=${scenarioName} is not one of: ${Object.keys(SCENARIOS).join(', ')}`);
    }
    const sample = await loadSampleRecording();
    const recording = scenario.isLandscape ? await cropToLandscape(sample) : sample;
    const options: FakeDeviceOptions = {
        source: createLoopingSource(recording, scenario.options?.platform ?? 'ios'),
        lenses: ['ultraWide', 'wide'],
        loadBundledFiles: createBundledFilesLoader(async (uri) => (await fetch(uri)).text()),
        ...scenario.options,
    };

    const device = createFakeDevice(options);
    const { fileSystem, storage } = device;
    await scenario.seedTakes?.(createFakeDevice({ ...options, fileSystem, storage }));
    scenario.configureDevice?.(device);
    if (scenario.seedTakes === undefined) {
        await persistDevice(device, scenarioName);
    }
    device.permissions.openSystemSettings = async () => alert('A phone opens its system settings here.');
    startCameraClock(device.driver);

    return {
        ...device.services,
        thumbnails: createBrowserThumbnails(fileSystem),
        CapturePreview: createSamplePreview(createObjectUri(recording.readFile(MOVIE_FILE))),
        getFileUri: (path) => createObjectUri(fileSystem.exists(path) ? fileSystem.readBytes(path) : new Uint8Array()),
        shareZip: async (zipPath) => downloadFile(fileSystem, zipPath),
        openUrl: async (url) => window.open(url),
    };
}
