import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useDialogs } from '@/components/dialog/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTakesStore } from '@/stores/stores';
import type { Take } from '@/takes/take';
import { MAX_TITLE_LENGTH } from '@/takes/takeTitles';
import { text } from '@/text';

import { useDeleteAndGoBack } from './useDeleteAndGoBack';

export function HeaderActions({ take }: { take: Take }): ReactNode {
    const { showPrompt } = useDialogs();
    const renameTake = useTakesStore((state) => state.renameTake);
    const requestDeletion = useDeleteAndGoBack(take);
    const requestTitle = useAsyncAction(() =>
        showPrompt({
            title: text.takeDetail.renameTitle,
            fieldLabel: text.takeDetail.titleField,
            initialValue: take.title,
            maxLength: MAX_TITLE_LENGTH,
            actionLabel: text.takeDetail.save,
            onSubmit: (title) => renameTake(take.id, title),
            failureMessage: text.takeDetail.renameFailed,
        }),
    );
    return (
        <View style={styles.actions}>
            <IconButton icon="pencil-outline" accessibilityLabel={text.takeDetail.rename} onPress={requestTitle} />
            <IconButton
                icon="trash-outline"
                color="dangerText"
                accessibilityLabel={text.takeDetail.deleteTake(take.title)}
                onPress={requestDeletion}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row' },
});
