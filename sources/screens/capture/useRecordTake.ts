import { toCaptureError, type CaptureErrorCode, type TakeResult } from '@capture-engine';
import { useNavigation } from '@react-navigation/native';

import { useShowToast } from '@/components/toast/ToastProvider';
import { useStores } from '@/stores/stores';
import { text } from '@/text';

import type { AppNavigation } from '../routes';

const START_FAILURE_MESSAGES: Partial<Record<CaptureErrorCode, string>> = {
    not_enough_space: text.capture.notEnoughSpace,
    permission_denied: text.capture.sensorRefused,
};

/** Returns a function that records a take and then shows its outcome. It never rejects. */
export function useRecordTake(): () => Promise<void> {
    const stores = useStores();
    const navigation = useNavigation<AppNavigation>();
    const showToast = useShowToast();

    function showResult({ outcome, info }: TakeResult): void {
        const { stopCause } = stores.recording.getState();
        const messages = stopCause === null ? [] : [text.capture.stopCauses[stopCause]];
        if (outcome === 'discarded') {
            messages.push(text.capture.takeTooShort);
        } else {
            navigation.navigate('TakeDetail', { takeId: info.takeId });
        }
        if (messages.length > 0) {
            showToast(text.common.joinFacts(...messages));
        }
    }

    return async () => {
        try {
            const result = await stores.recording.getState().recordTake();
            if (result !== null) {
                showResult(result);
            }
        } catch (error) {
            const { code } = toCaptureError(error, 'recording_failed');
            showToast(START_FAILURE_MESSAGES[code] ?? text.capture.recordingFailed);
            await stores.settings.getState().refreshPermissions();
        }
    };
}
