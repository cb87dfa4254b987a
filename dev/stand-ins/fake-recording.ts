import {
    CaptureError,
    DEPTH_DIRECTORIES,
    MOVIE_FILE,
    parseJson,
    type DriverDepth,
    type DriverFrame,
    type DriverRecordingOptions,
    type MovieInfo,
    type SampleBatch,
    type StreamStoppedEvent,
    type TrackingStatus,
} from '@capture-engine';
import { z } from 'zod';

import type { MemoryFileSystem } from './memory-file-system';
import type { SampleSource } from './sample-source';

/** An unfinished movie has one such line for each 1 s fragment, so that it survives termination like a real one. */
const fragmentSchema = z.object({ frameCount: z.int(), hasAudio: z.boolean() });

export async function readUnfinishedMovie(fileSystem: MemoryFileSystem, path: string): Promise<MovieInfo> {
    const lines = fileSystem.exists(path) ? (await fileSystem.readText(path)).split('\n') : [];
    const lastFragment = parseJson(fragmentSchema, lines.at(-2) ?? '');
    if (lastFragment === null) {
        throw new CaptureError('movie_unreadable', `${path} has no complete fragment`);
    }
    return lastFragment;
}

/** Writes the movie and depth files of one recording from a `SampleSource`, and collects its samples. */
export class FakeRecording {
    frameCount = 0;
    readonly stoppedStreams = new Set<StreamStoppedEvent['stream']>();

    private readonly directoryPath: string;
    private readonly moviePath: string;
    private acceptedFrameCount = 0;
    private batch: SampleBatch = { frames: [], motion: [], gps: [] };

    constructor(
        private readonly fileSystem: MemoryFileSystem,
        private readonly source: SampleSource,
        private readonly options: DriverRecordingOptions & { isDepthEnabled: boolean },
    ) {
        this.directoryPath = fileSystem.getRelativePath(options.outputDirectory);
        this.moviePath = `${this.directoryPath}/${MOVIE_FILE}`;
        fileSystem.writeText(this.moviePath, '');
    }

    getMovieInfo(): MovieInfo {
        return { frameCount: this.frameCount, hasAudio: this.options.isMicEnabled };
    }

    /** Records the next frame. A `trackingStatus` other than `normal` replaces the source's. */
    recordFrame(trackingStatus: TrackingStatus): void {
        const frameIndex = this.frameCount;
        const frame = this.captureFrame(frameIndex, trackingStatus);
        if (frame !== null) {
            this.batch.frames.push(frame);
        }
        if (this.options.isMotionEnabled) {
            this.batch.motion.push(...this.source.getMotion(frameIndex));
        }
        if (this.options.isGpsEnabled && !this.stoppedStreams.has('gps')) {
            this.batch.gps.push(...this.source.getGps(frameIndex));
        }
        this.frameCount += 1;
        if (this.frameCount % this.source.format.fps === 0) {
            this.writeFragment();
        }
    }

    drainBatch(): SampleBatch {
        const { batch } = this;
        this.batch = { frames: [], motion: [], gps: [] };
        return batch;
    }

    async finishMovie(): Promise<void> {
        this.writeFragment();
        const bytes = await this.source.encodeMovie?.(this.getMovieInfo(), this.options.rotationDegrees);
        if (bytes !== undefined) {
            this.fileSystem.writeBytes(this.moviePath, bytes);
        }
    }

    private writeFragment(): void {
        this.fileSystem.appendText(this.moviePath, `${JSON.stringify(this.getMovieInfo())}\n`);
    }

    private captureFrame(frameIndex: number, { state, reason }: TrackingStatus): DriverFrame | null {
        const sourceFrame = this.source.getFrame(frameIndex);
        if (sourceFrame === null) {
            return null;
        }
        const frame: DriverFrame = { ...sourceFrame, frameIndex, depth: null };
        if (state !== 'normal') {
            return { ...frame, trackingState: state, trackingReason: reason, worldFromCamera: null, intrinsics: null };
        }
        if (frame.trackingState === 'normal') {
            const isDepthFrame = this.acceptedFrameCount % this.options.depthFrameInterval === 0;
            frame.depth = this.options.isDepthEnabled && isDepthFrame ? this.writeDepth(frameIndex) : null;
            this.acceptedFrameCount += 1;
        }
        return frame;
    }

    private writeDepth(frameIndex: number): DriverDepth | null {
        const images = this.source.getDepthImages(frameIndex, this.options.rotationDegrees);
        if (images === null) {
            return null;
        }
        const stem = String(frameIndex).padStart(6, '0');
        const depth: DriverDepth = {
            depthFile: `depth/${stem}.npy`,
            confidenceFile: `confidence/${stem}.npy`,
            colorRefFile: `color/${stem}.jpg`,
            depthSize: images.depthSize,
            colorSize: images.colorSize,
            byteCount: images.depth.length + images.confidence.length + images.color.length,
        };
        DEPTH_DIRECTORIES.forEach((name) => this.fileSystem.createDirectory(`${this.directoryPath}/${name}`));
        this.fileSystem.writeBytes(`${this.directoryPath}/${depth.depthFile}`, images.depth);
        this.fileSystem.writeBytes(`${this.directoryPath}/${depth.confidenceFile}`, images.confidence);
        this.fileSystem.writeBytes(`${this.directoryPath}/${depth.colorRefFile}`, images.color);
        return depth;
    }
}
