import { rotateImageSize, type DriverGpsSample, type DriverMotionSample } from '@capture-engine';

import type { SampleSource } from './sample-source';

const FPS = 30;
const MOTION_RATE_HZ = 100;
const SENSOR_SIZE = { width: 1920, height: 1440 };
const ORBIT_RADIUS_M = 1.5;
const ORBIT_RADIANS_PER_S = 0.3;

function getMotion(frameIndex: number): DriverMotionSample[] {
    const firstSampleIndex = Math.ceil((frameIndex * MOTION_RATE_HZ) / FPS);
    const endSampleIndex = Math.ceil(((frameIndex + 1) * MOTION_RATE_HZ) / FPS);
    return Array.from({ length: endSampleIndex - firstSampleIndex }, (_, offset) => ({
        t: (firstSampleIndex + offset) / MOTION_RATE_HZ,
        rotationRate: [0, ORBIT_RADIANS_PER_S, 0],
        acceleration: [0, 0, 0],
        gravity: [0, -1, 0],
        attitude: [Math.SQRT1_2, 0, 0, Math.SQRT1_2],
    }));
}

function getGps(frameIndex: number): DriverGpsSample[] {
    const sample = {
        t: frameIndex / FPS,
        lat: 48.8584,
        lon: 2.2945,
        altitudeM: 35,
        speedMps: 0.45,
        hAccM: 5,
        vAccM: 3,
    };
    return frameIndex % FPS === 0 ? [sample] : [];
}

/** An iPhone with LiDAR, held in portrait, that circles the origin. Its image files are placeholders. */
export const scriptedSource: SampleSource = {
    device: {
        platform: 'ios',
        deviceClass: 'phone',
        deviceModel: 'iPhone16,1',
        isDepthSupported: true,
        sensorOrientationDegrees: 90,
    },
    format: { lens: 'wide', fps: FPS, ...SENSOR_SIZE },
    orientation: { worldFromCamera: null, displayRotationDegrees: 90 },
    getFrame(frameIndex) {
        const timestampS = frameIndex / FPS;
        const sine = Math.sin(timestampS * ORBIT_RADIANS_PER_S);
        const cosine = Math.cos(timestampS * ORBIT_RADIANS_PER_S);
        return {
            timestampS,
            trackingState: 'normal',
            trackingReason: null,
            // prettier-ignore
            worldFromCamera: [
                0, -1, 0, 0,
                cosine, 0, -sine, 0,
                sine, 0, cosine, 0,
                ORBIT_RADIUS_M * sine, 1.4, ORBIT_RADIUS_M * cosine, 1,
            ],
            intrinsics: { fx: 1450, fy: 1450, cx: 962, cy: 716, ...SENSOR_SIZE },
        };
    },
    getDepthImages(frameIndex, rotationDegrees) {
        const bytes = new TextEncoder().encode(`image ${frameIndex}`);
        return {
            depth: bytes,
            confidence: bytes,
            color: bytes,
            depthSize: rotateImageSize({ width: 256, height: 192 }, rotationDegrees),
            colorSize: rotateImageSize({ width: 960, height: 720 }, rotationDegrees),
        };
    },
    getMotion,
    getGps,
};
