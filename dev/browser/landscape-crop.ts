import { getCameraFromDevice, MOVIE_FILE, scaleIntrinsics } from '@capture-engine';
import { Conversion } from 'mediabunny';

import type { RecordedPackage } from '../stand-ins/recorded-package';
import { openMovie, writeMovie } from './looped-movie';

/** Crops the middle of a portrait recording into a pose-only landscape one. The browser re-encodes the movie. */
export async function cropToLandscape({ manifest, frames, gps, readFile }: RecordedPackage): Promise<RecordedPackage> {
    const { width, height } = manifest.resolution;
    const resolution = { width: height, height: width };
    const cropHeight = (width * width) / height;
    const crop = { left: 0, top: (height - cropHeight) / 2, width, height: cropHeight };

    const movie = await writeMovie(async (output) => {
        const video = { crop, ...resolution, fit: 'fill', codec: 'avc', keyFrameInterval: 1 } as const;
        const conversion = await Conversion.init({ input: openMovie(readFile(MOVIE_FILE)), output, video });
        await conversion.execute();
    });
    return {
        manifest: {
            ...manifest,
            resolution,
            rotationDegrees: 0,
            cameraFromDevice: getCameraFromDevice(90, 0),
            hasDepth: false,
        },
        frames: frames.map(({ intrinsics, ...row }) => ({
            ...row,
            intrinsics:
                intrinsics &&
                scaleIntrinsics({ ...intrinsics, cy: intrinsics.cy - crop.top, height: cropHeight }, resolution),
        })),
        motion: [],
        gps,
        readFile: (path) => (path === MOVIE_FILE ? movie : readFile(path)),
    };
}
