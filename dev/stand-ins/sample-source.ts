import type {
    CameraOrientation,
    DriverCapabilities,
    DriverFrame,
    DriverGpsSample,
    DriverMotionSample,
    ImageSize,
    MovieInfo,
    RotationDegrees,
    VideoFormat,
} from '@capture-engine';

/** The encoded files of one depth frame. */
export interface DepthImages {
    depth: Uint8Array;
    confidence: Uint8Array;
    color: Uint8Array;
    depthSize: ImageSize;
    colorSize: ImageSize;
}

/** The sensors of a fake device: what they report for each frame of a recording. */
export interface SampleSource {
    device: Omit<DriverCapabilities, 'trackingAvailability' | 'videoFormats'>;
    format: VideoFormat;
    orientation: CameraOrientation;
    /** Returns null for a frame that the camera missed. */
    getFrame(frameIndex: number): Omit<DriverFrame, 'frameIndex' | 'depth'> | null;
    getDepthImages(frameIndex: number, rotationDegrees: RotationDegrees): DepthImages | null;
    /** The samples from this frame's time until the next frame's. */
    getMotion(frameIndex: number): DriverMotionSample[];
    getGps(frameIndex: number): DriverGpsSample[];
    /** Encodes the finished movie. Without it, the movie only lists its fragments and is not playable. */
    encodeMovie?(movie: MovieInfo, rotationDegrees: RotationDegrees): Promise<Uint8Array>;
}
