import type { Stream } from '@capture-engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '@/components/Icon';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import type { Take } from '@/takes/take';
import { text } from '@/text';
import { sizes, spacing } from '@/theme/tokens';

const SENSORS: { stream: Stream; icon: IconName; label: string }[] = [
    { stream: 'pose', icon: 'videocam-outline', label: text.takeDetail.pose },
    { stream: 'depth', icon: 'cube-outline', label: text.common.depth },
    { stream: 'audio', icon: 'mic-outline', label: text.common.mic },
    { stream: 'motion', icon: 'compass-outline', label: text.common.motion },
    { stream: 'gps', icon: 'location-outline', label: text.common.gps },
];

export function SensorsSection({ take }: { take: Take }): ReactNode {
    return (
        <ListSection
            title={text.takeDetail.sensorsSection}
            footer={take.hasDepth ? text.common.depthLimitation : text.common.poseOnlyLimitation}
        >
            <View style={styles.sensors}>
                {SENSORS.map(({ stream, icon, label }) => {
                    const isIncluded = take.streams.includes(stream);
                    return (
                        <View
                            key={stream}
                            accessible
                            aria-label={text.takeDetail.sensorLabel(label, isIncluded)}
                            style={styles.sensor}
                        >
                            <Icon name={icon} size="lg" color={isIncluded ? 'accentText' : 'glyph'} />
                            <Text
                                variant="footnote"
                                color={isIncluded ? 'textPrimary' : 'textSecondary'}
                                style={!isIncluded && styles.excluded}
                            >
                                {label}
                            </Text>
                        </View>
                    );
                })}
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    sensors: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-around',
        gap: spacing.md,
        padding: spacing.md,
    },
    sensor: { minWidth: sizes.touchTarget, alignItems: 'center', gap: spacing.xs },
    excluded: { textDecorationLine: 'line-through' },
});
