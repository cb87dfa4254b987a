import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useContentPadding } from '@/hooks/useContentPadding';
import type { Take } from '@/takes/take';
import { sizes, spacing } from '@/theme/tokens';
import { fitRectangle } from '@/utils/fitRectangle';

import { ExportControls } from './ExportControls';
import { TakeFacts } from './TakeFacts';
import { TakePlayer } from './TakePlayer';

/** Leaves the figures and sensors in view below a portrait video. */
const MAX_PLAYER_HEIGHT_RATIO = 0.38;
const MAX_SPLIT_WIDTH = 1.5 * sizes.maxContentWidth;

function StackedLayout({ take }: { take: Take }): ReactNode {
    const { width, height } = useWindowDimensions();
    const { paddingHorizontal, paddingBottom } = useContentPadding();
    const playerSize = fitRectangle(
        take.width / take.height,
        width - 2 * paddingHorizontal,
        height * MAX_PLAYER_HEIGHT_RATIO,
    );
    return (
        <>
            <ScrollView contentContainerStyle={[styles.scrollContent, { paddingHorizontal }]}>
                <TakePlayer take={take} size={playerSize} />
                <TakeFacts take={take} />
            </ScrollView>
            <View style={[styles.footer, { paddingHorizontal, paddingBottom }]}>
                <ExportControls take={take} />
            </View>
        </>
    );
}

function SplitLayout({ take }: { take: Take }): ReactNode {
    const { width, height } = useWindowDimensions();
    const padding = useContentPadding(MAX_SPLIT_WIDTH);
    const contentHeight = height - useHeaderHeight() - padding.paddingBottom;
    const playerSize = fitRectangle(take.width / take.height, width / 2 - padding.paddingHorizontal, contentHeight);
    return (
        <View style={[styles.columns, padding]}>
            <View>
                <TakePlayer take={take} size={playerSize} />
            </View>
            <View style={styles.factsColumn}>
                <ScrollView contentContainerStyle={styles.scrollContent}>
                    <TakeFacts take={take} />
                </ScrollView>
                <View style={styles.footer}>
                    <ExportControls take={take} />
                </View>
            </View>
        </View>
    );
}

/** The player, facts and export controls of a take that can be used. */
export function CompleteTake({ take }: { take: Take }): ReactNode {
    const { width, height } = useWindowDimensions();
    return width > height ? <SplitLayout take={take} /> : <StackedLayout take={take} />;
}

const styles = StyleSheet.create((theme) => ({
    scrollContent: { gap: spacing.md, paddingBottom: spacing.xl },
    footer: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.colors.border },
    columns: { flex: 1, flexDirection: 'row', gap: spacing.xl },
    factsColumn: { flex: 1 },
}));
