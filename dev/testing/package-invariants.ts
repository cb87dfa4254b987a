import { getDepthPaths, MOVIE_FILE, NOTES, ROOT_FILES, type FrameRow, type Manifest } from '@capture-engine';

import { readUnfinishedMovie } from '../stand-ins/fake-recording';
import type { MemoryFileSystem } from '../stand-ins/memory-file-system';
import { readPackage } from '../stand-ins/recorded-package';
import { listFiles } from './test-engine';

function isStrictlyIncreasing(times: number[]) {
    return times.every((time, index) => index === 0 || time > times[index - 1]!);
}

function isOnTimeline(row: FrameRow, index: number, { fps }: Manifest) {
    const maxOffsetS = row.repeated ? 0 : 1 / fps;
    return (
        row.frameIndex === index &&
        row.videoPtsS === index / fps &&
        Math.abs(row.timestampS - row.videoPtsS) <= maxOffsetS
    );
}

function hasPoseOnlyIfAccepted(row: FrameRow, { resolution }: Manifest) {
    const hasMovieIntrinsics =
        row.intrinsics?.width === resolution.width && row.intrinsics.height === resolution.height;
    const isAcceptable = row.trackingState === 'normal' && !row.repeated;
    return [isAcceptable, row.transform !== null, hasMovieIntrinsics].every((flag) => flag === row.accepted);
}

function hasWholeDepth(row: FrameRow) {
    const values = [row.depthFile, row.confidenceFile, row.colorRefFile, row.depthIntrinsics, row.colorIntrinsics];
    return new Set(values.map((value) => value === null)).size === 1;
}

/** Asserts the format's invariants on a take from a scripted source, and returns the package. */
export async function expectValidPackage(fileSystem: MemoryFileSystem, directoryPath: string) {
    const recordedPackage = readPackage((path) => fileSystem.readBytes(`${directoryPath}/${path}`));
    const { manifest, frames, motion, gps } = recordedPackage;
    const movie = await readUnfinishedMovie(fileSystem, `${directoryPath}/${MOVIE_FILE}`);
    const depthPaths = frames.flatMap(getDepthPaths);
    const counts = Object.fromEntries(manifest.files.map((file) => [file.kind, file.count]));
    const timeLists = [frames.map((row) => row.timestampS), motion.map((row) => row.t), gps.map((row) => row.t)];

    expect(frames).toHaveLength(movie.frameCount);
    expect(frames.filter((row, index) => !isOnTimeline(row, index, manifest))).toEqual([]);
    expect(frames.filter((row) => !hasPoseOnlyIfAccepted(row, manifest) || !hasWholeDepth(row))).toEqual([]);
    expect(timeLists.filter((times) => !isStrictlyIncreasing(times))).toEqual([]);
    expect(await listFiles(fileSystem, directoryPath)).toEqual([...ROOT_FILES, ...depthPaths].sort());
    expect(counts).toMatchObject({ video: frames.length, motion: motion.length, gps: gps.length });
    expect(manifest.notes).not.toContain(NOTES.notFinalized);
    expect(manifest).toMatchObject({
        frameCount: frames.length,
        acceptedFrames: frames.filter((row) => row.accepted).length,
        hasDepth: depthPaths.length > 0,
    });
    return recordedPackage;
}
