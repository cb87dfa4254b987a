import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { isStored, type Take } from '@/takes/take';
import { text } from '@/text';
import { formatBytes, formatDuration, formatTime } from '@/text/format';
import { radii, spacing } from '@/theme/tokens';

import { DepthTag } from '../shared/DepthTag';
import { TakeThumbnail } from '../shared/TakeThumbnail';
import { TakeStatus } from './TakeStatus';

const THUMBNAIL_SIZE = 88;

/** What a Library row shows of its take. */
export function TakeRowContent({ take }: { take: Take }): ReactNode {
    const hasFigures = isStored(take);
    const facts = [formatTime(take.createdAt), text.common.lenses[take.lens]];
    if (hasFigures) {
        facts.push(formatBytes(take.sizeBytes));
    }
    return (
        <View style={styles.content}>
            <View style={styles.thumbnail}>
                <TakeThumbnail take={take}>
                    {take.state === 'finalizing' ? <Spinner /> : <Icon name="film-outline" size="lg" color="glyph" />}
                </TakeThumbnail>
                {hasFigures && (
                    <View style={styles.duration}>
                        <Text variant="codeCaption">{formatDuration(take.durationMs / 1000)}</Text>
                    </View>
                )}
            </View>
            <View style={styles.labels}>
                <Text variant="headline" numberOfLines={2}>
                    {take.title}
                </Text>
                <Text variant="footnote" color="textSecondary">
                    {text.common.joinFacts(...facts)}
                </Text>
                <View style={styles.tags}>
                    {hasFigures && <DepthTag hasDepth={take.hasDepth} />}
                    <TakeStatus take={take} />
                </View>
            </View>
            <Icon name="chevron-forward" color="glyph" />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    content: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, overflow: 'hidden', borderRadius: radii.md },
    duration: {
        position: 'absolute',
        right: spacing.xs,
        bottom: spacing.xs,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.sm,
        backgroundColor: theme.colors.overlay,
    },
    labels: { flex: 1, paddingLeft: spacing.md },
    tags: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xs,
        marginTop: spacing.sm,
    },
}));
