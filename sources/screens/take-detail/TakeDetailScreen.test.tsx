import { NOTES } from '@capture-engine';
import { failChanges, NO_SENSORS } from '@dev/testing/test-engine';
import { fireEvent, screen } from '@testing-library/react-native';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { Dimensions, StyleSheet } from 'react-native';

import { openTake } from '@/testing/openTake';
import { getButton, launchApp, pressButton, recordTake, runAndSettle, runInBackground } from '@/testing/testApp';

describe('the player', () => {
    test("plays the take's movie with native controls", async () => {
        await openTake();
        await pressButton('Play video');
        expect(screen.getByLabelText('Video').props).toMatchObject({
            nativeControls: true,
            player: { uri: 'file:///documents/Takes/Chair/movie.mov' },
        });
    });

    test('keeps playing when the device is turned', async () => {
        await openTake();
        await pressButton('Play video');
        const window = Dimensions.get('window');
        await runAndSettle(() => Dimensions.set({ window: { ...window, width: window.height, height: window.width } }));
        await runAndSettle(() => Dimensions.set({ window }));
        expect(screen.getByLabelText('Video')).toBeVisible();
    });

    test('says when the movie cannot be played', async () => {
        await openTake();
        const player = { status: 'error', play: () => {}, addListener: () => ({ remove: () => {} }) };
        jest.mocked(useVideoPlayer).mockReturnValueOnce(player as unknown as VideoPlayer);
        await pressButton('Play video');
        expect(screen.getByText('The video can’t be played')).toBeVisible();
    });

    test.each([
        { width: 1440, height: 1920 },
        { width: 1920, height: 1080 },
    ])('does not crop a $width×$height video', async (resolution) => {
        await openTake({ manifest: { resolution } });
        const { width, height } = StyleSheet.flatten(getButton('Play video').props.style);
        expect(width / height).toBeCloseTo(resolution.width / resolution.height);
    });
});

describe('the facts', () => {
    test.each(['Frames: 120', /^Accepted: 75\s?%$/, 'GPS samples: 4'])('include %s', async (label) => {
        await openTake({ limitedSeconds: [1] });
        expect(screen.getByLabelText(label)).toBeVisible();
    });

    test('name the sensors that are included', async () => {
        await openTake({ options: { ...NO_SENSORS, motion: true } });
        const labels = screen.getAllByLabelText(/: included$/).map((element) => element.props['aria-label']);
        expect(labels).toEqual(['Pose: included', 'Depth: included', 'Motion: included']);
    });

    test.each([
        [{ hasDepth: true }, 'Depth can miss glass, reflections, distant surfaces and hidden areas.'],
        [{ hasDepth: false }, 'Pose-only takes contain no measured geometry.'],
        [{ limitedSeconds: [] }, 'Tracking was normal throughout'],
        [{ limitedSeconds: [2] }, 'Tracking was limited once, at 0:02'],
        [{ limitedSeconds: [1, 3] }, 'Tracking was limited 2 times, first at 0:01'],
        [{ limitedSeconds: [0, 1, 2, 3] }, /^No frame was tracked/],
        [{ manifest: { poseDiscontinuities: [95] } }, /^The camera position jumped once, at 0:03/],
        [{ manifest: { notes: ['gps: no fix'] } }, 'GPS was on, but it found no position.'],
        [
            { manifest: { notes: ['gps: permission revoked at 12.4 s'] } },
            'GPS stopped at 0:12 because its access was turned off.',
        ],
        [{ manifest: { notes: [NOTES.terminated] } }, /^Frustum closed during this take and recovered it/],
        [{ manifest: { notes: ['lens: covered'] } }, 'lens: covered'],
    ])('of a take with %j say %s', async (seed, message) => {
        await openTake(seed);
        expect(screen.getByText(message)).toBeVisible();
    });
});

describe('renaming', () => {
    async function typeTitle(title: string) {
        const device = await openTake();
        await pressButton('Rename');
        fireEvent.changeText(screen.getByLabelText('Title'), title);
        return device;
    }

    test('renames the directory', async () => {
        const { fileSystem } = await typeTitle(' Patio chair ');
        await pressButton('Save');
        expect(await fileSystem.listNames('Takes')).toEqual(['Patio chair']);
    });

    test('accepts 60 characters', async () => {
        await typeTitle('🪑'.repeat(60));
        expect(getButton('Save')).toBeEnabled();
    });

    test.each(['   ', 'a'.repeat(61)])('refuses "%s"', async (title) => {
        await typeTitle(title);
        expect(getButton('Save')).toBeDisabled();
    });

    test('that fails keeps the typed title beside the error', async () => {
        const { fileSystem } = await typeTitle('Patio chair');
        failChanges(fileSystem, 'Patio chair');
        await pressButton('Save');
        expect(screen.getByText('Couldn’t rename the take. Try again.')).toBeVisible();
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Patio chair');
    });
});

test('deleting returns to the Library without the take', async () => {
    await openTake();
    await pressButton('Delete Chair');
    await pressButton('Delete');
    expect(screen.getByText('No takes yet')).toBeVisible();
});

test('a take with an unusable movie offers Delete instead of Export', async () => {
    await openTake({ manifest: { notes: [NOTES.notFinalized] } });
    expect(getButton('Delete')).toBeVisible();
    expect(screen.queryByText('Export ZIP')).toBeNull();
});

test('a take whose finalization failed is saved by Try Again', async () => {
    const device = await launchApp();
    const endFailure = failChanges(device.fileSystem, 'manifest.json');
    await recordTake(device);
    endFailure();
    await pressButton('Try Again');
    expect(getButton('Export ZIP')).toBeVisible();
});

test('a take that was removed in the file browser says so', async () => {
    const { fileSystem } = await openTake();
    await runInBackground(() => fileSystem.delete('Takes/Chair'));
    expect(screen.getByText('It was moved or deleted in Files.')).toBeVisible();
});
