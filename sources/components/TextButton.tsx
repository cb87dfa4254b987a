import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { sizes } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
    label: string;
    onPress(): void;
}

/** A secondary action inside a line of content. */
export function TextButton({ label, onPress }: TextButtonProps): ReactNode {
    return (
        <Touchable onPress={onPress} style={styles.button}>
            <Text variant="footnoteStrong" color="accentText">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
