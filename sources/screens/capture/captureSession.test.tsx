import { createFakeDevice } from '@dev/stand-ins/fake-device';
import { suspendStep } from '@dev/testing/test-engine';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { PermissionStatus } from '@/services/services';
import {
    getButton,
    goBack,
    launchApp,
    pressButton,
    pressControl,
    relaunchApp,
    runAndSettle,
    runInBackground,
    setAppState,
} from '@/testing/testApp';

function launchWithCameraAccess(status: PermissionStatus) {
    const device = createFakeDevice();
    device.permissions.statuses.camera = status;
    return launchApp(device);
}

describe('camera access', () => {
    test('is explained before the system prompt', async () => {
        const { permissions } = await launchWithCameraAccess('requestable');
        expect(screen.getByText(/Frustum uses the camera/)).toBeVisible();
        expect(permissions.statuses.camera).toBe('requestable');
    });

    test('starts the camera when it is granted', async () => {
        await launchWithCameraAccess('requestable');
        await pressButton('Continue');
        expect(getButton('Record')).toBeEnabled();
    });

    test('that was refused links to system settings', async () => {
        const { permissions } = await launchWithCameraAccess('requestable');
        const openSystemSettings = jest.spyOn(permissions, 'openSystemSettings');
        permissions.answers.camera = 'denied';
        await pressButton('Continue');
        await pressButton('Open Settings');
        expect(openSystemSettings).toHaveBeenCalledTimes(1);
    });

    test('that is granted in system settings starts the camera on return', async () => {
        const { permissions } = await launchWithCameraAccess('denied');
        await runInBackground(() => (permissions.statuses.camera = 'granted'));
        expect(getButton('Record')).toBeEnabled();
    });

    test.each(['Library', 'Capture Settings'])('is not needed to reach %s', async (name) => {
        await launchWithCameraAccess('denied');
        expect(getButton(name)).toBeEnabled();
    });
});

describe('the session', () => {
    test.each([
        ['unsupported', 'This device can’t record takes'],
        ['checkFailed', 'Couldn’t check AR support'],
    ] as const)('explains that tracking is %s', async (trackingAvailability, title) => {
        await launchApp(createFakeDevice({ trackingAvailability }));
        expect(screen.getByRole('heading', { name: title })).toBeVisible();
    });

    test('starts after the AR services are installed', async () => {
        await launchApp(createFakeDevice({ trackingAvailability: 'installRequired' }));
        await pressButton('Install');
        expect(getButton('Record')).toBeEnabled();
    });

    test('disables Record while it starts', async () => {
        const device = createFakeDevice();
        suspendStep(device.driver, 'startSession');
        await launchApp(device);
        expect(screen.getByText('Starting camera…')).toBeVisible();
        expect(getButton('Record')).toBeDisabled();
    });

    test('restarts with Try Again after a failure', async () => {
        const { driver } = await launchApp();
        await runAndSettle(() => driver.failSession('camera_unavailable'));
        await pressButton('Try Again');
        expect(getButton('Record')).toBeEnabled();
    });

    test('stops behind another screen', async () => {
        const { driver } = await launchApp();
        await pressButton('Library');
        expect(driver.sessionOptions).toBeNull();
    });

    test('stops in the background', async () => {
        const { driver } = await launchApp();
        await setAppState('background');
        expect(driver.sessionOptions).toBeNull();
    });

    test('shows the remaining recording time', async () => {
        await launchApp();
        expect(screen.getByText('39 min left')).toBeVisible();
    });
});

describe('tracking', () => {
    test.each([
        ['normal', 'Normal'],
        ['notAvailable', 'Not available'],
    ] as const)('that is %s shows its badge', async (state, label) => {
        const { driver } = await launchApp();
        await runAndSettle(() => driver.setTrackingStatus({ state, reason: null }));
        expect(screen.getByText(label)).toBeVisible();
    });

    test.each([
        ['initializing', 'Limited: starting up', 'Move slowly from side to side'],
        ['excessiveMotion', 'Limited: moving too fast', 'Slow down to regain tracking'],
        ['insufficientFeatures', 'Limited: too little detail', 'Point at something with more texture'],
        ['insufficientLight', 'Limited: too dark', 'Add light or move somewhere brighter'],
        ['relocalizing', 'Limited: finding position', 'Point at an area you already covered'],
        ['unknown', 'Limited: unsteady', 'Hold still for a moment'],
    ] as const)('that is limited by %s shows the reason with one instruction', async (reason, label, instruction) => {
        const { driver } = await launchApp();
        await runAndSettle(() => driver.setTrackingStatus({ state: 'limited', reason }));
        expect(screen.getByText(label)).toBeVisible();
        expect(screen.getByText(instruction)).toBeVisible();
    });

    test('that is limited is announced to screen readers', async () => {
        const { driver } = await launchApp();
        await runAndSettle(() => driver.setTrackingStatus({ state: 'limited', reason: 'excessiveMotion' }));
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Slow down to regain tracking');
    });
});

describe('the lens toggle', () => {
    const launchWithTwoLenses = () => launchApp(createFakeDevice({ lenses: ['ultraWide', 'wide'] }));

    test('is hidden with one lens', async () => {
        await launchApp();
        expect(screen.queryByRole('radio')).toBeNull();
    });

    test('starts on 0.5×', async () => {
        await launchWithTwoLenses();
        expect(screen.getByRole('radio', { name: '0.5×' })).toBeChecked();
    });

    test('switches the session to 1×', async () => {
        const { driver } = await launchWithTwoLenses();
        await pressControl('radio', '1×');
        expect(driver.capabilities.videoFormats[driver.sessionOptions!.formatIndex]?.lens).toBe('wide');
    });

    test('is remembered', async () => {
        const device = await launchWithTwoLenses();
        await pressControl('radio', '1×');
        await relaunchApp(device);
        expect(screen.getByRole('radio', { name: '1×' })).toBeChecked();
    });

    test('is disabled while recording', async () => {
        await launchWithTwoLenses();
        await pressButton('Record');
        expect(screen.getByRole('radio', { name: '1×' })).toBeDisabled();
    });
});

describe('the depth badge', () => {
    test.each([
        [true, 'Depth on'],
        [false, 'Pose only'],
    ])('with isDepthSupported=%s says %s', async (isDepthSupported, label) => {
        await launchApp(createFakeDevice({ isDepthSupported }));
        expect(screen.getByText(label)).toBeVisible();
    });

    test('says Pose only when depth is turned off', async () => {
        await launchApp();
        await pressButton('Capture Settings');
        await pressControl('switch', 'Depth');
        await goBack();
        expect(screen.getByText('Pose only')).toBeVisible();
    });
});
