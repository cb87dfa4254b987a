import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TILE_SIZE = 32;

export interface ListRowProps {
    /** An icon, or the number of a step. */
    symbol: IconName | number;
    title: string;
    detail?: string;
    trailing?: ReactNode;
}

export function ListRow({ symbol, title, detail, trailing }: ListRowProps): ReactNode {
    const palette = usePalette();
    return (
        <View style={styles.row}>
            <View style={[styles.tile, { backgroundColor: palette.accentTint }]}>
                {typeof symbol === 'number' ? (
                    <Text variant="calloutStrong" color="accentText">
                        {symbol}
                    </Text>
                ) : (
                    <Icon name={symbol} color="accentText" />
                )}
            </View>
            <View style={styles.labels}>
                <Text variant={detail === undefined ? 'callout' : 'body'}>{title}</Text>
                {detail !== undefined && (
                    <Text variant="footnote" color="textSecondary">
                        {detail}
                    </Text>
                )}
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    tile: {
        minWidth: TILE_SIZE,
        minHeight: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.sm,
    },
    labels: { flex: 1 },
});
