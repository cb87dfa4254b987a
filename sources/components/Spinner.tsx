import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ size }: Pick<ActivityIndicatorProps, 'size'>): ReactNode {
    return <ActivityIndicator aria-hidden size={size} color={usePalette().accentText} />;
}
