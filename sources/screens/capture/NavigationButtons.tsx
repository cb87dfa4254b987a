import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useRecordingStore, useTakesStore } from '@/stores/stores';
import { isComplete } from '@/takes/take';
import { text } from '@/text';
import { darkPalette } from '@/theme/palettes';
import { radii } from '@/theme/tokens';

import type { AppNavigation } from '../routes';
import { TakeThumbnail } from '../shared/TakeThumbnail';

const BUTTON_SIZE = 52;

interface NavigationButtonProps extends PropsWithChildren {
    routeName: 'Library' | 'Settings';
    accessibilityLabel: string;
    borderRadius: number;
}

function NavigationButton({ routeName, accessibilityLabel, borderRadius, children }: NavigationButtonProps): ReactNode {
    const navigation = useNavigation<AppNavigation>();
    const isDisabled = useRecordingStore((state) => state.status !== 'idle');
    return (
        <Touchable
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.button, { borderRadius }]}
        >
            {children}
        </Touchable>
    );
}

export function LibraryButton(): ReactNode {
    const latestTake = useTakesStore((state) => state.takes.find(isComplete));
    const icon = <Icon name="albums-outline" size="lg" />;
    return (
        <NavigationButton routeName="Library" accessibilityLabel={text.library.title} borderRadius={radii.md}>
            {latestTake ? <TakeThumbnail take={latestTake}>{icon}</TakeThumbnail> : icon}
        </NavigationButton>
    );
}

export function SettingsButton(): ReactNode {
    return (
        <NavigationButton routeName="Settings" accessibilityLabel={text.settings.title} borderRadius={radii.pill}>
            <Icon name="settings-outline" size="lg" />
        </NavigationButton>
    );
}

const styles = StyleSheet.create({
    button: {
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: darkPalette.border,
        backgroundColor: darkPalette.card,
    },
});
