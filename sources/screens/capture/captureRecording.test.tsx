import { seedTerminatedTake } from '@dev/scenarios/seeding';
import { createFakeDevice } from '@dev/stand-ins/fake-device';
import { suspendStep } from '@dev/testing/test-engine';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
    createSeededDevice,
    getButton,
    goBack,
    launchApp,
    pressButton,
    recordSeconds,
    recordTake,
    runAndSettle,
    runInBackground,
} from '@/testing/testApp';

const FIRST_TAKE_HINT = 'Move slowly, cover several angles';

async function startRecording(durationS: number, device = createFakeDevice()) {
    await launchApp(device);
    await pressButton('Record');
    await recordSeconds(device, durationS);
    return device;
}

describe('the first-take hint', () => {
    test('shows on a fresh install', async () => {
        await launchApp();
        expect(screen.getByText(FIRST_TAKE_HINT)).toBeVisible();
    });

    test('is gone once a take exists', async () => {
        await recordTake(await launchApp());
        await goBack();
        expect(getButton('Record')).toBeVisible();
        expect(screen.queryByText(FIRST_TAKE_HINT)).toBeNull();
    });
});

describe('while recording', () => {
    test("the timer shows the movie's length", async () => {
        await startRecording(65);
        expect(screen.getByRole('timer')).toHaveTextContent('01:05');
    });

    test.each(['Library', 'Capture Settings'])('%s is disabled', async (name) => {
        await startRecording(1);
        expect(getButton(name)).toBeDisabled();
    });

    test('the preview does not render again', async () => {
        const device = createFakeDevice();
        const renderPreview = jest.fn(() => null);
        device.services.CapturePreview = renderPreview;
        await startRecording(1, device);
        renderPreview.mockClear();

        await recordSeconds(device, 5);
        await runAndSettle(() => device.driver.setTrackingStatus({ state: 'limited', reason: 'unknown' }));

        expect(renderPreview).not.toHaveBeenCalled();
    });

    test("Android's Back is consumed", async () => {
        const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
        await startRecording(1);
        const event = { type: 'hardwareBackPress', timeStamp: 0 } as const;
        expect(addEventListener.mock.calls.some(([, handleBack]) => handleBack(event))).toBe(true);
    });
});

test('a second tap while the take starts does not stop it', async () => {
    const { driver } = await launchApp();
    const { resume } = suspendStep(driver, 'startRecording');
    await pressButton('Record');
    await pressButton('Stop');
    await runAndSettle(resume);
    expect(driver.recording).not.toBeNull();
});

test('Record is disabled while the take is saved', async () => {
    const { driver } = await startRecording(3);
    suspendStep(driver, 'finishMovie');
    await pressButton('Stop');
    expect(screen.getByText('Saving…')).toBeVisible();
    expect(getButton('Record')).toBeDisabled();
});

test('Stop opens Take Detail', async () => {
    await recordTake(await launchApp(), 3);
    expect(screen.getByLabelText('Frames: 90')).toBeVisible();
});

test('takes are titled Take 1, Take 2', async () => {
    const device = await launchApp();
    await recordTake(device);
    await goBack();
    await recordTake(device);
    expect(await device.fileSystem.listNames('Takes')).toEqual(['Take 1', 'Take 2']);
});

test('the haptics play before and after the recording, never during it', async () => {
    const device = createFakeDevice();
    const haptics: object[] = [];
    device.services.playHaptic = async (event) => void haptics.push({ event, recording: device.driver.recording });
    await recordTake(await launchApp(device));
    expect(haptics).toEqual([
        { event: 'start', recording: null },
        { event: 'stop', recording: null },
    ]);
});

describe('a toast says', () => {
    test('"Take too short" after 1 s', async () => {
        await recordTake(await launchApp(), 1);
        expect(screen.getByText('Take too short')).toBeOnTheScreen();
    });

    test('"Not enough space" below 500 MB', async () => {
        const { fileSystem } = await launchApp();
        fileSystem.freeBytes = 499_000_000;
        await pressButton('Record');
        expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    });

    test('that recording could not start', async () => {
        const { driver } = await launchApp();
        driver.failures.set('startRecording', 'recording_failed');
        await pressButton('Record');
        expect(screen.getByText('Couldn’t start recording. Try again.')).toBeOnTheScreen();
    });

    test('that storage filled up', async () => {
        const device = await startRecording(3);
        device.fileSystem.freeBytes = 100_000_000;
        await recordSeconds(device, 3);
        expect(screen.getByText('Storage is full')).toBeOnTheScreen();
    });

    test('that a take was recovered at launch', async () => {
        await launchApp(await createSeededDevice(seedTerminatedTake));
        expect(screen.getByText('“Take 1” was recovered')).toBeOnTheScreen();
    });
});

test('with too little space, the hint says how much to free', async () => {
    const device = createFakeDevice();
    device.fileSystem.freeBytes = 380_000_000;
    await launchApp(device);
    expect(screen.getByText('Free up 120 MB to record')).toBeVisible();
});

test('a take that backgrounding interrupted says why it stopped', async () => {
    await startRecording(3);
    await runInBackground(() => {});
    expect(screen.getByText(/^Recording stopped for an interruption/)).toBeVisible();
});
