import {
    CaptureError,
    type CameraOrientation,
    type CaptureDriver,
    type DriverCapabilities,
    type DriverErrorCode,
    type DriverEvents,
    type DriverRecordingOptions,
    type DriverSessionOptions,
    type DriverStopReason,
    type MovieInfo,
    type StreamStoppedEvent,
    type Subscription,
    type TrackingStatus,
    type ZipEntry,
} from '@capture-engine';
import { EventEmitter } from 'eventemitter3';

import { FakeRecording, readUnfinishedMovie } from './fake-recording';
import type { MemoryFileSystem } from './memory-file-system';
import { writeMemoryZip } from './memory-zip';
import type { SampleSource } from './sample-source';

const BATCHES_PER_SECOND = 4;

/** The steps that take time on a device. */
export type DriverStep = 'startSession' | 'startRecording' | 'finishMovie' | 'readMovieInfo' | 'writeZipEntry';

/** A `CaptureDriver` without sensors. Time passes only in `recordFrames`. */
export class FakeDriver implements CaptureDriver {
    readonly events = new EventEmitter<DriverEvents>();
    /** The steps that fail, each with its code. */
    readonly failures = new Map<DriverStep, DriverErrorCode>();
    /** Awaited in each step, to delay or suspend it. */
    waitInStep: (step: DriverStep) => Promise<unknown> = async () => {};
    /** Null unless the session runs. */
    sessionOptions: DriverSessionOptions | null = null;
    recording: FakeRecording | null = null;

    private trackingStatus: TrackingStatus = { state: 'normal', reason: null };
    private isZipCancelled = false;

    constructor(
        private readonly fileSystem: MemoryFileSystem,
        readonly source: SampleSource,
        readonly capabilities: DriverCapabilities,
    ) {}

    async getCapabilities(): Promise<DriverCapabilities> {
        return { ...this.capabilities };
    }

    async requestTrackingInstall(): Promise<void> {
        this.capabilities.trackingAvailability = 'available';
    }

    async startSession(options: DriverSessionOptions): Promise<void> {
        await this.runStep('startSession');
        this.sessionOptions = options;
        this.events.emit('trackingState', this.trackingStatus);
    }

    async stopSession(): Promise<void> {
        this.sessionOptions = null;
        await this.endRecording('interrupted');
    }

    async getCameraOrientation(): Promise<CameraOrientation> {
        return this.source.orientation;
    }

    async startRecording(options: DriverRecordingOptions): Promise<number> {
        await this.runStep('startRecording');
        if (this.sessionOptions === null) {
            throw new CaptureError('invalid_state', 'The session is not running');
        }
        this.recording = new FakeRecording(this.fileSystem, this.source, { ...options, ...this.sessionOptions });
        return Date.now();
    }

    async stopRecording(): Promise<void> {
        void this.endRecording('requested');
    }

    async getFreeBytes(): Promise<number> {
        return this.fileSystem.freeBytes;
    }

    async readMovieInfo(moviePath: string): Promise<MovieInfo> {
        await this.runStep('readMovieInfo');
        return readUnfinishedMovie(this.fileSystem, this.fileSystem.getRelativePath(moviePath));
    }

    async truncateFile(path: string, byteCount: number): Promise<void> {
        this.fileSystem.truncateFile(this.fileSystem.getRelativePath(path), byteCount);
    }

    writeZip(entries: ZipEntry[], outputPath: string): Promise<void> {
        this.isZipCancelled = false;
        return writeMemoryZip(this.fileSystem, entries, outputPath, async (progress) => {
            this.events.emit('zipProgress', progress);
            await this.runStep('writeZipEntry');
            if (this.isZipCancelled) {
                throw new CaptureError('export_cancelled', `Cancelled writing ${outputPath}`);
            }
        });
    }

    async cancelZip(): Promise<void> {
        this.isZipCancelled = true;
    }

    addListener<Name extends keyof DriverEvents>(eventName: Name, listener: DriverEvents[Name]): Subscription {
        const emitterListener = listener as EventEmitter.EventListener<DriverEvents, Name>;
        this.events.on(eventName, emitterListener);
        return { remove: () => this.events.off(eventName, emitterListener) };
    }

    /** Records and reports up to `frameCount` frames, and lets the engine react after each batch. */
    async recordFrames(frameCount: number): Promise<void> {
        const batchFrameCount = Math.ceil(this.source.format.fps / BATCHES_PER_SECOND);
        for (let count = 1; count <= frameCount && this.recording !== null; count += 1) {
            try {
                this.recording.recordFrame(this.trackingStatus);
            } catch {
                return this.endRecording('writeFailed');
            }
            if (count % batchFrameCount === 0 || count === frameCount) {
                this.events.emit('sampleBatch', this.recording.drainBatch());
                await Promise.resolve();
            }
        }
    }

    setTrackingStatus(status: TrackingStatus): void {
        this.trackingStatus = status;
        this.events.emit('trackingState', status);
    }

    stopStream(stream: StreamStoppedEvent['stream'], reason: StreamStoppedEvent['reason']): void {
        if (this.recording !== null) {
            this.recording.stoppedStreams.add(stream);
            this.events.emit('streamStopped', {
                stream,
                reason,
                t: this.recording.frameCount / this.source.format.fps,
            });
        }
    }

    async failSession(code: DriverErrorCode): Promise<void> {
        this.events.emit('sessionFailed', { code, message: 'The session was failed on request' });
        await this.stopSession();
    }

    /** Ends the recording as the device does by itself. */
    async endRecording(reason: DriverStopReason): Promise<void> {
        const { recording } = this;
        if (recording === null) {
            return;
        }
        this.recording = null;
        const isMovieFinished = reason !== 'writeFailed' && (await this.tryFinishMovie(recording));
        this.events.emit('sampleBatch', recording.drainBatch());
        this.events.emit('recordingStopped', {
            reason: isMovieFinished ? reason : 'writeFailed',
            ...recording.getMovieInfo(),
        });
    }

    private async tryFinishMovie(recording: FakeRecording): Promise<boolean> {
        try {
            await this.runStep('finishMovie');
            await recording.finishMovie();
            return true;
        } catch {
            return false;
        }
    }

    private async runStep(step: DriverStep): Promise<void> {
        await this.waitInStep(step);
        const code = this.failures.get(step);
        if (code !== undefined) {
            // Like an Expo module's rejection, it is a plain error with a code.
            throw Object.assign(new Error(`${step} is set to fail with ${code}`), { code });
        }
    }
}
