import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Take } from '@/takes/take';
import { text } from '@/text';
import { spacing } from '@/theme/tokens';

import type { AppNavigation } from '../routes';
import { useConfirmDeletion } from '../shared/useConfirmDeletion';
import { TakeRowContent } from './TakeRowContent';

/** Screen readers delete through this action instead of the swipe. */
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: text.common.delete }];

/** Opens its take on a tap, and offers deletion on a swipe. */
export function TakeRow({ take }: { take: Take }): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const confirmDeletion = useConfirmDeletion();
    const swipeableRef = useRef<SwipeableMethods>(null);
    const isSwipedRef = useRef(false);

    // The list recycles a row for another take.
    useLayoutEffect(() => {
        if (isSwipedRef.current) {
            isSwipedRef.current = false;
            swipeableRef.current?.reset();
        }
    }, [take.id]);

    const requestDeletion = useAsyncAction(async () => {
        await confirmDeletion(take);
        swipeableRef.current?.close();
    });

    function openTake(): void {
        if (!isSwipedRef.current) {
            navigation.navigate('TakeDetail', { takeId: take.id });
        }
    }

    function renderDeleteButton(): ReactNode {
        return (
            <Touchable aria-hidden tabIndex={-1} onPress={requestDeletion} style={styles.deleteButton}>
                <Icon name="trash-outline" size="lg" color="onDanger" />
                <Text variant="footnoteStrong" color="onDanger">
                    {text.common.delete}
                </Text>
            </Touchable>
        );
    }

    return (
        <Swipeable
            ref={swipeableRef}
            overshootRight={false}
            renderRightActions={renderDeleteButton}
            onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
            onSwipeableWillClose={() => (isSwipedRef.current = false)}
        >
            <View style={styles.surface}>
                <Touchable
                    onPress={openTake}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={requestDeletion}
                >
                    <TakeRowContent take={take} />
                </Touchable>
            </View>
        </Swipeable>
    );
}

const styles = StyleSheet.create((theme) => ({
    surface: { backgroundColor: theme.colors.card },
    deleteButton: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.xl,
        backgroundColor: theme.colors.danger,
    },
}));
