import { seedTake, type TakeSeed } from '@dev/scenarios/seeding';

import { createSeededDevice, launchApp, pressButton } from './testApp';

/** Launches the app with a 4 s take titled "Chair", and opens its detail screen. */
export async function openTake(seed: Partial<TakeSeed> = {}) {
    const device = await createSeededDevice((earlierDevice) =>
        seedTake(earlierDevice, { title: 'Chair', durationS: 4, ...seed }),
    );
    await launchApp(device);
    await pressButton('Library');
    await pressButton(/^Chair$/);
    return device;
}
