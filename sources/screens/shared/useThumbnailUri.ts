import { useEffect } from 'react';

import { useThumbnailsStore } from '@/stores/stores';
import { getMoviePath, isComplete, type Take } from '@/takes/take';

/** Returns undefined while the thumbnail loads, and for a take without one. */
export function useThumbnailUri(take: Take): string | undefined {
    const requestThumbnail = useThumbnailsStore((state) => state.requestThumbnail);
    const moviePath = isComplete(take) ? getMoviePath(take) : null;
    useEffect(() => {
        if (moviePath !== null) {
            requestThumbnail(take.id, moviePath);
        }
    }, [requestThumbnail, take.id, moviePath]);
    return useThumbnailsStore((state) => state.uris[take.id]);
}
