import type { ReactNode } from 'react';
import { StyleSheet as NativeStyleSheet, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/services/ServicesContext';
import { useRecordingStore, useSessionStore } from '@/stores/stores';
import { text } from '@/text';
import { darkPalette } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';

import { BadgeBar } from './BadgeBar';
import { CaptureHint } from './CaptureHint';
import { BADGE_BAR_HEIGHT, type CaptureLayout } from './captureLayout';
import { LensToggle } from './LensToggle';
import { OptionChips } from './OptionChips';

const RECORDING_BORDER_WIDTH = 3;

function WaitOverlay({ message }: { message: string }): ReactNode {
    return (
        <View style={styles.waitOverlay}>
            <Spinner size="large" />
            <Text variant="calloutStrong">{message}</Text>
        </View>
    );
}

function PreviewStateOverlay(): ReactNode {
    const isRunning = useSessionStore((state) => state.isRunning);
    const status = useRecordingStore((state) => state.status);
    useAnnouncement(status === 'recording' ? text.capture.recording : null);

    if (status === 'saving') {
        return <WaitOverlay message={text.common.saving} />;
    }
    if (status === 'recording') {
        return <View style={styles.recordingBorder} />;
    }
    return isRunning ? null : <WaitOverlay message={text.capture.starting} />;
}

/**
 * The camera image with its badges, hint and lens toggle. When the controls need part of its height, the layout
 * shrinks and the image, which is positioned absolutely, continues beneath them.
 */
export function Viewfinder({ isLandscape, previewSize }: CaptureLayout): ReactNode {
    const { CapturePreview } = useServices();
    const previewTop = isLandscape ? 0 : BADGE_BAR_HEIGHT;
    return (
        <View style={[styles.viewfinder, { width: previewSize.width, height: previewTop + previewSize.height }]}>
            <View style={[styles.preview, { ...previewSize, top: previewTop }]}>
                <CapturePreview
                    accessible
                    role="img"
                    accessibilityLabel={text.capture.preview}
                    style={NativeStyleSheet.absoluteFill}
                />
                <PreviewStateOverlay />
            </View>
            <View style={{ gap: isLandscape ? 0 : spacing.md }}>
                <BadgeBar />
                <OptionChips />
            </View>
            <View style={styles.bottomControls}>
                <CaptureHint />
                <LensToggle />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    viewfinder: { flexShrink: 1, alignSelf: 'center', marginHorizontal: 'auto', justifyContent: 'space-between' },
    preview: { position: 'absolute', overflow: 'hidden', borderRadius: radii.lg, backgroundColor: darkPalette.card },
    recordingBorder: {
        position: 'absolute',
        inset: 0,
        borderRadius: radii.lg,
        borderWidth: RECORDING_BORDER_WIDTH,
        borderColor: darkPalette.danger,
    },
    waitOverlay: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        backgroundColor: darkPalette.overlay,
    },
    bottomControls: { alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
