import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface TextProps extends NativeTextProps {
    variant: TextVariant;
    color?: ColorName;
}

export function Text({ variant, color = 'textPrimary', style, ...props }: TextProps): ReactNode {
    const palette = usePalette();
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[typography[variant], { color: palette[color] }, style]}
            {...props}
        />
    );
}
