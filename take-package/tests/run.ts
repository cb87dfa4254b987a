/** Records the fixtures, then runs the tests inside Blender: `npm run test:importer -- [-k PATTERN]`. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runBlenderScript } from './blender';
import { recordFixtures } from './fixtures/takes';

async function runTests(unittestArguments: string[]): Promise<void> {
    const fixtureDirectory = await mkdtemp(join(tmpdir(), 'frustum-fixtures-'));
    try {
        await recordFixtures(fixtureDirectory);
        process.env.FRUSTUM_FIXTURE_DIRECTORY = fixtureDirectory;
        runBlenderScript(join(__dirname, 'run_in_blender.py'), unittestArguments, ['ignore', 'ignore', 'inherit']);
    } finally {
        await rm(fixtureDirectory, { recursive: true });
    }
}

runTests(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
