import { NOTES } from '@capture-engine';
import { seedLargeLibrary, seedTake, seedTerminatedTake } from '@dev/scenarios/seeding';
import { createFakeDevice } from '@dev/stand-ins/fake-device';
import { failChanges, failListing, suspendStep } from '@dev/testing/test-engine';
import { fireEvent, screen, within } from '@testing-library/react-native';

import {
    createSeededDevice,
    getButton,
    goBack,
    launchApp,
    pressButton,
    runAndSettle,
    runInBackground,
} from '@/testing/testApp';

const ROW_NAME = /^Sideboard$/;

async function openLibrary(device = createFakeDevice()) {
    await launchApp(device);
    await pressButton('Library');
    return device;
}

describe('without takes', () => {
    test('it says "No takes yet"', async () => {
        await openLibrary();
        expect(screen.getByText('No takes yet')).toBeVisible();
    });

    test('a button leads back to Capture', async () => {
        await openLibrary();
        await pressButton('Back to Capture');
        expect(getButton('Record')).toBeVisible();
    });

    test('a read error is not shown as an empty library', async () => {
        const device = createFakeDevice();
        failListing(device.fileSystem, 'Takes');
        await openLibrary(device);
        expect(screen.getByText('Couldn’t load your takes')).toBeVisible();
    });
});

test('takes are listed newest first, by day', async () => {
    const device = await createSeededDevice(async (earlierDevice) => {
        await seedTake(earlierDevice, { title: 'Take A', durationS: 2, ageHours: 24 });
        await seedTake(earlierDevice, { title: 'Take B', durationS: 2, ageHours: 1 });
        await seedTake(earlierDevice, { title: 'Take C', durationS: 2, ageHours: 2 });
    });
    await openLibrary(device);
    const labels = screen.getAllByText(/^(Today|Yesterday|Take [ABC])$/).map((element) => element.props.children);
    expect(labels).toEqual(['Today', 'Take B', 'Take C', 'Yesterday', 'Take A']);
});

test('1,000 takes mount only the rows near the viewport', async () => {
    await openLibrary(await createSeededDevice(seedLargeLibrary));
    expect(screen.getByText(/^1\D?000 takes/)).toBeVisible();
    expect(screen.getAllByText(/^Take \d+$/).length).toBeLessThan(30);
});

describe('a row', () => {
    test.each(['0:12', /· 1× · \d+ kB$/, 'Depth', 'Not exported'])('shows %s', async (label) => {
        await openLibrary(await createSeededDevice(seedTake));
        expect(within(getButton(ROW_NAME)).getByText(label)).toBeVisible();
    });

    test('of a take without depth is tagged "Pose only"', async () => {
        await openLibrary(await createSeededDevice(seedTake, { isDepthSupported: false }));
        expect(screen.getByText('Pose only')).toBeVisible();
    });

    test('says that its take is saving during recovery', async () => {
        const device = await createSeededDevice(seedTerminatedTake);
        suspendStep(device.driver, 'readMovieInfo');
        await openLibrary(device);
        expect(screen.getByText('Saving…')).toBeVisible();
    });

    test('says that its take failed', async () => {
        const seed = { title: 'Damaged', durationS: 2, manifest: { notes: [NOTES.notFinalized] } };
        await openLibrary(await createSeededDevice((device) => seedTake(device, seed)));
        expect(screen.getByText('Failed')).toBeVisible();
    });
});

describe('an export that the user leaves', () => {
    async function leaveExport() {
        const { driver } = await openLibrary(await createSeededDevice(seedTake));
        const suspension = suspendStep(driver, 'writeZipEntry');
        await pressButton(ROW_NAME);
        await pressButton('Export ZIP');
        await goBack();
        return { driver, ...suspension };
    }

    test('shows its progress in the row', async () => {
        const { driver } = await leaveExport();
        await runAndSettle(() => driver.events.emit('zipProgress', { writtenBytes: 62, totalBytes: 100 }));
        expect(screen.getByText(/^Exporting 62\s?%$/)).toBeVisible();
    });

    test('continues to its end', async () => {
        const { resume } = await leaveExport();
        await runAndSettle(resume);
        expect(screen.getByText('Exported')).toBeVisible();
    });
});

describe('a thumbnail', () => {
    test('is loaded once for all screens', async () => {
        const device = await createSeededDevice(seedTake);
        const loadThumbnail = jest.spyOn(device.services.thumbnails, 'loadThumbnail');
        await openLibrary(device);
        await pressButton(ROW_NAME);
        expect(loadThumbnail).toHaveBeenCalledTimes(1);
    });

    test('that cannot be made leaves a row without an image', async () => {
        const device = await createSeededDevice(seedTake);
        jest.spyOn(device.services.thumbnails, 'loadThumbnail').mockRejectedValue(new Error('no decoder'));
        await openLibrary(device);
        expect(within(getButton(ROW_NAME)).queryByTestId('thumbnail', { includeHiddenElements: true })).toBeNull();
    });
});

describe('deleting', () => {
    async function requestDeletion() {
        const device = await openLibrary(await createSeededDevice(seedTake));
        const swipeButton = screen.getByText('Delete', { includeHiddenElements: true });
        await runAndSettle(() => fireEvent.press(swipeButton));
        return device;
    }

    test('removes the take from the list and the file browser', async () => {
        const { fileSystem } = await requestDeletion();
        await pressButton('Delete');
        expect(screen.getByText('No takes yet')).toBeVisible();
        expect(await fileSystem.listNames('Takes')).toEqual([]);
    });

    test('removes the thumbnail', async () => {
        const { services } = await requestDeletion();
        const deleteThumbnail = jest.spyOn(services.thumbnails, 'deleteThumbnail');
        await pressButton('Delete');
        expect(deleteThumbnail).toHaveBeenCalledTimes(1);
    });

    test('can be cancelled', async () => {
        const { fileSystem } = await requestDeletion();
        await pressButton('Cancel');
        expect(await fileSystem.listNames('Takes')).toEqual(['Sideboard']);
    });

    test('that fails says so and keeps the row', async () => {
        const { fileSystem } = await requestDeletion();
        failChanges(fileSystem, '');
        await pressButton('Delete');
        expect(screen.getByText('Couldn’t delete the take. Try again.')).toBeOnTheScreen();
        expect(getButton(ROW_NAME)).toBeVisible();
    });

    test('needs no swipe with a screen reader', async () => {
        await openLibrary(await createSeededDevice(seedTake));
        await runAndSettle(() =>
            fireEvent(getButton(ROW_NAME), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
        );
        expect(screen.getByText('Delete “Sideboard”?')).toBeVisible();
    });
});

test('a take that is renamed in the file browser has the new title on return', async () => {
    const { fileSystem } = await openLibrary(await createSeededDevice(seedTake));
    await runInBackground(() => fileSystem.move('Takes/Sideboard', 'Takes/Kitchen'));
    expect(screen.getByText('Kitchen')).toBeVisible();
});
