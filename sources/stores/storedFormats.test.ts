import { frameRowSchema, gpsRowSchema, manifestSchema, motionRowSchema, recordingInfoSchema } from '@capture-engine';

import { takeSchema } from '@/takes/take';

import { settingsSchema } from './settingsStore';
import storedValues from './testing/format-1.0.json';

// The fixture is what release 1.0 stored on devices. Never edit it: a schema change that fails here needs a migration.
test.each([
    ['settings', settingsSchema],
    ['indexEntry', takeSchema],
    ['recordingInfo', recordingInfoSchema],
    ['manifest', manifestSchema],
    ['frameRow', frameRowSchema],
    ['motionRow', motionRowSchema],
    ['gpsRow', gpsRowSchema],
] as const)('%s in format 1.0 is read whole', (name, schema) => {
    expect(schema.parse(storedValues[name])).toEqual(storedValues[name]);
});
