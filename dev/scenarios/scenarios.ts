import { trackingReasonSchema } from '@capture-engine';

import type { FakeDevice, FakeDeviceOptions } from '../stand-ins/fake-device';
import type { DriverStep } from '../stand-ins/fake-driver';
import { seedLargeLibrary, seedLibrary, seedProblemTakes, seedTake, seedTerminatedTake } from './seeding';

type ConfigureDevice = (device: FakeDevice) => unknown;

/** A variation on a two-lens iPhone with LiDAR and camera access. */
interface Scenario {
    options?: FakeDeviceOptions;
    isLandscape?: boolean;
    /** Creates takes as an earlier run of the app. Such a scenario starts anew at each reload. */
    seedTakes?(device: FakeDevice): Promise<unknown>;
    configureDevice?: ConfigureDevice;
}

const ANDROID: FakeDeviceOptions = { platform: 'android', lenses: ['wide'], isDepthSupported: false };
const MID_TAKE_S = 3;
const LONG_DELAY_MS = 30_000;
const RECOVERY_DELAY_MS = 5000;

function delayStep(step: DriverStep, delayMs: number): ConfigureDevice {
    return ({ driver }) => {
        driver.waitInStep = async (currentStep) =>
            currentStep === step && new Promise((resolve) => setTimeout(resolve, delayMs));
    };
}

/** Runs `action` once in each take, when it is 3 s long. */
function runMidTake(action: ConfigureDevice): ConfigureDevice {
    return (device) => device.engine.on('takeStarted', () => setTimeout(() => action(device), MID_TAKE_S * 1000));
}

/** Makes a file system operation fail the first time that it concerns `Takes/`. */
function failOnce({ fileSystem }: FakeDevice, operation: 'move' | 'listNames'): void {
    const original: (...paths: [string, string]) => Promise<unknown> = fileSystem[operation].bind(fileSystem);
    const replaceOperation = (implementation: typeof original): void =>
        void Object.assign(fileSystem, { [operation]: implementation });
    replaceOperation((...paths) => {
        if (!paths.some((path) => path.startsWith('Takes'))) {
            return original(...paths);
        }
        replaceOperation(original);
        return Promise.reject(new Error(`${operation} is set to fail`));
    });
}

const LIMITED_TRACKING_SCENARIOS = trackingReasonSchema.options.map((reason): [string, Scenario] => [
    `limited-${reason}`,
    { configureDevice: ({ driver }) => driver.setTrackingStatus({ state: 'limited', reason }) },
]);

/** `?scenario=NAME` selects one. docs/development.md describes them. */
export const SCENARIOS: Record<string, Scenario> = {
    'fresh-install': { configureDevice: ({ permissions }) => (permissions.statuses.camera = 'requestable') },
    'pose-only': { options: { isDepthSupported: false } },
    'one-lens': { options: { lenses: ['wide'] } },
    android: { options: ANDROID },
    landscape: { isLandscape: true },

    'camera-refused': { configureDevice: ({ permissions }) => (permissions.statuses.camera = 'denied') },
    'permissions-refused': {
        configureDevice: ({ permissions }) =>
            Object.assign(permissions.answers, { microphone: 'denied', location: 'denied' }),
    },
    'approximate-location': { configureDevice: ({ permissions }) => (permissions.answers.location = 'approximate') },

    unsupported: { options: { trackingAvailability: 'unsupported', isDepthSupported: false } },
    'install-required': { options: { ...ANDROID, trackingAvailability: 'installRequired' } },
    'check-failed': { options: { ...ANDROID, trackingAvailability: 'checkFailed' } },
    'session-failed': {
        configureDevice: ({ engine, driver }) =>
            engine.once('trackingState', () => setTimeout(() => driver.failSession('camera_unavailable'))),
    },
    'slow-start': { configureDevice: delayStep('startSession', LONG_DELAY_MS) },
    'no-tracking': {
        configureDevice: ({ driver }) => driver.setTrackingStatus({ state: 'notAvailable', reason: null }),
    },
    ...Object.fromEntries(LIMITED_TRACKING_SCENARIOS),

    'low-storage': { seedTakes: seedTake, configureDevice: ({ fileSystem }) => (fileSystem.freeBytes = 90_000_000) },
    'storage-fills': { configureDevice: runMidTake(({ fileSystem }) => (fileSystem.freeBytes = 100_000_000)) },
    interruption: { configureDevice: runMidTake(({ driver }) => driver.endRecording('interrupted')) },
    'gps-revoked': { configureDevice: runMidTake(({ driver }) => driver.stopStream('gps', 'permissionRevoked')) },
    'no-gps-fix': { configureDevice: ({ driver }) => (driver.source.getGps = () => []) },
    'slow-save': { configureDevice: delayStep('finishMovie', LONG_DELAY_MS) },
    'failed-finalization': { configureDevice: (device) => failOnce(device, 'move') },
    recovery: { seedTakes: seedTerminatedTake, configureDevice: delayStep('readMovieInfo', RECOVERY_DELAY_MS) },

    library: { seedTakes: seedLibrary, configureDevice: delayStep('writeZipEntry', 10) },
    'large-library': { seedTakes: seedLargeLibrary },
    'problem-takes': { seedTakes: seedProblemTakes },
    'unreadable-storage': { configureDevice: (device) => failOnce(device, 'listNames') },
    'take-removed': {
        seedTakes: seedTake,
        configureDevice: ({ fileSystem }) =>
            document.addEventListener('visibilitychange', () => fileSystem.delete('Takes')),
    },
};
