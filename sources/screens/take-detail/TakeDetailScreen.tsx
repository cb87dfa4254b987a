import { useLayoutEffect, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { useTakesStore } from '@/stores/stores';
import { isComplete } from '@/takes/take';
import { text } from '@/text';

import type { ScreenProps } from '../routes';
import { CompleteTake } from './CompleteTake';
import { HeaderActions } from './HeaderActions';
import { HeaderTitle } from './HeaderTitle';
import { IncompleteTake } from './IncompleteTake';

export function TakeDetailScreen({ navigation, route }: ScreenProps<'TakeDetail'>): ReactNode {
    const take = useTakesStore((state) => state.takes.find(({ id }) => id === route.params.takeId));

    useLayoutEffect(() => {
        navigation.setOptions({
            title: take?.title ?? '',
            headerTitle: ({ children }) => <HeaderTitle>{children}</HeaderTitle>,
            headerRight: take && isComplete(take) ? () => <HeaderActions take={take} /> : undefined,
        });
    }, [navigation, take]);

    if (take === undefined) {
        return (
            <MessagePanel
                icon="file-tray-outline"
                title={text.takeDetail.removedTitle}
                message={text.takeDetail.removedMessage}
            >
                <Button label={text.takeDetail.goBack} onPress={() => navigation.goBack()} />
            </MessagePanel>
        );
    }
    return isComplete(take) ? <CompleteTake take={take} /> : <IncompleteTake take={take} />;
}
