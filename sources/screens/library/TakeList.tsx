import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useTakesStore } from '@/stores/stores';
import type { Take } from '@/takes/take';
import { text } from '@/text';
import { formatBytes, formatDay } from '@/text/format';
import { radii, spacing } from '@/theme/tokens';

import { createTakeItems, type TakeItem } from './takeItems';
import { TakeRow } from './TakeRow';

function ListHeader({ takes }: { takes: Take[] }): ReactNode {
    const hasRefreshFailed = useTakesStore((state) => state.refreshStatus === 'failed');
    const refreshTakes = useTakesStore((state) => state.refreshTakes);
    const totalBytes = takes.reduce((total, take) => total + take.sizeBytes + (take.zip?.sizeBytes ?? 0), 0);
    return (
        <View style={styles.header}>
            <Text variant="footnote" color="textSecondary" style={styles.totals}>
                {text.common.joinFacts(text.library.takeCount(takes.length), formatBytes(totalBytes))}
            </Text>
            {hasRefreshFailed && (
                <Card>
                    <Notice
                        message={text.library.refreshFailed}
                        action={{ label: text.common.tryAgain, onPress: refreshTakes }}
                    />
                </Card>
            )}
        </View>
    );
}

function renderItem({ item: { take, isFirstOfDay, isLastOfDay } }: { item: TakeItem }): ReactElement {
    return (
        <>
            {isFirstOfDay && (
                <View style={styles.dayHeader}>
                    <SectionHeader title={formatDay(take.createdAt)} />
                </View>
            )}
            <View style={[styles.cardSlice, isFirstOfDay && styles.cardTop, isLastOfDay && styles.cardBottom]}>
                <TakeRow take={take} />
            </View>
        </>
    );
}

export function TakeList({ takes }: { takes: Take[] }): ReactNode {
    const items = useMemo(() => createTakeItems(takes), [takes]);
    return (
        <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.take.id}
            ListHeaderComponent={<ListHeader takes={takes} />}
            contentContainerStyle={useContentPadding()}
            // A take that appears at the top has to be visible.
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { gap: spacing.lg },
    totals: { textAlign: 'center' },
    dayHeader: { paddingTop: spacing.lg },
    cardSlice: {
        overflow: 'hidden',
        borderTopWidth: StyleSheet.hairlineWidth,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
    cardTop: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
    cardBottom: { borderBottomWidth: 1, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
}));
