import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ListSection } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import type { Take } from '@/takes/take';
import { text } from '@/text';
import { formatBytes, formatDay, formatDuration, formatTime } from '@/text/format';
import { spacing } from '@/theme/tokens';

import { DepthTag } from '../shared/DepthTag';
import { FiguresCard } from './FiguresCard';
import { SensorsSection } from './SensorsSection';
import { listWarnings } from './takeDescriptions';

/** Everything that Take Detail says about a complete take. */
export function TakeFacts({ take }: { take: Take }): ReactNode {
    const warnings = listWarnings(take);
    const caption = text.common.joinFacts(
        `${formatDay(take.createdAt)}, ${formatTime(take.createdAt)}`,
        formatDuration(take.durationMs / 1000),
        text.common.lenses[take.lens],
    );
    return (
        <View style={styles.sections}>
            <View style={styles.summary}>
                <View style={styles.captionRow}>
                    <Text variant="footnote" color="textSecondary" style={styles.caption}>
                        {caption}
                    </Text>
                    <DepthTag hasDepth={take.hasDepth} />
                </View>
                {warnings.length > 0 && (
                    <ListSection>
                        {warnings.map((warning) => (
                            <Notice key={warning} message={warning} />
                        ))}
                    </ListSection>
                )}
                <FiguresCard take={take} />
            </View>
            <SensorsSection take={take} />
            <ListSection title={text.takeDetail.packageSection}>
                <ValueRow
                    label={text.takeDetail.video}
                    value={text.takeDetail.videoFormat(take.width, take.height, take.fps)}
                />
                <ValueRow label={text.takeDetail.size} value={formatBytes(take.sizeBytes)} />
                <ValueRow label={text.takeDetail.location} value={take.directoryPath} />
            </ListSection>
        </View>
    );
}

const styles = StyleSheet.create({
    sections: { gap: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xl },
    summary: { gap: spacing.md },
    captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
    caption: { flex: 1 },
});
