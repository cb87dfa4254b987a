import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';

/** Returns the padding that centres a screen's content at `maxWidth` and keeps it inside the safe area. */
export function useContentPadding(maxWidth = sizes.maxContentWidth): {
    paddingHorizontal: number;
    paddingBottom: number;
} {
    const { width } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    return {
        paddingHorizontal: Math.max(spacing.lg, insets.left, insets.right, (width - maxWidth) / 2),
        paddingBottom: Math.max(spacing.lg, insets.bottom + spacing.xs),
    };
}
