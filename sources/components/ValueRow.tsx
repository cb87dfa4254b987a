import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { spacing, type TextVariant } from '@/theme/tokens';

import { Text } from './Text';

interface ValueRowProps {
    label: string;
    value: string;
    labelVariant?: TextVariant;
    valueVariant?: TextVariant;
}

/** A label and its value on one line, or on two when they do not fit. */
export function ValueRow({ label, value, labelVariant = 'callout', valueVariant = 'code' }: ValueRowProps): ReactNode {
    return (
        <View accessible style={styles.row}>
            <Text variant={labelVariant}>{label}</Text>
            <Text variant={valueVariant} color="textSecondary" style={styles.value}>
                {value}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    value: { flexShrink: 1 },
});
