import { useDialogs } from '@/components/dialog/DialogProvider';
import { useShowToast } from '@/components/toast/ToastProvider';
import { useTakesStore } from '@/stores/stores';
import type { Take } from '@/takes/take';
import { text } from '@/text';

/** Returns a function that asks the user, starts the deletion if they confirm, and resolves with their answer. */
export function useConfirmDeletion(): (take: Take) => Promise<boolean> {
    const { showConfirmation } = useDialogs();
    const showToast = useShowToast();
    const deleteTake = useTakesStore((state) => state.deleteTake);

    return async (take) => {
        const isConfirmed = await showConfirmation({
            title: text.common.deleteTitle(take.title),
            message: text.common.deleteMessage,
            actionLabel: text.common.delete,
        });
        if (isConfirmed) {
            deleteTake(take.id).catch(() => showToast(text.common.deleteFailed));
        }
        return isConfirmed;
    };
}
