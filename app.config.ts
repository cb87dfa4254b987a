import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** Each variant has its own identifier, so that all three can be installed on one device. */
const VARIANTS = new Map([
    ['development', { name: 'Frustum Dev', identifier: 'app.frustum.dev' }],
    ['preview', { name: 'Frustum Preview', identifier: 'app.frustum.preview' }],
    ['production', { name: 'Frustum', identifier: 'app.frustum' }],
]);

const IMAGE_DIRECTORY = './sources/assets/images';
const BRAND_BACKGROUND_COLOR = '#070A0B';

const PERMISSION_TEXTS = {
    camera: 'Frustum uses the camera to record your scene and to track how you move around it.',
    microphone: 'Frustum records sound with your takes while Mic is on.',
    location:
        'Frustum saves where a take was recorded while GPS is on. It stays on this device until you share the take.',
    motion: 'Frustum saves how your device tilts and moves during a take while Motion is on.',
};

/** The App Store requires a reason code for each of these API categories. */
const REQUIRED_API_REASONS = {
    // To check for free space before a recording or an export.
    NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
    // To read the size and modification time of the app's own files.
    NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
    // To measure the time between a take's samples.
    NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
    // For React Native's own settings.
    NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

const variantName = process.env.APP_ENV ?? 'development';
const variant = VARIANTS.get(variantName);
if (!variant) {
    throw new Error(`APP_ENV is "${variantName}"; expected one of ${[...VARIANTS.keys()].join(', ')}`);
}

const config: ExpoConfig = {
    name: variant.name,
    slug: 'frustum',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${IMAGE_DIRECTORY}/icon.png`,
    ios: {
        bundleIdentifier: variant.identifier,
        supportsTablet: true,
        // The system suspends the camera while another app shares the screen.
        requireFullScreen: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: { UIRequiredDeviceCapabilities: ['arm64', 'arkit'] },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([category, reason]) => ({
                NSPrivacyAccessedAPIType: category,
                NSPrivacyAccessedAPITypeReasons: [reason],
            })),
        },
    },
    android: {
        package: variant.identifier,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
            monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon-monochrome.png`,
            backgroundColor: BRAND_BACKGROUND_COLOR,
        },
        // The project template and libraries declare these, and the app uses none of them.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        [
            'expo-camera',
            {
                cameraPermission: PERMISSION_TEXTS.camera,
                microphonePermission: PERMISSION_TEXTS.microphone,
                // Removes ML Kit. On Android it takes effect through `buildFromSource` in package.json.
                barcodeScannerEnabled: false,
            },
        ],
        ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
        ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
        [
            'expo-location',
            {
                locationWhenInUsePermission: PERMISSION_TEXTS.location,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: PERMISSION_TEXTS.motion,
            },
        ],
        [
            'expo-splash-screen',
            { image: `${IMAGE_DIRECTORY}/splash-icon.png`, imageWidth: 160, backgroundColor: BRAND_BACKGROUND_COLOR },
        ],
        './plugins/withAndroidBackupExclusion',
        './plugins/withOfflineAndroidRelease',
    ],
};

export default config;
