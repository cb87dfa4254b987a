import { CaptureEngine } from '@capture-engine';
import { nativeCaptureDriver, NativeCapturePreview } from '@capture-engine/native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { version } from '../../package.json';
import { createBundledFilesLoader } from './bundledFiles';
import { deviceFileSystem, getFileUri } from './deviceFileSystem';
import { devicePermissions } from './devicePermissions';
import { deviceThumbnails } from './deviceThumbnails';
import type { Services } from './services';

async function keepAwakeDuring(task: Promise<void>): Promise<void> {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(console.warn);
    try {
        await task;
    } finally {
        deactivateKeepAwake(tag).catch(console.warn);
    }
}

export function createDeviceServices(): Services {
    return {
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        appVersion: version,
        engine: new CaptureEngine({
            driver: nativeCaptureDriver,
            fileSystem: deviceFileSystem,
            generator: `Frustum ${version}`,
            loadBundledFiles: createBundledFilesLoader((uri) => new File(uri).text()),
        }),
        storage: AsyncStorage,
        permissions: devicePermissions,
        thumbnails: deviceThumbnails,
        CapturePreview: NativeCapturePreview,
        createId: randomUUID,
        getFileUri,
        shareZip: (zipPath, anchor) =>
            shareAsync(getFileUri(zipPath), { mimeType: 'application/zip', UTI: 'public.zip-archive', anchor }),
        openUrl: openURL,
        playHaptic: (event) => impactAsync(event === 'start' ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Medium),
        keepAwakeDuring,
    };
}
