import { useRef } from 'react';

/** Wraps `action` as a press handler that ignores further presses until the action settles. */
export function useAsyncAction(action: () => Promise<unknown>): () => void {
    const isRunningRef = useRef(false);
    return () => {
        if (!isRunningRef.current) {
            isRunningRef.current = true;
            void action().finally(() => {
                isRunningRef.current = false;
            });
        }
    };
}
