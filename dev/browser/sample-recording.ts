import { MOVIE_FILE, type Platform } from '@capture-engine';
import { Asset } from 'expo-asset';

import sampleModuleId from '../sample-recording/sample-take.zip';
import { readZippedPackage, type RecordedPackage } from '../stand-ins/recorded-package';
import { createReplaySource } from '../stand-ins/replay-source';
import type { SampleSource } from '../stand-ins/sample-source';
import { loopMovie } from './looped-movie';

export async function loadSampleRecording(): Promise<RecordedPackage> {
    const response = await fetch(Asset.fromModule(sampleModuleId).uri);
    return readZippedPackage(new Uint8Array(await response.arrayBuffer()));
}

/** Replays `recording` in a loop and in the units of `platform`, with a movie of whatever length is recorded. */
export function createLoopingSource(recording: RecordedPackage, platform: Platform): SampleSource {
    return {
        ...createReplaySource({ ...recording, manifest: { ...recording.manifest, platform } }),
        encodeMovie: (movie) => loopMovie(recording.readFile(MOVIE_FILE), recording.manifest.fps, movie),
    };
}
