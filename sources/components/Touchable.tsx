import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { opacities } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: ViewStyle | ViewStyle[];
}

/** A pressable area that dims while it is pressed or disabled. Its role is `button` by default. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
    const restingOpacity = disabled ? opacities.disabled : 1;
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [...[style].flat(), { opacity: pressed ? opacities.pressed : restingOpacity }]}
            {...props}
        />
    );
}
