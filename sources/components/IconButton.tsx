import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/palettes';
import { sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    accessibilityLabel: string;
    onPress(): void;
    color?: ColorName;
}

export function IconButton({ icon, accessibilityLabel, onPress, color }: IconButtonProps): ReactNode {
    return (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
            <Icon name={icon} size="lg" color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
