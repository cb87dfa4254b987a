import {
    getRecordingDirectory,
    isRecordingDirectory,
    manifestSchema,
    MOVIE_FILE,
    NOTES,
    type RecordingInfo,
    type StoredTake,
} from '@capture-engine';
import { z } from 'zod';

export const takeSchema = manifestSchema
    .pick({
        createdAt: true,
        lens: true,
        options: true,
        fps: true,
        frameCount: true,
        acceptedFrames: true,
        hasDepth: true,
        streams: true,
        trackingGaps: true,
        poseDiscontinuities: true,
        notes: true,
    })
    .extend({
        id: z.string(),
        /** Differs from `id` only for a duplicate that the user made in the file browser. */
        manifestTakeId: z.string(),
        title: z.string(),
        state: z.enum(['recording', 'finalizing', 'ready', 'failed', 'exporting', 'exported']),
        durationMs: z.number(),
        width: z.number(),
        height: z.number(),
        gpsSampleCount: z.number(),
        sizeBytes: z.number(),
        /** Relative to the documents directory, whose own path changes between app versions on iOS. */
        directoryPath: z.string(),
        manifestModifiedAtMs: z.number().nullable(),
        zip: z.object({ path: z.string(), sizeBytes: z.number(), modifiedAtMs: z.number() }).nullable(),
        /** Why finalization failed, for developers. */
        errorMessage: z.string().nullable(),
    });

export type Take = z.infer<typeof takeSchema>;
export type TakeState = Take['state'];

export function createRecordingTake(info: RecordingInfo): Take {
    return {
        id: info.takeId,
        manifestTakeId: info.takeId,
        title: info.title,
        state: 'recording',
        createdAt: info.createdAt,
        lens: info.lens,
        options: info.options,
        fps: info.fps,
        ...info.resolution,
        durationMs: 0,
        frameCount: 0,
        acceptedFrames: 0,
        hasDepth: false,
        streams: [],
        gpsSampleCount: 0,
        trackingGaps: [],
        poseDiscontinuities: [],
        notes: [],
        sizeBytes: 0,
        directoryPath: getRecordingDirectory(info.takeId),
        manifestModifiedAtMs: null,
        zip: null,
        errorMessage: null,
    };
}

export function createStoredTake(id: string, title: string, { manifest, ...files }: StoredTake): Take {
    return {
        id,
        manifestTakeId: manifest.takeId,
        title,
        state: manifest.notes.includes(NOTES.notFinalized) ? 'failed' : 'ready',
        createdAt: manifest.createdAt,
        lens: manifest.lens,
        options: manifest.options,
        fps: manifest.fps,
        ...manifest.resolution,
        durationMs: Math.round((manifest.frameCount / manifest.fps) * 1000),
        frameCount: manifest.frameCount,
        acceptedFrames: manifest.acceptedFrames,
        hasDepth: manifest.hasDepth,
        streams: manifest.streams,
        gpsSampleCount: manifest.files.find((file) => file.kind === 'gps')?.count ?? 0,
        trackingGaps: manifest.trackingGaps,
        poseDiscontinuities: manifest.poseDiscontinuities,
        notes: manifest.notes,
        ...files,
        zip: null,
        errorMessage: null,
    };
}

/** Whether the take is in `Takes/`. Until then its counts and size are unknown. */
export function isStored(take: Take): boolean {
    return !isRecordingDirectory(take.directoryPath);
}

/** Whether the take is a complete package with a playable movie. */
export function isComplete({ state }: Take): boolean {
    return state === 'ready' || state === 'exporting' || state === 'exported';
}

export function getMoviePath(take: Take): string {
    return `${take.directoryPath}/${MOVIE_FILE}`;
}
