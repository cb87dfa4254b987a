import { createStore, type StoreApi } from 'zustand';

import type { ThumbnailService } from '@/services/services';
import type { TakeIndex } from '@/takes/takeIndex';

export interface ThumbnailsState {
    /** By take ID. */
    uris: Record<string, string>;
    /** Loads the thumbnail once. After a failure the take has none, and the next request tries again. */
    requestThumbnail(takeId: string, moviePath: string): void;
}

export function createThumbnailsStore(thumbnails: ThumbnailService, takeIndex: TakeIndex): StoreApi<ThumbnailsState> {
    const requestedIds = new Set<string>();

    takeIndex.on('change', ({ removedIds }) => {
        for (const takeId of removedIds) {
            requestedIds.delete(takeId);
            thumbnails.deleteThumbnail(takeId).catch(console.warn);
        }
    });

    return createStore<ThumbnailsState>((set, get) => ({
        uris: {},

        requestThumbnail(takeId, moviePath) {
            if (!requestedIds.has(takeId)) {
                requestedIds.add(takeId);
                thumbnails.loadThumbnail(takeId, moviePath).then(
                    (uri) => set({ uris: { ...get().uris, [takeId]: uri } }),
                    () => requestedIds.delete(takeId),
                );
            }
        },
    }));
}
