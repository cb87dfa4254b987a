/** Replays a package through the production engine: `npm run replay -- INPUT.zip OUTPUT.zip`. */
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { recordZip } from './record-zip';
import { readZippedPackage } from './stand-ins/recorded-package';
import { createReplaySource } from './stand-ins/replay-source';

async function replayPackage(paths: string[]): Promise<void> {
    // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
    const [inputPath, outputPath] = paths.map((path) => resolve(process.env.INIT_CWD ?? '.', path));
    if (inputPath === undefined || outputPath === undefined || paths.length > 2) {
        throw new Error('Usage: npm run replay -- INPUT.zip OUTPUT.zip');
    }
    if (inputPath === outputPath) {
        throw new Error(`OUTPUT.zip would replace INPUT.zip: ${inputPath}`);
    }
    const recordedPackage = readZippedPackage(await readFile(inputPath));
    const { frames, manifest } = recordedPackage;
    const options = { ...manifest.options, mic: manifest.streams.includes('audio') };
    const zip = await recordZip(createReplaySource(recordedPackage), frames.length, options, manifest.notes);
    await writeFile(outputPath, zip);
    console.log(`Replayed ${frames.length} frames into ${outputPath}`);
}

replayPackage(process.argv.slice(2)).catch((error: Error) => {
    console.error(`Replay failed: ${error.message}`);
    process.exitCode = 1;
});
