import { CaptureError, getBaseName, type FileInfo, type FileSystem } from '@capture-engine';

const ROOT_PREFIX = '/documents/';

interface MemoryFile extends FileInfo {
    chunks: Uint8Array[];
}

export type MemoryDirectory = Map<string, MemoryFile | MemoryDirectory>;
type MemoryEntry = MemoryFile | MemoryDirectory;

function measureEntry(entry: MemoryEntry): number {
    return entry instanceof Map
        ? [...entry.values()].reduce((total, child) => total + measureEntry(child), 0)
        : entry.sizeBytes;
}

function getParentPath(path: string): string {
    return path.split('/').slice(0, -1).join('/');
}

/** A `FileSystem` in memory, with a settable amount of free space. */
export class MemoryFileSystem implements FileSystem {
    /** A write that exceeds it stores what fits and then throws, like a write to a full disk. */
    freeBytes = 16_000_000_000;
    /** Called before each change. Throwing makes that change fail. */
    beforeChange: (path: string) => void = () => {};

    private latestTimeMs = 0;

    constructor(readonly root: MemoryDirectory = new Map()) {}

    getAbsolutePath(path: string): string {
        return ROOT_PREFIX + path;
    }

    getRelativePath(absolutePath: string): string {
        return absolutePath.slice(ROOT_PREFIX.length);
    }

    exists(path: string): boolean {
        return this.findEntry(path) !== undefined;
    }

    getFileInfo(path: string): FileInfo | null {
        const entry = this.findEntry(path);
        return !entry || entry instanceof Map ? null : { sizeBytes: entry.sizeBytes, modifiedAtMs: entry.modifiedAtMs };
    }

    async listNames(directoryPath: string): Promise<string[]> {
        return [...this.getDirectory(directoryPath).keys()].sort();
    }

    async measureDirectory(directoryPath: string): Promise<number> {
        return measureEntry(this.getDirectory(directoryPath));
    }

    async readText(path: string): Promise<string> {
        return new TextDecoder().decode(this.readBytes(path));
    }

    readBytes(path: string, offset = 0, byteCount = Infinity): Uint8Array<ArrayBuffer> {
        const file = this.getFile(path);
        const bytes = new Uint8Array(Math.min(byteCount, file.sizeBytes - offset));
        let chunkStart = -offset;
        for (const chunk of file.chunks) {
            if (chunkStart + chunk.length > 0 && chunkStart < bytes.length) {
                bytes.set(chunk.subarray(Math.max(-chunkStart, 0), bytes.length - chunkStart), Math.max(chunkStart, 0));
            }
            chunkStart += chunk.length;
        }
        return bytes;
    }

    createDirectory(directoryPath: string): void {
        if (!this.exists(directoryPath)) {
            this.createDirectory(getParentPath(directoryPath));
            this.beforeChange(directoryPath);
            this.setEntry(directoryPath, new Map());
        }
    }

    writeText(path: string, text: string): void {
        this.writeBytes(path, new TextEncoder().encode(text));
    }

    writeBytes(path: string, bytes: Uint8Array): void {
        this.beforeChange(path);
        this.freeBytes += this.getFileInfo(path)?.sizeBytes ?? 0;
        this.setEntry(path, { chunks: [], sizeBytes: 0, modifiedAtMs: this.advanceClock() });
        this.appendBytes(path, bytes);
    }

    appendText(path: string, text: string): void {
        this.appendBytes(path, new TextEncoder().encode(text));
    }

    appendBytes(path: string, bytes: Uint8Array): void {
        this.beforeChange(path);
        const file = this.getFile(path);
        const storedBytes = bytes.subarray(0, this.freeBytes);
        file.chunks.push(storedBytes);
        file.sizeBytes += storedBytes.length;
        file.modifiedAtMs = this.advanceClock();
        this.freeBytes -= storedBytes.length;
        if (storedBytes.length < bytes.length) {
            throw new CaptureError('storage_full', `No space left for ${path}`);
        }
    }

    truncateFile(path: string, byteCount: number): void {
        this.beforeChange(path);
        const bytes = this.readBytes(path, 0, byteCount);
        this.freeBytes += this.getFile(path).sizeBytes - bytes.length;
        this.setEntry(path, { chunks: [bytes], sizeBytes: bytes.length, modifiedAtMs: this.advanceClock() });
    }

    async move(sourcePath: string, destinationPath: string): Promise<void> {
        const entry = this.findEntry(sourcePath);
        if (entry === undefined || this.exists(destinationPath)) {
            throw new Error(`Cannot move ${sourcePath} to ${destinationPath}: missing source or existing destination`);
        }
        this.beforeChange(destinationPath);
        this.setEntry(destinationPath, entry);
        this.removeEntry(sourcePath);
    }

    /** Deletes one entry at a time, because a real recursive deletion is not atomic either. */
    async delete(path: string): Promise<void> {
        this.deleteRecursively(path);
    }

    private deleteRecursively(path: string): void {
        const entry = this.findEntry(path);
        if (entry instanceof Map) {
            [...entry.keys()].sort().forEach((name) => this.deleteRecursively(`${path}/${name}`));
        }
        if (entry !== undefined) {
            this.beforeChange(path);
            this.freeBytes += measureEntry(entry);
            this.removeEntry(path);
        }
    }

    private advanceClock(): number {
        this.latestTimeMs = Math.max(Date.now(), this.latestTimeMs + 1);
        return this.latestTimeMs;
    }

    private findEntry(path: string): MemoryEntry | undefined {
        let entry: MemoryEntry | undefined = this.root;
        for (const name of path === '' ? [] : path.split('/')) {
            entry = entry instanceof Map ? entry.get(name) : undefined;
        }
        return entry;
    }

    private getDirectory(path: string): MemoryDirectory {
        const entry = this.findEntry(path);
        if (!(entry instanceof Map)) {
            throw new CaptureError('file_missing', `${path} is not a directory`);
        }
        return entry;
    }

    private getFile(path: string): MemoryFile {
        const entry = this.findEntry(path);
        if (entry === undefined || entry instanceof Map) {
            throw new CaptureError('file_missing', `${path} is not a file`);
        }
        return entry;
    }

    private setEntry(path: string, entry: MemoryEntry): void {
        this.getDirectory(getParentPath(path)).set(getBaseName(path), entry);
    }

    private removeEntry(path: string): void {
        this.getDirectory(getParentPath(path)).delete(getBaseName(path));
    }
}
