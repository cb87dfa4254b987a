import { randomUUID } from 'expo-crypto';
import { View } from 'react-native';

import type { Services } from '@/services/services';

import { version } from '../../package.json';
import { createFakeCaptureEngine, type FakeCaptureEngine, type FakeEngineOptions } from '../fake-capture-engine';
import { FakePermissions } from './fake-permissions';
import { MemoryStorage } from './memory-storage';

export interface FakeDevice extends FakeCaptureEngine {
    services: Services;
    storage: MemoryStorage;
    permissions: FakePermissions;
}

export type FakeDeviceOptions = FakeEngineOptions & Partial<Pick<FakeDevice, 'storage' | 'permissions'>>;

/** Creates the app's services on a fake capture engine, and the handles that control them. */
export function createFakeDevice({
    storage = new MemoryStorage(),
    permissions = new FakePermissions(),
    ...engineOptions
}: FakeDeviceOptions = {}): FakeDevice {
    const { engine, driver, fileSystem } = createFakeCaptureEngine(engineOptions);
    const getFileUri = (path: string): string => `file://${fileSystem.getAbsolutePath(path)}`;
    const services: Services = {
        platform: driver.capabilities.platform,
        appVersion: version,
        engine,
        storage,
        permissions,
        thumbnails: {
            loadThumbnail: async (_takeId, moviePath) => getFileUri(moviePath),
            deleteThumbnail: async () => {},
        },
        CapturePreview: View,
        createId: randomUUID,
        getFileUri,
        shareZip: async () => {},
        openUrl: async () => {},
        playHaptic: async () => {},
        keepAwakeDuring: (task) => task,
    };
    return { services, engine, driver, fileSystem, storage, permissions };
}
