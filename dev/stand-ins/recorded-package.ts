import {
    FRAMES_FILE,
    frameRowSchema,
    getDepthPaths,
    GPS_FILE,
    gpsRowSchema,
    MANIFEST_FILE,
    manifestSchema,
    MOTION_FILE,
    motionRowSchema,
    MOVIE_FILE,
    parseJson,
    type FrameRow,
    type GpsRow,
    type Manifest,
    type MotionRow,
} from '@capture-engine';
import { unzipSync } from 'fflate';
import type { z } from 'zod';

export interface RecordedPackage {
    manifest: Manifest;
    frames: FrameRow[];
    motion: MotionRow[];
    gps: GpsRow[];
    /** `path` is relative to the package's root. */
    readFile(path: string): Uint8Array;
}

function parseStrictly<Value>(schema: z.ZodType<Value>, text: string, location: string): Value {
    const value = parseJson(schema, text);
    if (value === null) {
        throw new Error(`${location} does not match format 1.x`);
    }
    return value;
}

/** Reads a package and validates its manifest and rows against the format's schemas. */
export function readPackage(readFile: RecordedPackage['readFile']): RecordedPackage {
    const readText = (path: string): string => new TextDecoder().decode(readFile(path));
    const readRows = <Row>(schema: z.ZodType<Row>, path: string): Row[] =>
        readText(path)
            .split('\n')
            .flatMap((line, index) => (line.trim() ? [parseStrictly(schema, line, `${path} line ${index + 1}`)] : []));
    return {
        manifest: parseStrictly(manifestSchema, readText(MANIFEST_FILE), MANIFEST_FILE),
        frames: readRows(frameRowSchema, FRAMES_FILE),
        motion: readRows(motionRowSchema, MOTION_FILE),
        gps: readRows(gpsRowSchema, GPS_FILE),
        readFile,
    };
}

/** Also checks that the ZIP has the movie and every file that a row names. */
export function readZippedPackage(zipBytes: Uint8Array): RecordedPackage & { paths: string[] } {
    const files = unzipSync(zipBytes);
    const recordedPackage = readPackage((path) => {
        const bytes = files[path];
        if (bytes === undefined) {
            throw new Error(`The ZIP has no ${path} at its root`);
        }
        return bytes;
    });
    [MOVIE_FILE, ...recordedPackage.frames.flatMap(getDepthPaths)].forEach(recordedPackage.readFile);
    return { ...recordedPackage, paths: Object.keys(files) };
}
