import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/Text';
import { useRecordingStore, useSessionStore } from '@/stores/stores';
import { text } from '@/text';
import { formatTimer } from '@/text/format';
import { darkPalette } from '@/theme/palettes';
import { opacities, radii, spacing } from '@/theme/tokens';

import { CONTROL_FONT_SCALE } from './captureLayout';

const LOW_REMAINING_S = 120;

const PULSE_ANIMATION: CSSAnimationProperties = {
    animationName: { to: { opacity: opacities.disabled } },
    animationDuration: 500,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
};

export function Timer(): ReactNode {
    const elapsedS = useRecordingStore((state) => state.elapsedS);
    const isRecording = useRecordingStore((state) => state.status === 'recording');
    const isMotionReduced = useReducedMotion();
    return (
        <View style={styles.timer}>
            {isRecording && <Animated.View style={[styles.recordingDot, !isMotionReduced && PULSE_ANIMATION]} />}
            <Text role="timer" variant="timer" maxFontSizeMultiplier={1}>
                {formatTimer(elapsedS)}
            </Text>
        </View>
    );
}

export function FormatReadout(): ReactNode {
    const fps = useSessionStore((state) => state.session?.format.fps);
    return (
        <Text variant="codeCaption" color="textSecondary" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
            {fps !== undefined && text.capture.videoFormat(fps)}
        </Text>
    );
}

export function RemainingTimeReadout(): ReactNode {
    const storageStatus = useSessionStore((state) => state.storageStatus);
    const elapsedS = useRecordingStore((state) => state.elapsedS);
    if (storageStatus === null) {
        return null;
    }
    const remainingS = storageStatus.remainingS - elapsedS;
    const isFull = storageStatus.missingBytes > 0;
    const isLow = isFull || remainingS < LOW_REMAINING_S;
    return (
        <Text
            variant="codeCaption"
            color={isLow ? 'accentText' : 'textSecondary'}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        >
            {isFull ? text.capture.noSpace : text.capture.remainingTime(remainingS)}
        </Text>
    );
}

const styles = StyleSheet.create({
    timer: { justifyContent: 'center' },
    // Out of the flow, so that the digits stay centred.
    recordingDot: {
        position: 'absolute',
        left: -spacing.lg,
        width: spacing.sm,
        height: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: darkPalette.danger,
    },
});
