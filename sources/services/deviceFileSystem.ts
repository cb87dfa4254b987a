import type { FileSystem } from '@capture-engine';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { deleteAsync, getInfoAsync, moveAsync, readDirectoryAsync } from 'expo-file-system/legacy';

// The legacy API is used where the current one blocks the JavaScript thread: a 30-minute depth take has 54,000 files.

/** Ends with a slash. */
const DOCUMENTS_URI = Paths.document.uri;
const DOCUMENTS_PATH = decodeURIComponent(new URL(DOCUMENTS_URI).pathname);
const encoder = new TextEncoder();

/** Encodes each segment, because a title can contain `%`, `#` or brackets. */
export function getFileUri(path: string): string {
    return DOCUMENTS_URI + path.split('/').map(encodeURIComponent).join('/');
}

function withHandle<Result>(path: string, mode: FileMode, operation: (handle: FileHandle) => Result): Result {
    const handle = new File(getFileUri(path)).open(mode);
    try {
        return operation(handle);
    } finally {
        handle.close();
    }
}

export const deviceFileSystem: FileSystem = {
    getAbsolutePath: (path) => DOCUMENTS_PATH + path,

    exists: (path) => Paths.info(getFileUri(path)).exists,

    getFileInfo(path) {
        const file = new File(getFileUri(path));
        const modifiedAtMs = file.exists ? file.lastModified : null;
        return modifiedAtMs === null ? null : { sizeBytes: file.size, modifiedAtMs };
    },

    listNames: (directoryPath) => readDirectoryAsync(getFileUri(directoryPath)),

    async measureDirectory(directoryPath) {
        const info = await getInfoAsync(getFileUri(directoryPath));
        if (!info.exists) {
            throw new Error(`directoryPath=${directoryPath} does not exist`);
        }
        return info.size;
    },

    readText: (path) => new File(getFileUri(path)).text(),

    readBytes: (path, offset, byteCount) =>
        withHandle(path, FileMode.ReadOnly, (handle) => {
            handle.offset = offset;
            return handle.readBytes(byteCount);
        }),

    createDirectory(directoryPath) {
        new Directory(getFileUri(directoryPath)).create({ intermediates: true, idempotent: true });
    },

    writeText(path, text) {
        new File(getFileUri(path)).write(text);
    },

    // `File.write` with `append` uses an iOS call that raises an uncatchable exception on a full disk.
    appendText(path, text) {
        withHandle(path, FileMode.Append, (handle) => handle.writeBytes(encoder.encode(text)));
    },

    async move(sourcePath, destinationPath) {
        // `moveAsync` deletes an existing destination.
        if (deviceFileSystem.exists(destinationPath)) {
            throw new Error(`destinationPath=${destinationPath} already exists`);
        }
        await moveAsync({ from: getFileUri(sourcePath), to: getFileUri(destinationPath) });
    },

    delete: (path) => deleteAsync(getFileUri(path), { idempotent: true }),
};
