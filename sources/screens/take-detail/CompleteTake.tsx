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

/**
 * The player, facts and export controls of a take that can be used. In landscape the facts move beside the player.
 * The player keeps its position in the tree, so that turning the device does not end playback.
 */
export function CompleteTake({ take }: { take: Take }): ReactNode {
    const { width, height } = useWindowDimensions();
    const headerHeight = useHeaderHeight();
    const isSplit = width > height;
    const { paddingHorizontal, paddingBottom } = useContentPadding(isSplit ? MAX_SPLIT_WIDTH : sizes.maxContentWidth);

    const aspectRatio = take.width / take.height;
    const playerSize = isSplit
        ? fitRectangle(aspectRatio, width / 2 - paddingHorizontal, height - headerHeight - paddingBottom)
        : fitRectangle(aspectRatio, width - 2 * paddingHorizontal, height * MAX_PLAYER_HEIGHT_RATIO);
    const stackedPadding = !isSplit && { paddingHorizontal };
    return (
        <View style={[styles.fill, isSplit && styles.columns, isSplit && { paddingHorizontal }]}>
            <ScrollView
                style={isSplit && styles.playerColumn}
                scrollEnabled={!isSplit}
                contentContainerStyle={stackedPadding}
            >
                <TakePlayer take={take} size={playerSize} />
                {!isSplit && <TakeFacts take={take} />}
            </ScrollView>
            <View style={isSplit && styles.fill}>
                {isSplit && (
                    <ScrollView>
                        <TakeFacts take={take} />
                    </ScrollView>
                )}
                <View style={[styles.footer, stackedPadding, { paddingBottom }]}>
                    <ExportControls take={take} />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    fill: { flex: 1 },
    columns: { flexDirection: 'row', gap: spacing.xl },
    playerColumn: { flexGrow: 0, flexShrink: 0 },
    footer: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.colors.border },
}));
