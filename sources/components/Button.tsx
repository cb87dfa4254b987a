import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_HEIGHT = 52;

const VARIANT_COLORS = {
    primary: { fill: 'accent', content: 'onAccent' },
    secondary: { fill: 'border', content: 'textPrimary' },
    danger: { fill: 'danger', content: 'onDanger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ButtonProps {
    label: string;
    onPress(): void;
    icon?: IconName;
    variant?: keyof typeof VARIANT_COLORS;
    isDisabled?: boolean;
}

export function Button({ label, onPress, icon, variant = 'primary', isDisabled }: ButtonProps): ReactNode {
    const palette = usePalette();
    const { fill, content } = VARIANT_COLORS[variant];
    return (
        <Touchable onPress={onPress} disabled={isDisabled} style={[styles.button, { backgroundColor: palette[fill] }]}>
            {icon && <Icon name={icon} color={content} />}
            <Text variant="headline" color={content} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        borderRadius: radii.md,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
