import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { sizes, spacing } from '@/theme/tokens';

const ACTIONS_WIDTH = 2 * sizes.touchTarget + spacing.lg;

/** A centred title that ends before the header's two actions. Like a system title, it keeps its size. */
export function HeaderTitle({ children }: { children: string }): ReactNode {
    const { width } = useWindowDimensions();
    const { right } = useSafeAreaInsets();
    return (
        <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={{ maxWidth: width - 2 * (ACTIONS_WIDTH + right) }}
        >
            {children}
        </Text>
    );
}
