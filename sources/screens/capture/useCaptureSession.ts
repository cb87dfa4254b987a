import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSessionStore, useSettingsStore } from '@/stores/stores';

/** Runs the camera while the screen is visible and the app is active, and restarts it for another lens. */
export function useCaptureSession(): void {
    const isFocused = useIsFocused();
    const isAppActive = useIsAppActive();
    const preferredLens = useSettingsStore((state) => state.settings.preferredLens);
    const startSession = useSessionStore((state) => state.startSession);
    const stopSession = useSessionStore((state) => state.stopSession);

    useEffect(() => {
        if (isFocused && isAppActive) {
            void startSession();
            return () => void stopSession();
        }
    }, [isFocused, isAppActive, preferredLens, startSession, stopSession]);
}
