import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRecordingStore, useSessionStore, useTakesStore } from '@/stores/stores';
import { isStored } from '@/takes/take';
import { text } from '@/text';
import { formatBytes } from '@/text/format';
import { darkPalette } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

const TRACKING_ICONS = {
    initializing: 'swap-horizontal',
    excessiveMotion: 'speedometer-outline',
    insufficientFeatures: 'scan',
    insufficientLight: 'sunny-outline',
    relocalizing: 'locate',
    unknown: 'hand-left-outline',
} as const;

/** Returns the one most urgent instruction. */
function useHint(): { icon: IconName; message: string } | null {
    const isRunning = useSessionStore((state) => state.isRunning);
    const isSaving = useRecordingStore((state) => state.status === 'saving');
    const reason = useSessionStore((state) => state.tracking.reason);
    const missingBytes = useSessionStore((state) => state.storageStatus?.missingBytes ?? 0);
    const hasTakes = useTakesStore((state) => state.takes.some(isStored));

    if (!isRunning || isSaving) {
        return null;
    }
    if (missingBytes > 0) {
        return { icon: 'warning-outline', message: text.capture.freeSpaceInstruction(formatBytes(missingBytes)) };
    }
    if (reason !== null) {
        return { icon: TRACKING_ICONS[reason], message: text.capture.trackingInstructions[reason] };
    }
    return hasTakes ? null : { icon: 'walk', message: text.capture.firstTakeHint };
}

export function CaptureHint(): ReactNode {
    const hint = useHint();
    useAnnouncement(hint?.message ?? null);
    return (
        hint && (
            <View accessible style={styles.hint}>
                <Icon name={hint.icon} color="accentText" />
                <Text variant="callout" style={styles.message}>
                    {hint.message}
                </Text>
            </View>
        )
    );
}

const styles = StyleSheet.create({
    hint: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: spacing.xl,
        backgroundColor: darkPalette.overlay,
    },
    message: { flexShrink: 1 },
});
