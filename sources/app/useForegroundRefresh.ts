import { useEffect } from 'react';

import { useShowToast } from '@/components/toast/ToastProvider';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSettingsStore, useTakesStore } from '@/stores/stores';
import { text } from '@/text';

/** At launch and on each return, picks up unfinished takes and changes made in the file browser or system settings. */
export function useForegroundRefresh(): void {
    const isAppActive = useIsAppActive();
    const refreshPermissions = useSettingsStore((state) => state.refreshPermissions);
    const refreshTakes = useTakesStore((state) => state.refreshTakes);
    const showToast = useShowToast();

    useEffect(() => {
        if (isAppActive) {
            void refreshPermissions();
            void refreshTakes().then((takes) => takes.forEach((take) => showToast(text.common.recovered(take.title))));
        }
    }, [isAppActive, refreshPermissions, refreshTakes, showToast]);
}
