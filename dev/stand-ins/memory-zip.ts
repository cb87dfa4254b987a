import type { ZipEntry, ZipProgress } from '@capture-engine';
import { Zip, ZipDeflate, ZipPassThrough, type DeflateOptions } from 'fflate';

import type { MemoryFileSystem } from './memory-file-system';

/** Writes a ZIP with fflate. `afterEntry` is awaited after each entry, and aborts the ZIP by rejecting. */
export async function writeMemoryZip(
    fileSystem: MemoryFileSystem,
    entries: ZipEntry[],
    outputPath: string,
    afterEntry: (progress: ZipProgress) => Promise<void>,
): Promise<void> {
    const zipPath = fileSystem.getRelativePath(outputPath);
    const pendingChunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        pendingChunks.push(chunk);
    });
    const flushChunks = (): void => pendingChunks.splice(0).forEach((chunk) => fileSystem.appendBytes(zipPath, chunk));
    const totalBytes = entries.reduce(
        (total, entry) =>
            total + (fileSystem.getFileInfo(fileSystem.getRelativePath(entry.sourcePath))?.sizeBytes ?? 0),
        0,
    );

    fileSystem.writeText(zipPath, '');
    let writtenBytes = 0;
    for (const { sourcePath, name, compressionLevel } of entries) {
        const bytes = fileSystem.readBytes(fileSystem.getRelativePath(sourcePath));
        const level = compressionLevel as DeflateOptions['level'];
        const stream = level === 0 ? new ZipPassThrough(name) : new ZipDeflate(name, { level });
        zip.add(stream);
        stream.push(bytes, true);
        flushChunks();
        writtenBytes += bytes.length;
        await afterEntry({ writtenBytes, totalBytes });
    }
    zip.end();
    flushChunks();
}
