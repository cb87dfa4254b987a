import type { ImageSize } from '@capture-engine';

import { fitRectangle } from '@/utils/fitRectangle';

/** The usual video format, assumed until the session reports its own. */
const DEFAULT_FORMAT: ImageSize = { width: 4, height: 3 };
const MIN_TABLET_WIDTH = 600;

export const BADGE_BAR_HEIGHT = 52;
export const PORTRAIT_DECK_HEIGHT = 148;
export const LANDSCAPE_DECK_WIDTH = 148;
/** The controls cannot scroll, so their text stops growing before it covers the preview. */
export const CONTROL_FONT_SCALE = 1.3;

export interface CaptureLayout {
    isLandscape: boolean;
    previewSize: ImageSize;
}

/**
 * Sizes the uncropped preview inside `safeArea`. `format` is in sensor orientation.
 * On a phone in portrait the preview keeps the full width, and the controls overlap it if they have to.
 */
export function getCaptureLayout(safeArea: ImageSize, format: ImageSize = DEFAULT_FORMAT): CaptureLayout {
    const { width, height } = safeArea;
    if (width > height) {
        return {
            isLandscape: true,
            previewSize: fitRectangle(format.width / format.height, width - LANDSCAPE_DECK_WIDTH, height),
        };
    }
    const reservedHeight = BADGE_BAR_HEIGHT + (width >= MIN_TABLET_WIDTH ? PORTRAIT_DECK_HEIGHT : 0);
    return {
        isLandscape: false,
        previewSize: fitRectangle(format.height / format.width, width, height - reservedHeight),
    };
}
