import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface IconLabelProps {
    label: string;
    icon?: IconName;
    iconColor?: ColorName;
}

/** A short status in secondary text, after a colored icon. */
export function IconLabel({ label, icon, iconColor }: IconLabelProps): ReactNode {
    return (
        <View style={styles.container}>
            {icon && <Icon name={icon} size="sm" color={iconColor} />}
            <Text variant="footnote" color="textSecondary" style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    label: { flexShrink: 1 },
});
