import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useSessionStore, useStores } from '@/stores/stores';
import { darkPalette } from '@/theme/palettes';
import { PaletteContext } from '@/theme/usePalette';

import { BlockerPanel } from './BlockerPanel';
import { getCaptureLayout } from './captureLayout';
import { LandscapeDeck, PortraitDeck } from './ControlDeck';
import { useCaptureSession } from './useCaptureSession';
import { Viewfinder } from './Viewfinder';

/** Android's Back would leave the app and so end the take. */
function useIgnoreBackDuringTake(): void {
    const { recording } = useStores();
    useEffect(() => {
        const subscription = BackHandler.addEventListener(
            'hardwareBackPress',
            () => recording.getState().status !== 'idle',
        );
        return () => subscription.remove();
    }, [recording]);
}

export function CaptureScreen(): ReactNode {
    useCaptureSession();
    useIgnoreBackDuringTake();
    const isFocused = useIsFocused();
    const blocker = useSessionStore((state) => state.blocker);
    const format = useSessionStore((state) => state.session?.format);
    const { width, height } = useWindowDimensions();
    const { top, right, bottom, left } = useSafeAreaInsets();

    const layout = getCaptureLayout({ width: width - left - right, height: height - top - bottom }, format);
    const Deck = layout.isLandscape ? LandscapeDeck : PortraitDeck;
    return (
        <PaletteContext value={darkPalette}>
            {isFocused && <StatusBar style="light" />}
            <View style={styles.screen}>
                <View
                    style={[
                        styles.safeArea,
                        { top, right, bottom, left, flexDirection: layout.isLandscape ? 'row' : 'column' },
                    ]}
                >
                    {blocker === null ? <Viewfinder {...layout} /> : <BlockerPanel blocker={blocker} />}
                    <Deck hasCamera={blocker === null} />
                </View>
            </View>
        </PaletteContext>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: darkPalette.background },
    safeArea: { position: 'absolute' },
});
