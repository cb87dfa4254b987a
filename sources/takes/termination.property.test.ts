import { CaptureError } from '@capture-engine';
import { expectValidPackage } from '@dev/testing/package-invariants';
import { getPropertyParameters, PROPERTY_TIMEOUT_MS } from '@dev/testing/property-parameters';
import { ALL_SENSORS, listFiles } from '@dev/testing/test-engine';
import * as fc from 'fast-check';

import { cloneDevice, createTestLibrary, launchLibrary, type Device, type TestLibrary } from './testing/testLibrary';

const FPS = 30;
const TAKE_ID = '00000000-0000-4000-8000-000000000001';
const PHASES = ['record', 'finalize', 'export', 'rename', 'delete'] as const;

/** Selects one of a phase's writes, as a fraction of their number. */
const writePositionArbitrary = fc.noBias(fc.integer({ min: 0, max: 999 })).map((value) => value / 1000);
const faultArbitrary = fc.record({
    kind: fc.constantFrom('termination', 'fullDisk'),
    writePosition: writePositionArbitrary,
});
const caseArbitrary = fc.record({
    frameCount: fc.noBias(fc.integer({ min: 45, max: 200 })),
    phase: fc.constantFrom(...PHASES),
    fault: faultArbitrary,
    recoveryFault: fc.option(faultArbitrary, { freq: 2 }),
});

type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Phase = (typeof PHASES)[number];

async function runPhase({ engine, driver, library, startTake }: TestLibrary, phase: Phase, frameCount: number) {
    switch (phase) {
        case 'record':
            await startTake({ takeId: TAKE_ID, title: 'New take', options: ALL_SENSORS });
            return driver.recordFrames(frameCount);
        case 'finalize':
            return engine.stopTake();
        case 'export':
            return library.exports.exportTake(TAKE_ID);
        case 'rename':
            return library.renameTake(TAKE_ID, 'Renamed');
        case 'delete':
            return library.deleteTake(TAKE_ID);
    }
}

async function runLaunch({ library }: TestLibrary) {
    await library.loadTakes();
    await library.refreshTakes();
}

function observeWrites({ fileSystem, storage }: Device, onWrite: () => void) {
    fileSystem.beforeChange = onWrite;
    storage.beforeChange = () => {
        onWrite();
        if (fileSystem.freeBytes === 0) {
            throw new Error('The database is full');
        }
    };
}

/**
 * Runs `operation` once to count its writes, and again with `fault` at one of them.
 * Returns the device afterwards, with its free space restored, and the number of frames recorded before the fault.
 */
async function injectFault(
    createApp: () => Promise<TestLibrary>,
    operation: (app: TestLibrary) => Promise<unknown>,
    fault: Fault,
) {
    let writeCount = 0;
    const trialApp = await createApp();
    observeWrites(trialApp, () => (writeCount += 1));
    await operation(trialApp);

    const app = await createApp();
    let remainingWrites = Math.floor(fault.writePosition * writeCount);
    let terminatedDevice: Device | undefined;
    let recordedFrameCount: number | undefined;
    observeWrites(app, () => {
        if (remainingWrites-- === 0) {
            recordedFrameCount = app.driver.recording?.frameCount;
            terminatedDevice = fault.kind === 'termination' ? cloneDevice(app) : undefined;
            // A few bytes remain, so that the write is partial.
            app.fileSystem.freeBytes = 7;
        }
    });
    await operation(app).catch((error) => expect(error).toBeInstanceOf(CaptureError));
    await new Promise((resolve) => setImmediate(resolve));
    return { device: terminatedDevice ?? cloneDevice(app), recordedFrameCount };
}

async function expectIndexToMatchDisk({ library, fileSystem }: TestLibrary, isIndexCurrent: boolean) {
    const takes = library.index.getTakes();
    const indexedPaths = takes.flatMap((take) => [take.directoryPath, ...(take.zip ? [take.zip.path] : [])]);
    const diskPaths = (await fileSystem.listNames('Takes')).map((name) => `Takes/${name}`);
    // A ZIP that the index could not record is left alone, like a user's file.
    const ownedPaths = diskPaths.filter(
        (path) => isIndexCurrent || !path.endsWith('.zip') || indexedPaths.includes(path),
    );

    expect(indexedPaths.sort()).toEqual(ownedPaths);
    expect(takes.map((take) => take.state)).toEqual(takes.map((take) => (take.zip ? 'exported' : 'ready')));
    expect((await listFiles(fileSystem)).filter((path) => !path.startsWith('Takes/'))).toEqual([]);
}

async function describeEarlierTake({ fileSystem }: Device) {
    const paths = (await listFiles(fileSystem)).filter((path) => path.startsWith('Takes/Earlier'));
    return paths.map((path) => ({ path, ...fileSystem.getFileInfo(path) }));
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test(
    'a termination or a full disk at any write loses at most 2 s of the take in progress, and nothing else',
    async () => {
        const initialApp = await launchLibrary();
        const earlierId = await initialApp.addExportedTake('Earlier');
        const earlierFiles = await describeEarlierTake(initialApp);

        const property = fc.asyncProperty(caseArbitrary, async ({ frameCount, phase, fault, recoveryFault }) => {
            async function runEarlierPhases() {
                const app = await launchLibrary(cloneDevice(initialApp));
                for (const earlierPhase of PHASES.slice(0, PHASES.indexOf(phase))) {
                    await runPhase(app, earlierPhase, frameCount);
                }
                return app;
            }
            const outcome = await injectFault(runEarlierPhases, (app) => runPhase(app, phase, frameCount), fault);
            const createRecoveringApp = () => createTestLibrary(cloneDevice(outcome.device));
            const { device } = recoveryFault
                ? await injectFault(createRecoveringApp, runLaunch, recoveryFault)
                : outcome;

            const app = await launchLibrary(device);

            expect(await describeEarlierTake(app)).toEqual(earlierFiles);
            expect(app.getTake(earlierId)).toEqual(initialApp.getTake(earlierId));
            await expectIndexToMatchDisk(app, fault.kind === 'termination');
            const recordedFrameCount = phase === 'record' ? (outcome.recordedFrameCount ?? 0) : frameCount;
            const take = app.getTake(TAKE_ID);
            if (take !== undefined) {
                const { frames } = await expectValidPackage(app.fileSystem, take.directoryPath);
                expect(frames.length).toBeGreaterThanOrEqual(recordedFrameCount - 2 * FPS);
            } else if (phase !== 'delete') {
                // The count includes a frame whose write the fault interrupted.
                expect(recordedFrameCount).toBeLessThanOrEqual(2 * FPS);
            }
        });
        await fc.assert(property, getPropertyParameters());
    },
    PROPERTY_TIMEOUT_MS,
);
