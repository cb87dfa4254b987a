import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { useShowToast } from '@/components/toast/ToastProvider';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTakesStore } from '@/stores/stores';
import { isStored, type Take } from '@/takes/take';
import { text } from '@/text';

import { useDeleteAndGoBack } from './useDeleteAndGoBack';

/** A take that is still saving, or that failed. */
export function IncompleteTake({ take }: { take: Take }): ReactNode {
    const refreshTakes = useTakesStore((state) => state.refreshTakes);
    const requestDeletion = useDeleteAndGoBack(take);
    const showToast = useShowToast();
    const retrySave = useAsyncAction(async () => {
        const recoveredTakes = await refreshTakes();
        if (!recoveredTakes.some(({ id }) => id === take.id)) {
            showToast(text.takeDetail.saveFailedAgain);
        }
    });

    if (take.state !== 'failed') {
        return (
            <MessagePanel icon="spinner" title={text.takeDetail.savingTitle} message={text.takeDetail.savingMessage} />
        );
    }
    if (isStored(take)) {
        return (
            <MessagePanel
                icon="warning-outline"
                title={text.takeDetail.failedTitle}
                message={text.takeDetail.failedMessage}
            >
                <Button variant="danger" icon="trash-outline" label={text.common.delete} onPress={requestDeletion} />
            </MessagePanel>
        );
    }
    return (
        <MessagePanel
            icon="warning-outline"
            title={text.takeDetail.unsavedTitle}
            message={text.takeDetail.unsavedMessage}
        >
            <Button variant="secondary" label={text.common.delete} onPress={requestDeletion} />
            <Button label={text.common.tryAgain} onPress={retrySave} />
        </MessagePanel>
    );
}
