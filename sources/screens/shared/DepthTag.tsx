import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { text } from '@/text';
import { radii, spacing } from '@/theme/tokens';

export function DepthTag({ hasDepth }: { hasDepth: boolean }): ReactNode {
    return (
        <View style={[styles.tag, hasDepth ? styles.depth : styles.poseOnly]}>
            {hasDepth && <Icon name="cube" size="sm" color="accentText" />}
            <Text variant="captionStrong" color={hasDepth ? 'accentText' : 'textSecondary'}>
                {hasDepth ? text.common.depth : text.common.poseOnly}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    tag: {
        minHeight: spacing.xl,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
    },
    depth: { backgroundColor: theme.colors.accentTint },
    poseOnly: { borderWidth: 1, borderColor: theme.colors.border },
}));
