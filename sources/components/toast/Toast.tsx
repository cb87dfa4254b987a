import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { darkPalette } from '@/theme/palettes';
import { radii, sizes, spacing, timings } from '@/theme/tokens';
import { PaletteContext } from '@/theme/usePalette';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** Clears a navigation bar, and Capture's two rows of badges. */
const TOP_OFFSET = 2 * sizes.touchTarget + spacing.xl;

export function Toast({ message }: { message: string }): ReactNode {
    const insets = useSafeAreaInsets();
    useAnnouncement(message);
    return (
        <Animated.View
            entering={FadeIn.duration(timings.normal.duration)}
            exiting={FadeOut.duration(timings.normal.duration)}
            style={[styles.container, { top: insets.top + TOP_OFFSET }]}
        >
            <PaletteContext value={darkPalette}>
                <View accessible role="alert" style={styles.toast}>
                    <Icon name="information-circle" color="accentText" />
                    <Text variant="calloutStrong" style={styles.message}>
                        {message}
                    </Text>
                </View>
            </PaletteContext>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        left: spacing.lg,
        right: spacing.lg,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.lg,
        borderWidth: 1,
        borderColor: darkPalette.border,
        backgroundColor: darkPalette.track,
    },
    message: { flexShrink: 1 },
});
