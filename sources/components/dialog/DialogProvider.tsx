import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createRequiredContext } from '@/utils/createRequiredContext';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { PromptDialog, type PromptOptions } from './PromptDialog';

/** Each promise resolves when its dialog closes: with false if the user cancelled it. */
interface Dialogs {
    showConfirmation(options: ConfirmOptions): Promise<boolean>;
    showPrompt(options: PromptOptions): Promise<boolean>;
}

type DialogContent = { kind: 'confirm'; options: ConfirmOptions } | { kind: 'prompt'; options: PromptOptions };
type DialogRequest = DialogContent & { key: number; resolve(isAccepted: boolean): void };

const [DialogsContext, useDialogs] = createRequiredContext<Dialogs>('DialogsContext');
export { useDialogs };

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
    // The request outlives its visibility, so that the dialog can fade out.
    const [request, setRequest] = useState<DialogRequest | null>(null);
    const [isVisible, setIsVisible] = useState(false);

    const dialogs = useMemo((): Dialogs => {
        function showDialog(content: DialogContent): Promise<boolean> {
            return new Promise((resolve) => {
                setRequest((previous) => ({ ...content, resolve, key: (previous?.key ?? 0) + 1 }));
                setIsVisible(true);
            });
        }
        return {
            showConfirmation: (options) => showDialog({ kind: 'confirm', options }),
            showPrompt: (options) => showDialog({ kind: 'prompt', options }),
        };
    }, []);

    function closeDialog(isAccepted: boolean): void {
        setIsVisible(false);
        request?.resolve(isAccepted);
    }

    return (
        <DialogsContext value={dialogs}>
            {children}
            {request?.kind === 'confirm' && (
                <ConfirmDialog key={request.key} {...request.options} isVisible={isVisible} onClose={closeDialog} />
            )}
            {request?.kind === 'prompt' && (
                <PromptDialog key={request.key} {...request.options} isVisible={isVisible} onClose={closeDialog} />
            )}
        </DialogsContext>
    );
}
