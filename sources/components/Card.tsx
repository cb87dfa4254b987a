import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { radii } from '@/theme/tokens';

export function Card({ children }: PropsWithChildren): ReactNode {
    return <View style={styles.card}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
    card: {
        overflow: 'hidden',
        borderRadius: radii.lg,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.card,
    },
}));
