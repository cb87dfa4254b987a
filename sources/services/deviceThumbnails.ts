import { SerialQueue } from '@capture-engine';
import { File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { getFileUri } from './deviceFileSystem';
import type { ThumbnailService } from './services';

const JPEG_QUALITY = 0.7;

/** Devices have few video decoders, and a deletion has to follow the creation that it undoes. */
const queue = new SerialQueue();

function getThumbnailFile(takeId: string): File {
    return new File(Paths.cache, `thumbnail-${takeId}.jpg`);
}

export const deviceThumbnails: ThumbnailService = {
    async loadThumbnail(takeId, moviePath) {
        const file = getThumbnailFile(takeId);
        if (!file.exists) {
            await queue.enqueue(async () => {
                const { uri } = await getThumbnailAsync(getFileUri(moviePath), { quality: JPEG_QUALITY });
                await new File(uri).move(file);
            });
        }
        return file.uri;
    },

    deleteThumbnail: (takeId) =>
        queue.enqueue(async () => {
            const file = getThumbnailFile(takeId);
            if (file.exists) {
                file.delete();
            }
        }),
};
