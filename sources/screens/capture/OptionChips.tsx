import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSettingsStore } from '@/stores/stores';
import { text } from '@/text';
import { spacing } from '@/theme/tokens';

import { Badge } from './Badge';

export function OptionChips(): ReactNode {
    const { micEnabled, motionEnabled, gpsEnabled } = useSettingsStore((state) => state.settings);
    return (
        <View style={styles.chips}>
            {micEnabled && <Badge symbol="mic" label={text.common.mic} />}
            {motionEnabled && <Badge symbol="compass" label={text.common.motion} />}
            {gpsEnabled && <Badge symbol="location" label={text.common.gps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.md },
});
