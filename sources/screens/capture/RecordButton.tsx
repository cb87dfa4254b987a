import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '@/components/Touchable';
import { useRecordingStore, useSessionStore } from '@/stores/stores';
import { text } from '@/text';
import { darkPalette } from '@/theme/palettes';
import { radii, spacing, timings } from '@/theme/tokens';

import { useRecordTake } from './useRecordTake';

const RING_SIZE = 80;
const DISC_SIZE = 64;
const SQUARE_SIZE = 32;

export function RecordButton(): ReactNode {
    const isSessionRunning = useSessionStore((state) => state.isRunning);
    const status = useRecordingStore((state) => state.status);
    const stopTake = useRecordingStore((state) => state.stopTake);
    const recordTake = useRecordTake();

    const isStopButton = status === 'starting' || status === 'recording';
    const shapeStyle = useAnimatedStyle(() => {
        const size = isStopButton ? SQUARE_SIZE : DISC_SIZE;
        return {
            width: withTiming(size, timings.slow),
            height: withTiming(size, timings.slow),
            borderRadius: withTiming(isStopButton ? radii.sm : DISC_SIZE / 2, timings.slow),
        };
    });

    return (
        <Touchable
            aria-label={isStopButton ? text.capture.stop : text.capture.record}
            disabled={status === 'saving' || !isSessionRunning}
            onPress={isStopButton ? stopTake : recordTake}
            style={styles.ring}
        >
            <Animated.View style={[styles.shape, shapeStyle]} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    ring: {
        width: RING_SIZE,
        height: RING_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: spacing.xs,
        borderColor: darkPalette.textPrimary,
    },
    shape: { backgroundColor: darkPalette.danger },
});
