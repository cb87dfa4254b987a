import { MemoryFileSystem } from '@dev/stand-ins/memory-file-system';
import { MemoryStorage } from '@dev/stand-ins/memory-storage';
import { cloneFileSystem, listFiles, startTestEngine } from '@dev/testing/test-engine';
import { randomUUID } from 'node:crypto';

import { TakeLibrary } from '../takeLibrary';

export type TestLibrary = Awaited<ReturnType<typeof createTestLibrary>>;

/** What outlives the app's process. */
export interface Device {
    fileSystem: MemoryFileSystem;
    storage: MemoryStorage;
}

/** Returns the device as a termination at this moment would leave it. */
export function cloneDevice({ fileSystem, storage }: Device): Device {
    return { fileSystem: cloneFileSystem(fileSystem), storage: new MemoryStorage(new Map(storage.values)) };
}

/** Creates a library that has not loaded its takes yet. */
export async function createTestLibrary({ fileSystem, storage }: Device) {
    const testEngine = await startTestEngine({ fileSystem });
    const library = new TakeLibrary({ engine: testEngine.engine, storage, createId: randomUUID });
    const addTake = async (title: string) => (await testEngine.recordTake(2, { title })).manifest.takeId;
    return {
        ...testEngine,
        storage,
        library,
        addTake,
        getTake: (takeId: string) => library.index.getTake(takeId),
        getTitles: () =>
            library.index
                .getTakes()
                .map((take) => take.title)
                .sort(),
        async addExportedTake(title: string) {
            const takeId = await addTake(title);
            await library.exports.exportTake(takeId);
            return takeId;
        },
    };
}

export async function launchLibrary(
    device: Device = { fileSystem: new MemoryFileSystem(), storage: new MemoryStorage() },
) {
    const testLibrary = await createTestLibrary(device);
    await testLibrary.library.loadTakes();
    await testLibrary.library.refreshTakes();
    return testLibrary;
}

export function relaunchLibrary(device: Device) {
    return launchLibrary(cloneDevice(device));
}

/** Copies a directory as the system file browser does. */
export async function copyDirectory(
    source: MemoryFileSystem,
    sourcePath: string,
    target: MemoryFileSystem,
    targetPath: string,
) {
    for (const path of await listFiles(source, sourcePath)) {
        const filePath = `${targetPath}/${path}`;
        target.createDirectory(filePath.slice(0, filePath.lastIndexOf('/')));
        target.writeBytes(filePath, source.readBytes(`${sourcePath}/${path}`));
    }
}
