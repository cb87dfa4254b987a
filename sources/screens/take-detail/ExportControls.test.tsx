import type { TakeSeed } from '@dev/scenarios/seeding';
import { NO_SENSORS, suspendStep } from '@dev/testing/test-engine';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { openTake } from '@/testing/openTake';
import { getButton, pressButton, runAndSettle } from '@/testing/testApp';

const ANCHOR = { x: 16, y: 720, width: 358, height: 82 };

beforeEach(() => {
    jest.mocked(View.prototype.measureInWindow).mockImplementation((callback) =>
        callback(ANCHOR.x, ANCHOR.y, ANCHOR.width, ANCHOR.height),
    );
});

describe('a running export', () => {
    async function startExport() {
        const device = await openTake();
        const keepAwakeDuring = jest.spyOn(device.services, 'keepAwakeDuring');
        const { resume } = suspendStep(device.driver, 'writeZipEntry');
        await pressButton('Export ZIP');
        return { ...device, keepAwakeDuring, resume };
    }

    test('shows its progress in bytes', async () => {
        const { driver } = await startExport();
        await runAndSettle(() => driver.events.emit('zipProgress', { writtenBytes: 133e6, totalBytes: 214e6 }));
        expect(screen.getByText('133 MB of 214 MB')).toBeVisible();
    });

    test('keeps the device awake', async () => {
        const { keepAwakeDuring } = await startExport();
        const onRelease = jest.fn();
        await runAndSettle(() => void keepAwakeDuring.mock.calls[0]![0].then(onRelease));
        expect(onRelease).not.toHaveBeenCalled();
    });

    test('returns to Export ZIP when it is cancelled', async () => {
        const { resume } = await startExport();
        await pressButton('Cancel');
        await runAndSettle(resume);
        expect(getButton('Export ZIP')).toBeVisible();
    });

    test('finishes under the new title after a rename', async () => {
        const { fileSystem, resume } = await startExport();
        await pressButton('Rename');
        fireEvent.changeText(screen.getByLabelText('Title'), 'Bench');
        await pressButton('Save');
        await runAndSettle(resume);
        expect(await fileSystem.listNames('Takes')).toEqual(['Bench', 'Bench.zip']);
    });
});

test('a take that was just renamed in the file browser exports under its new name', async () => {
    const { fileSystem } = await openTake();
    await fileSystem.move('Takes/Chair', 'Takes/Bench');
    await pressButton('Export ZIP');
    expect(await fileSystem.listNames('Takes')).toEqual(['Bench', 'Bench.zip']);
});

describe('an exported take', () => {
    async function exportTake(seed?: Partial<TakeSeed>) {
        const device = await openTake(seed);
        await pressButton('Export ZIP');
        return { ...device, shareZip: jest.spyOn(device.services, 'shareZip') };
    }

    test("shows the ZIP's size", async () => {
        const { fileSystem } = await exportTake();
        const sizeKb = Math.ceil(fileSystem.getFileInfo('Takes/Chair.zip')!.sizeBytes / 1000);
        expect(screen.getByText(`ZIP ready · ${sizeKb} kB`)).toBeVisible();
    });

    test.each([true, false])('with gps=%s says whether it includes location', async (gps) => {
        await exportTake({ options: { ...NO_SENSORS, gps } });
        expect(screen.queryByText('Includes location') !== null).toBe(gps);
    });

    test('opens the share sheet at the Share button', async () => {
        const { shareZip } = await exportTake();
        await pressButton('Share');
        expect(shareZip).toHaveBeenCalledWith('Takes/Chair.zip', ANCHOR);
    });

    test('ignores a second tap while the share sheet is open', async () => {
        const { shareZip } = await exportTake();
        shareZip.mockReturnValue(new Promise(() => {}));
        await pressButton('Share');
        await pressButton('Share');
        expect(shareZip).toHaveBeenCalledTimes(1);
    });

    test('does not share another file that has replaced its ZIP', async () => {
        const { fileSystem, shareZip } = await exportTake();
        fileSystem.writeText('Takes/Chair.zip', 'private');
        await pressButton('Share');
        expect(shareZip).not.toHaveBeenCalled();
        expect(screen.getByText('The ZIP was removed. Export it again.')).toBeOnTheScreen();
    });
});

describe('a failed export', () => {
    test('says how much space it needs, and that the take can be copied instead', async () => {
        const { fileSystem } = await openTake();
        fileSystem.freeBytes = 60_000_000;
        await pressButton('Export ZIP');
        expect(screen.getByText(/^The ZIP needs 40 MB more free space\. .* already a complete package/)).toBeVisible();
    });

    test('names a missing file', async () => {
        const { fileSystem } = await openTake();
        await fileSystem.delete('Takes/Chair/depth/000003.npy');
        await pressButton('Export ZIP');
        expect(screen.getByText(/^depth\/000003\.npy is missing/)).toBeVisible();
    });

    test('succeeds with Try Again', async () => {
        const { driver } = await openTake();
        driver.failures.set('writeZipEntry', 'storage_full');
        await pressButton('Export ZIP');
        driver.failures.clear();
        await pressButton('Try Again');
        expect(getButton('Share')).toBeVisible();
    });
});
