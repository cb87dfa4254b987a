import type { ZipFile } from '@capture-engine';

import type { Take, TakeState } from './take';

const NEXT_STATES: Record<TakeState, TakeState[]> = {
    recording: ['finalizing'],
    finalizing: ['ready', 'failed'],
    // Recovery repeats a finalization that could not write.
    failed: ['finalizing'],
    ready: ['exporting'],
    exporting: ['exported', 'ready'],
    // The user can delete the ZIP in the file browser.
    exported: ['ready'],
};

/** Returns the take in `state`. Throws if that is neither its current state nor a next one. */
export function transitionTake(take: Take, state: TakeState): Take {
    if (state !== take.state && !NEXT_STATES[take.state].includes(state)) {
        throw new Error(`Take ${take.id} cannot go from state=${take.state} to state=${state}`);
    }
    return { ...take, state };
}

/** Returns an exporting or exported take in the state that the ZIP on the disk implies. */
export function applyZip(take: Take, zip: ZipFile | null): Take {
    return transitionTake({ ...take, zip }, zip === null ? 'ready' : 'exported');
}
