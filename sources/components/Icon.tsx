import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/palettes';
import { iconSizes } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: keyof typeof iconSizes;
    color?: ColorName;
}

/** Decorative: screen readers skip it. */
export function Icon({ name, size = 'md', color = 'textPrimary' }: IconProps): ReactNode {
    return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={usePalette()[color]} />;
}
