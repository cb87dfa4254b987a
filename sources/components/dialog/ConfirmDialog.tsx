import type { ReactNode } from 'react';

import { Text } from '../Text';
import { Dialog } from './Dialog';

export interface ConfirmOptions {
    title: string;
    message: string;
    actionLabel: string;
}

interface ConfirmDialogProps extends ConfirmOptions {
    isVisible: boolean;
    onClose(isConfirmed: boolean): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({ title, message, actionLabel, isVisible, onClose }: ConfirmDialogProps): ReactNode {
    return (
        <Dialog
            title={title}
            isVisible={isVisible}
            action={{ variant: 'danger', label: actionLabel, onPress: () => onClose(true) }}
            onCancel={() => onClose(false)}
        >
            <Text variant="callout" color="textSecondary">
                {message}
            </Text>
        </Dialog>
    );
}
