import type { ImageSize } from '@capture-engine';

/** Returns the largest size with `aspectRatio` (width over height) inside the given bounds. */
export function fitRectangle(aspectRatio: number, maxWidth: number, maxHeight: number): ImageSize {
    const width = Math.min(maxWidth, maxHeight * aspectRatio);
    return { width, height: width / aspectRatio };
}
