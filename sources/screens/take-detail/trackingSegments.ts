import type { TrackingGap } from '@capture-engine';

/** Each cell is wide enough to see on a phone, so a gap of one frame shows, and any number of gaps fits. */
const CELL_COUNT = 60;

export interface TrackingSegment {
    isTracked: boolean;
    cellCount: number;
}

/** Divides a take into equal cells, marks those that contain part of a gap, and joins equal neighbours. */
export function createTrackingSegments(frameCount: number, gaps: TrackingGap[]): TrackingSegment[] {
    const cells = new Array<boolean>(CELL_COUNT).fill(true);
    for (const { firstFrameIndex, lastFrameIndex } of gaps) {
        const firstCellIndex = Math.floor((firstFrameIndex * CELL_COUNT) / frameCount);
        const endCellIndex = Math.ceil(((lastFrameIndex + 1) * CELL_COUNT) / frameCount);
        cells.fill(false, firstCellIndex, endCellIndex);
    }

    const segments: TrackingSegment[] = [];
    for (const isTracked of cells) {
        const lastSegment = segments.at(-1);
        if (lastSegment?.isTracked === isTracked) {
            lastSegment.cellCount += 1;
        } else {
            segments.push({ isTracked, cellCount: 1 });
        }
    }
    return segments;
}
