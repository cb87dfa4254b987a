import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

export function SectionHeader({ title }: { title: string }): ReactNode {
    return (
        <Text role="heading" variant="footnote" color="textSecondary" style={styles.title}>
            {title}
        </Text>
    );
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, textTransform: 'uppercase', letterSpacing: 0.5 },
});
