import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createRequiredContext } from '@/utils/createRequiredContext';

import { Toast } from './Toast';

const TOAST_DURATION_MS = 3500;

const [ToastContext, useShowToast] = createRequiredContext<(message: string) => void>('ToastContext');
export { useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
    // A new object for each call restarts the timeout, also for a repeated message.
    const [toast, setToast] = useState<{ message: string } | null>(null);
    const showToast = useCallback((message: string) => setToast({ message }), []);

    useEffect(() => {
        if (toast !== null) {
            const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
            return () => clearTimeout(timeoutId);
        }
    }, [toast]);

    return (
        <ToastContext value={showToast}>
            {children}
            {toast && <Toast message={toast.message} />}
        </ToastContext>
    );
}
