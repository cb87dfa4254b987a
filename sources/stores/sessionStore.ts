import {
    toCaptureError,
    type CaptureErrorCode,
    type Lens,
    type Session,
    type StorageStatus,
    type TrackingStatus,
} from '@capture-engine';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';

import type { SettingsState } from './settingsStore';

/** Why the camera cannot run until the user acts. */
export type SessionBlocker =
    'permissionRequired' | 'permissionDenied' | 'unsupported' | 'installRequired' | 'checkFailed' | 'failed';

const NO_TRACKING: TrackingStatus = { state: 'notAvailable', reason: null };

const BLOCKER_BY_ERROR_CODE: Partial<Record<CaptureErrorCode, SessionBlocker>> = {
    permission_denied: 'permissionDenied',
    no_video_format: 'unsupported',
};

export interface SessionState {
    blocker: SessionBlocker | null;
    isRunning: boolean;
    /** The latest session. It outlives `isRunning`, so that the layout does not jump when the camera restarts. */
    session: Session | null;
    storageStatus: StorageStatus | null;
    tracking: TrackingStatus;
    availableLenses: Lens[];
    isDepthSupported: boolean;
    /** Starts the camera with the current settings, or sets `blocker`. Never rejects. */
    startSession(): Promise<void>;
    stopSession(): Promise<void>;
    /** Shows the system prompt that `blocker` calls for, if any, and starts the camera again. */
    resolveBlocker(): Promise<void>;
}

export function createSessionStore(
    { engine, permissions }: Services,
    settingsStore: StoreApi<SettingsState>,
): StoreApi<SessionState> {
    /** Identifies the latest `startSession` call, and is null after `stopSession`. An earlier call gives way. */
    let currentRequest: symbol | null = null;

    const store = createStore<SessionState>((set, get) => {
        async function findBlocker(): Promise<SessionBlocker | null> {
            const permissionStatus = await permissions.getStatus('camera');
            const availability = await engine.loadCapabilities();
            set({ availableLenses: engine.getAvailableLenses(), isDepthSupported: engine.isDepthSupported() });
            if (availability !== 'available') {
                return availability;
            }
            if (permissionStatus === 'granted') {
                return null;
            }
            return permissionStatus === 'denied' ? 'permissionDenied' : 'permissionRequired';
        }

        return {
            blocker: null,
            isRunning: false,
            session: null,
            storageStatus: null,
            tracking: NO_TRACKING,
            availableLenses: [],
            isDepthSupported: false,

            async startSession() {
                const request = Symbol();
                currentRequest = request;
                try {
                    const blocker = await findBlocker();
                    set({ blocker });
                    if (blocker !== null || request !== currentRequest) {
                        return;
                    }
                    const { preferredLens, depthEnabled } = settingsStore.getState().settings;
                    const session = await engine.startSession({ preferredLens, isDepthEnabled: depthEnabled });
                    if (request === currentRequest) {
                        set({ session, isRunning: true });
                        set({ storageStatus: await engine.getStorageStatus(session).catch(() => null) });
                    }
                } catch (error) {
                    handleFailure(error);
                }
            },

            async stopSession() {
                currentRequest = null;
                set({ isRunning: false, tracking: NO_TRACKING });
                await engine.stopSession();
            },

            async resolveBlocker() {
                try {
                    if (get().blocker === 'permissionRequired') {
                        await permissions.requestPermission('camera');
                    } else if (get().blocker === 'installRequired') {
                        await engine.requestTrackingInstall();
                    }
                    if (currentRequest !== null) {
                        await get().startSession();
                    }
                } catch (error) {
                    handleFailure(error);
                }
            },
        };
    });

    function handleFailure(error: unknown): void {
        const { code } = toCaptureError(error, 'session_failed');
        store.setState({ blocker: BLOCKER_BY_ERROR_CODE[code] ?? 'failed', isRunning: false, tracking: NO_TRACKING });
    }

    engine.on('trackingState', (tracking) => store.setState({ tracking }));
    engine.on('sessionFailed', handleFailure);
    return store;
}
