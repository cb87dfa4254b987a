import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { radii, sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const EMBLEM_SIZE = 96;

interface MessagePanelProps extends PropsWithChildren {
    icon: IconName | 'spinner';
    title: string;
    message?: string;
}

/** Fills its parent with an empty, waiting or failed state. `children` are its actions. */
export function MessagePanel({ icon, title, message, children }: MessagePanelProps): ReactNode {
    const palette = usePalette();
    const { height } = useWindowDimensions();
    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
            {height >= sizes.minHeightForArtwork && (
                <View style={[styles.emblem, { backgroundColor: palette.accentTint }]}>
                    {icon === 'spinner' ? <Spinner size="large" /> : <Icon name={icon} size="xl" color="accentText" />}
                </View>
            )}
            <Text role="heading" variant="title" style={styles.text}>
                {title}
            </Text>
            {message !== undefined && (
                <Text variant="callout" color="textSecondary" style={styles.text}>
                    {message}
                </Text>
            )}
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.xxl,
    },
    emblem: {
        width: EMBLEM_SIZE,
        height: EMBLEM_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.lg,
        borderRadius: radii.pill,
    },
    text: { maxWidth: sizes.maxMessageWidth, textAlign: 'center' },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.md,
        marginTop: spacing.lg,
    },
});
