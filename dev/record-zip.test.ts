import { recordZip } from './record-zip';
import { readZippedPackage } from './stand-ins/recorded-package';
import { scriptedSource } from './stand-ins/scripted-source';
import { NO_SENSORS } from './testing/test-engine';

test("the ZIP keeps the source's notes", async () => {
    const zip = await recordZip(scriptedSource, 60, NO_SENSORS, ['video: encoded from stills']);
    expect(readZippedPackage(zip).manifest.notes).toEqual(['video: encoded from stills']);
});
