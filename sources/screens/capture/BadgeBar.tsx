import type { TrackingStatus } from '@capture-engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSessionStore } from '@/stores/stores';
import { text } from '@/text';
import type { ColorName } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

import { Badge } from './Badge';
import { BADGE_BAR_HEIGHT } from './captureLayout';

function describeTracking({ state, reason }: TrackingStatus): { label: string; color: ColorName } {
    switch (state) {
        case 'normal':
            return { label: text.capture.trackingNormal, color: 'success' };
        case 'limited':
            return { label: text.capture.trackingLimited[reason ?? 'unknown'], color: 'accent' };
        case 'notAvailable':
            return { label: text.capture.trackingNotAvailable, color: 'glyph' };
    }
}

/** The tracking and depth badges. */
export function BadgeBar(): ReactNode {
    const { label, color } = describeTracking(useSessionStore((state) => state.tracking));
    const session = useSessionStore((state) => state.session);
    return (
        <View style={styles.bar}>
            <Badge symbol="dot" label={label} color={color} accessibilityLabel={text.capture.trackingLabel(label)} />
            {session?.hasDepth === true && <Badge symbol="cube" label={text.capture.depthOn} color="accentText" />}
            {session?.hasDepth === false && (
                <Badge symbol="videocam" label={text.common.poseOnly} color="textSecondary" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        minHeight: BADGE_BAR_HEIGHT,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
    },
});
