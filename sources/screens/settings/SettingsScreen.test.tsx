import { createFakeDevice } from '@dev/stand-ins/fake-device';
import { screen } from '@testing-library/react-native';

import {
    getButton,
    goBack,
    launchApp,
    pressButton,
    pressControl,
    recordTake,
    relaunchApp,
    runAndSettle,
    runInBackground,
} from '@/testing/testApp';

async function openSettings(device = createFakeDevice()) {
    await launchApp(device);
    await pressButton('Capture Settings');
    return device;
}

function getEnabledSwitchNames() {
    return screen.queryAllByRole('switch', { checked: true }).map((element) => element.props.accessibilityLabel);
}

test('only depth is on by default', async () => {
    await openSettings();
    expect(getEnabledSwitchNames()).toEqual(['Depth']);
});

test('a device without a depth scanner has no depth switch', async () => {
    await openSettings(createFakeDevice({ isDepthSupported: false }));
    expect(screen.getAllByRole('switch').map((element) => element.props.accessibilityLabel)).toEqual([
        'Microphone',
        'Motion sensors',
        'GPS',
    ]);
});

test('settings persist', async () => {
    const device = await openSettings();
    await pressControl('switch', 'Depth');
    await pressControl('switch', 'GPS');
    await relaunchApp(device);
    await pressButton('Capture Settings');
    expect(getEnabledSwitchNames()).toEqual(['GPS']);
});

test('one invalid stored setting does not discard the others', async () => {
    const device = createFakeDevice();
    device.storage.values.set('settings', '{"gpsEnabled":"yes","motionEnabled":true,"depthEnabled":false}');
    await openSettings(device);
    expect(getEnabledSwitchNames()).toEqual(['Motion sensors']);
});

test('a failed save is shown', async () => {
    const { storage } = await openSettings();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database is full'));
    await pressControl('switch', 'Depth');
    expect(screen.getByText(/^Couldn’t save these settings/)).toBeVisible();
});

describe.each([
    { name: 'Microphone', label: 'Mic' },
    { name: 'Motion sensors', label: 'Motion' },
    { name: 'GPS', label: 'GPS' },
])('turning on $name', ({ name, label }) => {
    async function enableSensor() {
        const device = await openSettings();
        await pressControl('switch', name);
        await goBack();
        return device;
    }

    test('shows its chip on Capture', async () => {
        await enableSensor();
        expect(screen.getByText(label)).toBeVisible();
    });

    test('includes it in the next take', async () => {
        await recordTake(await enableSensor());
        expect(screen.getByLabelText(`${label}: included`)).toBeVisible();
    });
});

describe.each([
    { name: 'Microphone', permission: 'microphone' },
    { name: 'GPS', permission: 'location' },
] as const)('the $permission permission', ({ name, permission }) => {
    async function refusePermission() {
        const device = await openSettings();
        device.permissions.answers[permission] = 'denied';
        await pressControl('switch', name);
        return device;
    }

    test('that is refused returns the switch to off', async () => {
        await refusePermission();
        expect(screen.getByRole('switch', { name })).not.toBeChecked();
    });

    test('that is refused links to system settings', async () => {
        await refusePermission();
        expect(getButton('Open Settings')).toBeVisible();
    });

    test('that is granted in system settings removes the link', async () => {
        const { permissions } = await refusePermission();
        await runInBackground(() => (permissions.statuses[permission] = 'granted'));
        expect(screen.queryByText('Open Settings')).toBeNull();
    });

    test('that is revoked in system settings turns the switch off on return', async () => {
        const { permissions } = await openSettings();
        await pressControl('switch', name);
        await runInBackground(() => (permissions.statuses[permission] = 'denied'));
        expect(screen.getByRole('switch', { name })).not.toBeChecked();
    });

    test('keeps the switch on when the app becomes active before the prompt reports its grant', async () => {
        const { permissions } = await openSettings();
        let grantPermission = () => {};
        jest.spyOn(permissions, 'requestPermission').mockReturnValue(
            new Promise((resolve) => (grantPermission = () => resolve('granted'))),
        );
        await pressControl('switch', name);
        await runInBackground(() => {});
        await runAndSettle(grantPermission);
        expect(screen.getByRole('switch', { name })).toBeChecked();
    });
});

test('approximate location is explained', async () => {
    const { permissions } = await openSettings();
    permissions.answers.location = 'approximate';
    await pressControl('switch', 'GPS');
    expect(screen.getByText(/^Precise location is off/)).toBeVisible();
});
