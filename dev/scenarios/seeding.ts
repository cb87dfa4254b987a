import {
    getRecordingDirectory,
    MANIFEST_FILE,
    MOVIE_FILE,
    NOTES,
    type Lens,
    type Manifest,
    type StoredTake,
    type TakeOptions,
} from '@capture-engine';

import { TakeLibrary } from '@/takes/takeLibrary';

import type { FakeDevice } from '../stand-ins/fake-device';
import { ALL_SENSORS } from '../stand-ins/take-options';

const HOUR_MS = 3_600_000;

export interface TakeSeed {
    title: string;
    durationS: number;
    ageHours?: number;
    lens?: Lens;
    hasDepth?: boolean;
    options?: TakeOptions;
    /** The seconds, counted from 0, in which tracking is limited. */
    limitedSeconds?: number[];
    /** Replaces fields of the recorded manifest. */
    manifest?: Partial<Manifest>;
}

async function recordSeed({ engine, driver, services }: FakeDevice, seed: TakeSeed): Promise<string> {
    const { title, durationS, lens = 'wide', hasDepth = true, options = ALL_SENSORS, limitedSeconds = [] } = seed;
    await engine.loadCapabilities();
    await engine.startSession({ preferredLens: lens, isDepthEnabled: hasDepth });
    const { takeId } = await engine.startTake({
        takeId: services.createId(),
        title,
        options,
        isLocationApproximate: false,
    });
    for (let second = 0; second < durationS; second += 1) {
        driver.setTrackingStatus(
            limitedSeconds.includes(second)
                ? { state: 'limited', reason: 'excessiveMotion' }
                : { state: 'normal', reason: null },
        );
        await driver.recordFrames(driver.source.format.fps);
    }
    return takeId;
}

function writeManifest({ fileSystem }: FakeDevice, directoryPath: string, manifest: Manifest, ageHours: number): void {
    const createdAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    fileSystem.writeText(`${directoryPath}/${MANIFEST_FILE}`, JSON.stringify({ ...manifest, createdAt }, null, 2));
}

export async function seedTake(
    device: FakeDevice,
    seed: TakeSeed = { title: 'Sideboard', durationS: 12 },
): Promise<StoredTake> {
    await recordSeed(device, seed);
    const result = await device.engine.stopTake();
    if (result.outcome !== 'stored') {
        throw new Error(`Seeding title=${seed.title} ended with outcome=${result.outcome}`);
    }
    writeManifest(device, result.take.directoryPath, { ...result.take.manifest, ...seed.manifest }, seed.ageHours ?? 0);
    return result.take;
}

/** Leaves an indexed take and an unfinished recording, as a termination of the app does. */
export async function seedTerminatedTake(device: FakeDevice): Promise<void> {
    const { driver, fileSystem } = device;
    const durationS = 5;
    await seedTake(device);
    await new TakeLibrary(device.services).refreshTakes();
    const moviePath = `${getRecordingDirectory(await recordSeed(device, { title: 'Take 1', durationS }))}/${MOVIE_FILE}`;

    // Players ignore the fragment list after a real movie.
    const fragmentList = await fileSystem.readText(moviePath);
    const movie = await driver.source.encodeMovie?.(
        { frameCount: durationS * driver.source.format.fps, hasAudio: true },
        0,
    );
    fileSystem.writeBytes(moviePath, movie ?? new Uint8Array());
    fileSystem.appendText(moviePath, `\n${fragmentList}`);
}

export async function seedLibrary(device: FakeDevice): Promise<void> {
    const options = { mic: false, motion: true, gps: false };
    await seedTake(device, { title: 'Living room corner', durationS: 38, ageHours: 0.2, limitedSeconds: [17] });
    const { manifest } = await seedTake(device, { title: 'Ceramics', durationS: 5, ageHours: 1.6 });
    await seedTake(device, {
        title: 'Walk-in',
        durationS: 20,
        ageHours: 3,
        lens: 'ultraWide',
        hasDepth: false,
        options,
    });
    await seedTake(device, { title: 'Sideboard', durationS: 23, ageHours: 72, options });
    await seedTake(device, { title: 'Take 1', durationS: 15, ageHours: 72.1, hasDepth: false, options });

    const library = new TakeLibrary(device.services);
    await library.refreshTakes();
    await library.exports.exportTake(manifest.takeId);
}

export async function seedProblemTakes(device: FakeDevice): Promise<void> {
    const title = 'The sideboard by the east window, second pass, from the door';
    const notes = [NOTES.interrupted, 'gps: permission revoked at 2.4 s', NOTES.audioMissing];
    await seedTake(device, {
        title,
        durationS: 9,
        ageHours: 0.1,
        limitedSeconds: [0, 4],
        manifest: { poseDiscontinuities: [150] },
    });
    await seedTake(device, { title: 'Notes', durationS: 4, ageHours: 0.2, manifest: { notes } });
    await seedTake(device, { title: 'Untracked', durationS: 3, ageHours: 0.3, limitedSeconds: [0, 1, 2] });

    const failedManifest = { notes: [NOTES.movieUnreadable, NOTES.notFinalized] };
    await seedTake(device, { title: 'Damaged', durationS: 3, ageHours: 0.4, manifest: failedManifest });
    const { directoryPath } = await seedTake(device, { title: 'No movie', durationS: 3, ageHours: 0.5 });
    await device.fileSystem.delete(`${directoryPath}/${MOVIE_FILE}`);
}

/** Adds 999 takes that share the files of a first one, except for the manifest. */
export async function seedLargeLibrary(device: FakeDevice): Promise<void> {
    const { fileSystem, services } = device;
    const { directoryPath, manifest } = await seedTake(device, { title: 'Take 1000', durationS: 3, hasDepth: false });
    const files = (await fileSystem.listNames(directoryPath)).map((name) => ({
        name,
        bytes: fileSystem.readBytes(`${directoryPath}/${name}`),
    }));
    for (let index = 1; index < 1000; index += 1) {
        const copyPath = `Takes/Take ${1000 - index}`;
        fileSystem.createDirectory(copyPath);
        files.forEach(({ name, bytes }) => fileSystem.writeBytes(`${copyPath}/${name}`, bytes));
        writeManifest(device, copyPath, { ...manifest, takeId: services.createId() }, 5 * index);
    }
}
