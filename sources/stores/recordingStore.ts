import type { InterruptionReason, TakeRequest, TakeResult } from '@capture-engine';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';
import type { TakeIndex } from '@/takes/takeIndex';
import { createDefaultTitle } from '@/takes/takeTitles';

import type { SettingsState } from './settingsStore';

export type RecordingStatus = 'idle' | 'starting' | 'recording' | 'saving';

export interface RecordingState {
    status: RecordingStatus;
    /** Whole seconds of movie, so that the timer renders once a second. */
    elapsedS: number;
    /** Why the latest take stopped by itself. Null if the user stopped it. */
    stopCause: InterruptionReason | 'storageFull' | null;
    /** Starts a take and resolves when it is finalized, however it stops. Resolves with null unless `status` is idle. */
    recordTake(): Promise<TakeResult | null>;
    /** Does nothing unless `status` is recording. */
    stopTake(): void;
}

export function createRecordingStore(
    { engine, createId, playHaptic }: Services,
    settingsStore: StoreApi<SettingsState>,
    takeIndex: TakeIndex,
): StoreApi<RecordingState> {
    function createTakeRequest(): TakeRequest {
        const { settings, permissionProblems } = settingsStore.getState();
        return {
            takeId: createId(),
            title: createDefaultTitle(takeIndex.getTakes().map((take) => take.title)),
            options: { mic: settings.micEnabled, motion: settings.motionEnabled, gps: settings.gpsEnabled },
            isLocationApproximate: permissionProblems.location === 'approximate',
        };
    }

    /** Lets `recordTake` continue to the finalization. */
    let signalStop = (): void => {};

    const store = createStore<RecordingState>((set, get) => ({
        status: 'idle',
        elapsedS: 0,
        stopCause: null,

        async recordTake() {
            if (get().status !== 'idle') {
                return null;
            }
            set({ status: 'starting', stopCause: null });
            const stopSignal = new Promise<void>((resolve) => {
                signalStop = resolve;
            });
            try {
                // The haptics are outside the take, which keeps their vibration out of the audio and motion streams.
                await playHaptic('start').catch(console.warn);
                await engine.startTake(createTakeRequest());
                set({ status: 'recording' });
                await stopSignal;
                set({ status: 'saving' });
                return await engine.stopTake();
            } finally {
                set({ status: 'idle', elapsedS: 0 });
            }
        },

        stopTake() {
            if (get().status === 'recording') {
                signalStop();
            }
        },
    }));

    engine.on('frame', ({ durationS }) => store.setState({ elapsedS: Math.floor(durationS) }));
    engine.on('interrupted', (stopCause) => store.setState({ stopCause }));
    engine.on('storageFull', () => store.setState({ stopCause: 'storageFull' }));
    engine.on('takeStopped', () => {
        playHaptic('stop').catch(console.warn);
        signalStop();
    });
    return store;
}
