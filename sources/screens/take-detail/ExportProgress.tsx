import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTakesStore } from '@/stores/stores';
import { text } from '@/text';
import { formatBytes } from '@/text/format';
import { radii, spacing } from '@/theme/tokens';
import { computePercent } from '@/utils/computePercent';

export function ExportProgress({ takeId }: { takeId: string }): ReactNode {
    const progress = useTakesStore((state) => state.exportStatuses[takeId]?.progress);
    const cancelExport = useTakesStore((state) => state.cancelExport);
    const percent = progress ? computePercent(progress.writtenBytes, progress.totalBytes) : 0;
    return (
        <View>
            <View style={styles.header}>
                <View accessible style={styles.labels}>
                    <Text variant="calloutStrong">{text.takeDetail.exporting}</Text>
                    <Text variant="code" color="textSecondary">
                        {progress
                            ? text.takeDetail.exportProgress(
                                  formatBytes(progress.writtenBytes),
                                  formatBytes(progress.totalBytes),
                              )
                            : text.takeDetail.exportPreparing}
                    </Text>
                </View>
                <TextButton label={text.common.cancel} onPress={() => void cancelExport(takeId)} />
            </View>
            <View
                accessible
                role="progressbar"
                aria-label={text.takeDetail.exporting}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={styles.track}
            >
                <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
    track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: theme.colors.track },
    fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: theme.colors.accent },
}));
