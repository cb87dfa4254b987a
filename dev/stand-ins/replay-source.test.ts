import { ALL_SENSORS, startTestEngine } from '../testing/test-engine';
import { createReplaySource } from './replay-source';
import { scriptedSource } from './scripted-source';

async function recordSource(source = scriptedSource, durationS = 2) {
    const { recordTake } = await startTestEngine({ source });
    return recordTake(durationS, { options: ALL_SENSORS });
}

test.each(['frames', 'motion', 'gps'] as const)('a replay reproduces the %s rows', async (stream) => {
    const original = await recordSource();
    const replayed = await recordSource(createReplaySource(original));
    expect(replayed[stream]).toEqual(original[stream]);
});

test('a replay that outlasts the package repeats its poses at later times', async () => {
    const original = await recordSource();
    const { frames } = await recordSource(createReplaySource(original), 3);
    expect(frames[60]).toMatchObject({ timestampS: 2, transform: original.frames[0]?.transform });
});
