import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Take } from '@/takes/take';

import { useConfirmDeletion } from '../shared/useConfirmDeletion';

export function useDeleteAndGoBack(take: Take): () => void {
    const navigation = useNavigation();
    const confirmDeletion = useConfirmDeletion();
    return useAsyncAction(async () => {
        if (await confirmDeletion(take)) {
            navigation.goBack();
        }
    });
}
