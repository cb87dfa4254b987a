import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { radii, timings } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const KNOB_SIZE = 27;
const KNOB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleRowProps extends Omit<ListRowProps, 'trailing'> {
    isOn: boolean;
    onChange(isOn: boolean): void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactNode {
    const palette = usePalette();
    const knobStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? KNOB_TRAVEL : 0, timings.fast) }],
    }));
    const toggle = (
        <View style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.track }]}>
            <Animated.View style={knobStyle}>
                <View style={styles.knob} />
            </Animated.View>
        </View>
    );
    return (
        <Touchable
            role="switch"
            aria-checked={isOn}
            aria-label={rowProps.title}
            accessibilityHint={rowProps.detail}
            onPress={() => onChange(!isOn)}
        >
            <ListRow {...rowProps} trailing={toggle} />
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: { width: KNOB_SIZE + KNOB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.pill },
    knob: {
        width: KNOB_SIZE,
        height: KNOB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: theme.colors.knob,
        boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
    },
}));
