import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { TemporaryProject } from './temporaryProject';

interface AutolinkingResult {
    configuration?: { buildFromSource?: string[] };
    modules: {
        packageName: string;
        pods?: { podName: string }[];
        modules?: { class: string }[];
        projects?: { modules: { classifier: string }[] }[];
    }[];
}

const project = new TemporaryProject();

before(() => project.runCommand('expo', ['prebuild', '--no-install']));
after(() => project.removeDirectory());

function readPlist(fileName: string) {
    // The parser's objects have no prototype, which `deepEqual` would report as a difference.
    return structuredClone(plist.parse(project.readText(`ios/Frustum/${fileName}`)));
}

function readAndroidManifest(sourceSet: 'main' | 'release') {
    const manifestPath = project.resolvePath(`android/app/src/${sourceSet}/AndroidManifest.xml`);
    return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** Maps each permission's short name to its manifest merge rule. */
async function readAndroidPermissions(sourceSet: 'main' | 'release') {
    const { manifest } = await readAndroidManifest(sourceSet);
    return Object.fromEntries(
        (manifest['uses-permission'] ?? []).map(({ $: attributes }) => [
            attributes['android:name'].replace('android.permission.', ''),
            attributes['tools:node'] ?? 'merge',
        ]),
    );
}

function resolveAutolinking(platform: 'apple' | 'android') {
    const output = project.runCommand('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
    const { configuration, modules }: AutolinkingResult = JSON.parse(output);
    return { configuration, captureEngine: modules.find(({ packageName }) => packageName === 'capture-engine') };
}

void describe('variants', () => {
    const expectedIdentifiers = {
        development: 'app.frustum.dev',
        preview: 'app.frustum.preview',
        production: 'app.frustum',
    };
    for (const [appEnv, expected] of Object.entries(expectedIdentifiers)) {
        void it(`identifies ${appEnv} as ${expected} on both platforms`, () => {
            const { ios, android } = JSON.parse(project.runCommand('expo', ['config', '--json'], appEnv));

            assert.deepEqual([ios.bundleIdentifier, android.package], [expected, expected]);
        });
    }

    void it('rejects an unknown APP_ENV', () => {
        assert.throws(() => project.runCommand('expo', ['config'], 'staging'), /APP_ENV is "staging"/);
    });
});

void describe('iOS project', () => {
    void it('autolinks the capture driver', () => {
        const { captureEngine } = resolveAutolinking('apple');

        assert.equal(captureEngine?.pods?.[0]?.podName, 'CaptureEngine');
        assert.equal(captureEngine?.modules?.[0]?.class, 'CaptureDriverModule');
    });

    void it('requires ARKit', () => {
        assert.deepEqual(readPlist('Info.plist').UIRequiredDeviceCapabilities, ['arm64', 'arkit']);
    });

    void it('shows Documents in the file browser', () => {
        const info = readPlist('Info.plist');

        assert.equal(info.UIFileSharingEnabled, true);
        assert.equal(info.LSSupportsOpeningDocumentsInPlace, true);
    });

    void it('uses the scene life cycle with one scene', () => {
        assert.equal(readPlist('Info.plist').UIApplicationSceneManifest.UIApplicationSupportsMultipleScenes, false);
    });

    void it('declares only the permissions in use', () => {
        const keys = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));

        assert.deepEqual(keys.sort(), [
            'NSCameraUsageDescription',
            // expo-dev-launcher adds this key, and a build phase that deletes it from Release builds.
            'NSLocalNetworkUsageDescription',
            'NSLocationWhenInUseUsageDescription',
            'NSMicrophoneUsageDescription',
            'NSMotionUsageDescription',
        ]);
    });

    void it("replaces the libraries' default permission texts", () => {
        const info = readPlist('Info.plist');

        for (const resource of ['Camera', 'LocationWhenInUse', 'Microphone', 'Motion']) {
            assert.match(info[`NS${resource}UsageDescription`], /^Frustum /);
        }
    });

    void it('declares no background mode', () => {
        assert.equal(readPlist('Info.plist').UIBackgroundModes, undefined);
    });

    void it('declares no tracking and no collected data', () => {
        const manifest = readPlist('PrivacyInfo.xcprivacy');

        assert.equal(manifest.NSPrivacyTracking, false);
        assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    });

    void it('declares a reason for each required-reason API', () => {
        const apiTypes: Record<string, unknown>[] = readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes;

        assert.deepEqual(
            apiTypes.map((apiType) => [apiType.NSPrivacyAccessedAPIType, apiType.NSPrivacyAccessedAPITypeReasons]),
            [
                ['NSPrivacyAccessedAPICategoryDiskSpace', ['E174.1']],
                ['NSPrivacyAccessedAPICategoryFileTimestamp', ['C617.1']],
                ['NSPrivacyAccessedAPICategorySystemBootTime', ['35F9.1']],
                ['NSPrivacyAccessedAPICategoryUserDefaults', ['CA92.1']],
            ],
        );
    });
});

void describe('Android project', () => {
    void it('autolinks the capture driver', () => {
        const { captureEngine } = resolveAutolinking('android');

        assert.equal(captureEngine?.projects?.[0]?.modules[0]?.classifier, 'app.frustum.capture.CaptureDriverModule');
    });

    void it('requests the permissions in use and removes the others', async () => {
        assert.deepEqual(await readAndroidPermissions('main'), {
            ACCESS_COARSE_LOCATION: 'merge',
            ACCESS_FINE_LOCATION: 'merge',
            CAMERA: 'merge',
            INTERNET: 'merge',
            RECORD_AUDIO: 'merge',
            VIBRATE: 'merge',
            READ_EXTERNAL_STORAGE: 'remove',
            SYSTEM_ALERT_WINDOW: 'remove',
            WRITE_EXTERNAL_STORAGE: 'remove',
        });
    });

    void it('removes network access from release builds', async () => {
        assert.deepEqual(await readAndroidPermissions('release'), { INTERNET: 'remove' });
    });

    void it('excludes app data from backup and device transfer', async () => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest('main'));

        assert.equal(application.$['android:allowBackup'], 'false');
        assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    });

    void it('builds expo-camera from source without ML Kit', () => {
        const properties = AndroidConfig.Properties.parsePropertiesFile(project.readText('android/gradle.properties'));
        const scannerProperty = properties
            .filter((item) => item.type === 'property')
            .find(({ key }) => key === 'expo.camera.barcode-scanner-enabled');

        assert.equal(scannerProperty?.value, 'false');
        assert.deepEqual(resolveAutolinking('android').configuration?.buildFromSource, ['expo-camera']);
    });
});
