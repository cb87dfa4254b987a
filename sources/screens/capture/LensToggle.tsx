import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRecordingStore, useSessionStore, useSettingsStore } from '@/stores/stores';
import { text } from '@/text';
import { darkPalette } from '@/theme/palettes';
import { opacities, radii, sizes, spacing, timings } from '@/theme/tokens';

import { CONTROL_FONT_SCALE } from './captureLayout';

const OPTION_WIDTH = 56;

export function LensToggle(): ReactNode {
    const lenses = useSessionStore((state) => state.availableLenses);
    const selectedLens = useSettingsStore((state) => state.settings.preferredLens);
    const updateSettings = useSettingsStore((state) => state.updateSettings);
    const isDisabled = useRecordingStore((state) => state.status !== 'idle');

    const selectionOffset = Math.max(lenses.indexOf(selectedLens), 0) * OPTION_WIDTH;
    const selectionStyle = useAnimatedStyle(() => ({
        opacity: isDisabled ? opacities.disabled : 1,
        transform: [{ translateX: withTiming(selectionOffset, timings.normal) }],
    }));

    if (lenses.length < 2) {
        return null;
    }
    return (
        <View role="radiogroup" aria-label={text.capture.lens} style={styles.toggle}>
            <Animated.View style={[styles.selection, selectionStyle]} />
            {lenses.map((lens) => (
                <Touchable
                    key={lens}
                    role="radio"
                    aria-checked={lens === selectedLens}
                    disabled={isDisabled}
                    onPress={() => updateSettings({ preferredLens: lens })}
                    style={styles.option}
                >
                    <Text
                        variant="calloutStrong"
                        color={lens === selectedLens && !isDisabled ? 'onAccent' : 'textPrimary'}
                        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                    >
                        {text.common.lenses[lens]}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    toggle: {
        flexDirection: 'row',
        padding: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: darkPalette.overlay,
    },
    option: { width: OPTION_WIDTH, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    selection: {
        position: 'absolute',
        top: spacing.xs,
        left: spacing.xs,
        width: OPTION_WIDTH,
        height: sizes.touchTarget,
        borderRadius: radii.pill,
        backgroundColor: darkPalette.accent,
    },
});
