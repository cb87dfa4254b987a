import type { TakeRequest, TakeResult } from '@capture-engine';
import { randomUUID } from 'node:crypto';

import { createFakeCaptureEngine, type FakeEngineOptions } from '../fake-capture-engine';
import type { DriverStep, FakeDriver } from '../stand-ins/fake-driver';
import { MemoryFileSystem, type MemoryDirectory } from '../stand-ins/memory-file-system';
import { readPackage, readZippedPackage } from '../stand-ins/recorded-package';
import { ALL_SENSORS, NO_SENSORS } from '../stand-ins/take-options';

export { ALL_SENSORS, NO_SENSORS };

export type TestEngine = Awaited<ReturnType<typeof startTestEngine>>;

/** Creates a fake engine with a running session, and helpers for the usual steps of a test. */
export async function startTestEngine(options: FakeEngineOptions = {}) {
    const { engine, driver, fileSystem } = createFakeCaptureEngine(options);
    await engine.loadCapabilities();
    await engine.startSession({ preferredLens: 'wide', isDepthEnabled: true });

    const startTake = (request: Partial<TakeRequest> = {}) =>
        engine.startTake({
            takeId: randomUUID(),
            title: 'Take 1',
            options: NO_SENSORS,
            isLocationApproximate: false,
            ...request,
        });
    const recordSeconds = (durationS: number) => driver.recordFrames(Math.round(durationS * driver.source.format.fps));
    const readTake = (directoryPath: string) => readPackage((path) => fileSystem.readBytes(`${directoryPath}/${path}`));

    function readResult(result: TakeResult | undefined) {
        if (result?.outcome !== 'stored') {
            throw new Error(`outcome=${result?.outcome}, expected stored`);
        }
        return { ...result.take, ...readTake(result.take.directoryPath) };
    }

    const stopTake = async () => readResult(await engine.stopTake());

    async function recordTake(durationS: number, request?: Partial<TakeRequest>) {
        await startTake(request);
        await recordSeconds(durationS);
        return stopTake();
    }

    const readZip = (zipPath: string) => readZippedPackage(fileSystem.readBytes(zipPath));

    return {
        engine,
        driver,
        fileSystem,
        startTake,
        recordSeconds,
        stopTake,
        recordTake,
        readResult,
        readTake,
        readZip,
    };
}

/** Suspends the driver in `step`. `reached` resolves when it gets there. */
export function suspendStep(driver: FakeDriver, step: DriverStep) {
    let resume = () => {};
    const resumed = new Promise<void>((resolve) => (resume = resolve));
    const reached = new Promise<void>((resolve) => {
        driver.waitInStep = async (currentStep) => {
            if (currentStep === step) {
                resolve();
                await resumed;
            }
        };
    });
    return { reached, resume };
}

/** Makes every change to a path that ends in `suffix` fail, until the returned function is called. */
export function failChanges(fileSystem: MemoryFileSystem, suffix: string) {
    fileSystem.beforeChange = (path) => {
        if (path.endsWith(suffix)) {
            throw new Error(`I/O error at ${path}`);
        }
    };
    return () => {
        fileSystem.beforeChange = () => {};
    };
}

export function failListing(fileSystem: MemoryFileSystem, failingPath: string) {
    const listNames = fileSystem.listNames.bind(fileSystem);
    fileSystem.listNames = (path) => (path === failingPath ? Promise.reject(new Error('I/O error')) : listNames(path));
}

function cloneDirectory(directory: MemoryDirectory): MemoryDirectory {
    return new Map(
        [...directory].map(([name, entry]) => [
            name,
            entry instanceof Map ? cloneDirectory(entry) : { ...entry, chunks: [...entry.chunks] },
        ]),
    );
}

/** Returns the files as a termination at this moment would leave them. */
export function cloneFileSystem(fileSystem: MemoryFileSystem) {
    return new MemoryFileSystem(cloneDirectory(fileSystem.root));
}

/** Lists the files below `directoryPath`, relative to it. */
export async function listFiles(fileSystem: MemoryFileSystem, directoryPath = ''): Promise<string[]> {
    const paths: string[] = [];
    for (const name of await fileSystem.listNames(directoryPath)) {
        const path = directoryPath === '' ? name : `${directoryPath}/${name}`;
        const isFile = fileSystem.getFileInfo(path) !== null;
        paths.push(...(isFile ? [name] : (await listFiles(fileSystem, path)).map((child) => `${name}/${child}`)));
    }
    return paths.sort();
}
