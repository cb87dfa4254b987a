import { IMPORTER_FILE, MANIFEST_FILE, README_FILE, type BundledFiles, type TakeOptions } from '@capture-engine';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createFakeCaptureEngine } from './fake-capture-engine';
import type { SampleSource } from './stand-ins/sample-source';

const TAKE_PACKAGE_DIRECTORY = join(__dirname, '..', 'take-package');

async function loadBundledFiles(): Promise<BundledFiles> {
    return {
        readme: await readFile(join(TAKE_PACKAGE_DIRECTORY, README_FILE), 'utf8'),
        importer: await readFile(join(TAKE_PACKAGE_DIRECTORY, IMPORTER_FILE), 'utf8'),
    };
}

/**
 * Records `frameCount` frames of `source` through the production engine in Node, and returns the exported ZIP.
 * `sourceNotes` are added to the manifest, because no sample can tell the engine about them.
 */
export async function recordZip(
    source: SampleSource,
    frameCount: number,
    options: TakeOptions,
    sourceNotes: string[] = [],
): Promise<Uint8Array> {
    const { engine, driver, fileSystem } = createFakeCaptureEngine({ source, loadBundledFiles });
    await engine.loadCapabilities();
    await engine.startSession({ preferredLens: source.format.lens, isDepthEnabled: true });
    await engine.startTake({ takeId: randomUUID(), title: 'Take', options, isLocationApproximate: false });
    await driver.recordFrames(frameCount);

    const result = await engine.stopTake();
    if (result.outcome !== 'stored') {
        throw result.outcome === 'failed' ? result.error : new Error(`frameCount=${frameCount} is under 2 s`);
    }
    const { directoryPath, manifest } = result.take;
    const notes = [...new Set([...sourceNotes, ...manifest.notes])];
    if (notes.length > manifest.notes.length) {
        fileSystem.writeText(`${directoryPath}/${MANIFEST_FILE}`, JSON.stringify({ ...manifest, notes }, null, 2));
    }
    const zip = await engine.zipTake(directoryPath);
    return fileSystem.readBytes(zip.path);
}
