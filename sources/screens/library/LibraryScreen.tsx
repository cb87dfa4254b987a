import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { useTakesStore } from '@/stores/stores';
import { text } from '@/text';

import type { ScreenProps } from '../routes';
import { TakeList } from './TakeList';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactNode {
    const takes = useTakesStore((state) => state.takes);
    const refreshStatus = useTakesStore((state) => state.refreshStatus);
    const refreshTakes = useTakesStore((state) => state.refreshTakes);

    if (takes.length > 0) {
        return <TakeList takes={takes} />;
    }
    switch (refreshStatus) {
        case 'pending':
            return <MessagePanel icon="spinner" title={text.library.loading} />;
        case 'failed':
            return (
                <MessagePanel
                    icon="warning-outline"
                    title={text.library.refreshFailedTitle}
                    message={text.library.refreshFailed}
                >
                    <Button label={text.common.tryAgain} onPress={refreshTakes} />
                </MessagePanel>
            );
        case 'succeeded':
            return (
                <MessagePanel icon="albums-outline" title={text.library.emptyTitle} message={text.library.emptyMessage}>
                    <Button icon="videocam" label={text.library.backToCapture} onPress={() => navigation.popToTop()} />
                </MessagePanel>
            );
    }
}
