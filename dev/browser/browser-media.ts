import { getBaseName, SerialQueue } from '@capture-engine';
import { CanvasSink } from 'mediabunny';

import type { ThumbnailService } from '@/services/services';

import type { MemoryFileSystem } from '../stand-ins/memory-file-system';
import { openMovie } from './looped-movie';

export function createObjectUri(bytes: Uint8Array): string {
    return URL.createObjectURL(new Blob([bytes.slice()]));
}

export function downloadFile(fileSystem: MemoryFileSystem, path: string): void {
    const link = document.createElement('a');
    link.href = createObjectUri(fileSystem.readBytes(path));
    link.download = getBaseName(path);
    link.click();
    URL.revokeObjectURL(link.href);
}

/** Uses the middle keyframe, because every take from the sample starts with the same one. */
async function renderThumbnail(movie: Uint8Array): Promise<string> {
    const track = await openMovie(movie).getPrimaryVideoTrack();
    const frame = track && (await new CanvasSink(track).getCanvas(Math.floor((await track.computeDuration()) / 2)));
    if (!(frame?.canvas instanceof HTMLCanvasElement)) {
        throw new Error('The movie has no frame');
    }
    return frame.canvas.toDataURL('image/jpeg');
}

export function createBrowserThumbnails(fileSystem: MemoryFileSystem): ThumbnailService {
    const queue = new SerialQueue();
    return {
        loadThumbnail: (_takeId, moviePath) => queue.enqueue(() => renderThumbnail(fileSystem.readBytes(moviePath))),
        deleteThumbnail: async () => {},
    };
}
