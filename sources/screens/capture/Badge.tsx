import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { darkPalette, type ColorName } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';

import { CONTROL_FONT_SCALE } from './captureLayout';

interface BadgeProps {
    label: string;
    /** A dot has `color` beside a plain label; an icon shares `color` with the label. */
    symbol: IconName | 'dot';
    color?: ColorName;
    accessibilityLabel?: string;
}

export function Badge({ label, symbol, color = 'textPrimary', accessibilityLabel }: BadgeProps): ReactNode {
    return (
        <View accessible aria-label={accessibilityLabel} style={styles.badge}>
            {symbol === 'dot' ? (
                <View style={[styles.dot, { backgroundColor: darkPalette[color] }]} />
            ) : (
                <Icon name={symbol} size="sm" color={color} />
            )}
            <Text
                variant="footnoteStrong"
                color={symbol === 'dot' ? 'textPrimary' : color}
                maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            >
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minHeight: spacing.xxl,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: darkPalette.border,
        backgroundColor: darkPalette.overlay,
    },
    dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
