import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Take } from '@/takes/take';
import { text } from '@/text';
import { formatCount, formatPercent } from '@/text/format';
import { spacing } from '@/theme/tokens';

import { describeTracking } from './takeDescriptions';
import { createTrackingSegments } from './trackingSegments';

const SEGMENT_GAP = 2;

function Figure({ value, label }: { value: string; label: string }): ReactNode {
    return (
        <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <Text variant="figure">{value}</Text>
            <Text variant="footnote" color="textSecondary">
                {label}
            </Text>
        </View>
    );
}

/** The take's counts, and a timeline of where tracking held. */
export function FiguresCard({ take }: { take: Take }): ReactNode {
    return (
        <Card>
            <View style={styles.content}>
                <View style={styles.figures}>
                    <Figure label={text.takeDetail.frames} value={formatCount(take.frameCount)} />
                    <Figure
                        label={text.takeDetail.accepted}
                        value={formatPercent(take.acceptedFrames, take.frameCount)}
                    />
                    <Figure label={text.takeDetail.gpsSamples} value={formatCount(take.gpsSampleCount)} />
                </View>
                <View style={styles.timeline}>
                    {createTrackingSegments(take.frameCount, take.trackingGaps).map(
                        ({ isTracked, cellCount }, index) => (
                            <View key={index} style={styles.segment(isTracked, cellCount)} />
                        ),
                    )}
                </View>
                <Text variant="footnote" color="textSecondary">
                    {describeTracking(take)}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    content: { gap: spacing.sm, padding: spacing.lg },
    figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.xs },
    figure: { flexGrow: 1, minWidth: '28%' },
    timeline: { height: spacing.sm, flexDirection: 'row', gap: SEGMENT_GAP },
    segment: (isTracked: boolean, cellCount: number) => ({
        flexGrow: cellCount,
        borderRadius: spacing.xs,
        backgroundColor: isTracked ? theme.colors.success : theme.colors.accent,
    }),
}));
