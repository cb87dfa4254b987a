import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { spacing } from '@/theme/tokens';

/** A screen of sections in one centred column. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
    const padding = useContentPadding();
    return (
        <ScrollView contentContainerStyle={{ ...padding, paddingTop: spacing.md, gap: spacing.xl }}>
            {children}
        </ScrollView>
    );
}
