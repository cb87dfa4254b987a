import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from '@dev/stand-ins/fake-device';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createApp } from '@/app/App';

type Name = string | RegExp;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2027, 0, 8, 14, 41) });
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

/** Runs `action` and then everything that it causes within a few animation frames. */
export async function runAndSettle(action: () => unknown) {
    await act(async () => {
        await action();
    });
    await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function launchApp(device = createFakeDevice()) {
    const Root = createApp(device.services);
    render(<Root />);
    await runAndSettle(() => {});
    return device;
}

/** Creates a device on which an earlier run of the app did `seedTakes`. */
export async function createSeededDevice(
    seedTakes: (device: FakeDevice) => Promise<unknown>,
    options: FakeDeviceOptions = {},
) {
    const earlierDevice = createFakeDevice(options);
    await seedTakes(earlierDevice);
    return createFakeDevice({ ...options, fileSystem: earlierDevice.fileSystem, storage: earlierDevice.storage });
}

export function relaunchApp({ fileSystem, storage, permissions, driver }: FakeDevice) {
    screen.unmount();
    return launchApp(createFakeDevice({ ...driver.capabilities, fileSystem, storage, permissions }));
}

export function setAppState(status: AppStateStatus) {
    AppState.currentState = status;
    return runAndSettle(() => appStateListeners.forEach((listener) => listener(status)));
}

/** Runs `action` while the user is in another app. */
export async function runInBackground(action: () => unknown) {
    await setAppState('background');
    await action();
    await setAppState('active');
}

export function getButton(name: Name) {
    return screen.getByRole('button', { name });
}

export function pressControl(role: 'button' | 'switch' | 'radio' | 'link', name: Name) {
    return runAndSettle(() => void fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: Name) {
    return pressControl('button', name);
}

/** Does what the native back button does. */
export function goBack() {
    const topScreen = screen.UNSAFE_root.findAll((node) => (node.type as string) === 'RNSScreen').at(-1)!;
    return runAndSettle(() => topScreen.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}

export function recordSeconds({ driver }: FakeDevice, durationS: number) {
    return runAndSettle(() => driver.recordFrames(durationS * 30));
}

export async function recordTake(device: FakeDevice, durationS = 3) {
    await pressButton('Record');
    await recordSeconds(device, durationS);
    await pressButton('Stop');
}
