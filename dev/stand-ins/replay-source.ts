import {
    getCameraFromDevice,
    MOVIE_FILE,
    rotateImageSize,
    rotateIntrinsics,
    rotatePose,
    rotationDegreesSchema,
    STANDARD_GRAVITY_MPS2,
    subtractRotations,
    type DriverMotionSample,
    type Manifest,
    type MotionRow,
    type Platform,
    type RotationDegrees,
    type Vector3,
} from '@capture-engine';

import type { RecordedPackage } from './recorded-package';
import type { SampleSource } from './sample-source';

function toAndroidVector([x, y, z]: Vector3): Vector3 {
    return [-x * STANDARD_GRAVITY_MPS2, -y * STANDARD_GRAVITY_MPS2, -z * STANDARD_GRAVITY_MPS2];
}

function toDriverMotion({ t, gyro, accel, gravity, attitudeQuat }: MotionRow, platform: Platform): DriverMotionSample {
    const [w, x, y, z] = attitudeQuat;
    const userAcceleration: Vector3 = [accel[0] - gravity[0], accel[1] - gravity[1], accel[2] - gravity[2]];
    return {
        t,
        rotationRate: gyro,
        acceleration: platform === 'ios' ? userAcceleration : toAndroidVector(accel),
        gravity: platform === 'ios' ? gravity : toAndroidVector(gravity),
        attitude: [x, y, z, w],
    };
}

function findSensorOrientation({ cameraFromDevice, rotationDegrees }: Manifest): RotationDegrees {
    const orientationDegrees = [...rotationDegreesSchema.values].find(
        (candidate) => getCameraFromDevice(candidate, rotationDegrees).join() === cameraFromDevice.join(),
    );
    if (orientationDegrees === undefined) {
        throw new Error(`cameraFromDevice=[${cameraFromDevice}] is not a quarter turn about Z`);
    }
    return orientationDegrees;
}

/** Converts a package back to what its sensors reported. The samples loop after the last frame. */
export function createReplaySource({ manifest, frames, motion, gps, readFile }: RecordedPackage): SampleSource {
    const { fps, platform, deviceClass, deviceModel } = manifest;
    const inverseRotation = subtractRotations(0, manifest.rotationDegrees);
    const getLoopStartS = (frameIndex: number): number => (frameIndex - (frameIndex % frames.length)) / fps;

    function indexByFrame<Sample extends { t: number }>(samples: Sample[]): (frameIndex: number) => Sample[] {
        const groups = frames.map((): Sample[] => []);
        for (const sample of samples) {
            groups[Math.min(Math.floor(sample.t * fps), frames.length - 1)]?.push(sample);
        }
        return (frameIndex) =>
            groups[frameIndex % frames.length]?.map((sample) => ({
                ...sample,
                t: sample.t + getLoopStartS(frameIndex),
            })) ?? [];
    }

    return {
        device: {
            platform,
            deviceClass,
            deviceModel,
            isDepthSupported: manifest.hasDepth,
            sensorOrientationDegrees: findSensorOrientation(manifest),
        },
        format: { lens: manifest.lens, fps, ...rotateImageSize(manifest.resolution, inverseRotation) },
        // The pixels are already rotated. Without a pose, the engine selects the same rotation.
        orientation: { worldFromCamera: null, displayRotationDegrees: manifest.rotationDegrees },
        getFrame(frameIndex) {
            const row = frames[frameIndex % frames.length];
            if (row === undefined || row.repeated) {
                return null;
            }
            return {
                timestampS: row.timestampS + getLoopStartS(frameIndex),
                trackingState: row.trackingState,
                trackingReason: row.trackingReason,
                worldFromCamera: row.transform && rotatePose(row.transform, inverseRotation),
                intrinsics: row.intrinsics && rotateIntrinsics(row.intrinsics, inverseRotation),
            };
        },
        getDepthImages(frameIndex) {
            const row = frames[frameIndex % frames.length];
            if (
                !row?.depthFile ||
                !row.confidenceFile ||
                !row.colorRefFile ||
                !row.depthIntrinsics ||
                !row.colorIntrinsics
            ) {
                return null;
            }
            return {
                depth: readFile(row.depthFile),
                confidence: readFile(row.confidenceFile),
                color: readFile(row.colorRefFile),
                depthSize: row.depthIntrinsics,
                colorSize: row.colorIntrinsics,
            };
        },
        getMotion: indexByFrame(motion.map((row) => toDriverMotion(row, platform))),
        getGps: indexByFrame(gps),
        encodeMovie: async () => readFile(MOVIE_FILE),
    };
}
