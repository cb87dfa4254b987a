import { CaptureEngine, type BundledFiles, type DriverCapabilities, type Lens } from '@capture-engine';

import { version } from '../package.json';
import { FakeDriver } from './stand-ins/fake-driver';
import { MemoryFileSystem } from './stand-ins/memory-file-system';
import type { SampleSource } from './stand-ins/sample-source';
import { scriptedSource } from './stand-ins/scripted-source';

const PLACEHOLDER_FILES: BundledFiles = { readme: '# README\n', importer: '# importer\n' };

/** Capabilities such as `isDepthSupported` default to those of `source`. */
export interface FakeEngineOptions extends Partial<DriverCapabilities> {
    source?: SampleSource;
    lenses?: Lens[];
    /** The time that starting a session, starting a recording and finishing a movie each take. */
    delayMs?: number;
    /** An earlier engine's file system simulates a relaunch. */
    fileSystem?: MemoryFileSystem;
    loadBundledFiles?(): Promise<BundledFiles>;
}

export interface FakeCaptureEngine {
    engine: CaptureEngine;
    /** Advances time, and causes sensor failures and interruptions. */
    driver: FakeDriver;
    /** Causes storage failures. */
    fileSystem: MemoryFileSystem;
}

/** Creates the production engine on a fake driver and an in-memory file system. */
export function createFakeCaptureEngine({
    source = scriptedSource,
    lenses = [source.format.lens],
    delayMs = 0,
    fileSystem = new MemoryFileSystem(),
    loadBundledFiles = async () => PLACEHOLDER_FILES,
    ...capabilities
}: FakeEngineOptions = {}): FakeCaptureEngine {
    const driver = new FakeDriver(fileSystem, source, {
        trackingAvailability: 'available',
        videoFormats: lenses.map((lens) => ({ ...source.format, lens })),
        ...source.device,
        ...capabilities,
    });
    if (delayMs > 0) {
        driver.waitInStep = (step) =>
            new Promise((resolve) => setTimeout(resolve, step === 'writeZipEntry' ? 0 : delayMs));
    }
    const engine = new CaptureEngine({ driver, fileSystem, generator: `Frustum ${version}`, loadBundledFiles });
    return { engine, driver, fileSystem };
}
