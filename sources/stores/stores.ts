import { useStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';
import { TakeLibrary } from '@/takes/takeLibrary';
import { createRequiredContext } from '@/utils/createRequiredContext';

import { createRecordingStore, type RecordingState } from './recordingStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createTakesStore, type TakesState } from './takesStore';
import { createThumbnailsStore, type ThumbnailsState } from './thumbnailsStore';

export interface Stores {
    settings: StoreApi<SettingsState>;
    session: StoreApi<SessionState>;
    recording: StoreApi<RecordingState>;
    takes: StoreApi<TakesState>;
    thumbnails: StoreApi<ThumbnailsState>;
}

export function createStores(services: Services): Stores {
    const library = new TakeLibrary(services);
    const settings = createSettingsStore(services);
    return {
        settings,
        session: createSessionStore(services, settings),
        recording: createRecordingStore(services, settings, library.index),
        takes: createTakesStore(services, library),
        thumbnails: createThumbnailsStore(services.thumbnails, library.index),
    };
}

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
    return useStore(useStores().settings, selector);
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
    return useStore(useStores().session, selector);
}

export function useRecordingStore<Value>(selector: (state: RecordingState) => Value): Value {
    return useStore(useStores().recording, selector);
}

export function useTakesStore<Value>(selector: (state: TakesState) => Value): Value {
    return useStore(useStores().takes, selector);
}

export function useThumbnailsStore<Value>(selector: (state: ThumbnailsState) => Value): Value {
    return useStore(useStores().thumbnails, selector);
}
