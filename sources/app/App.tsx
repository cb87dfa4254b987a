import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/dialog/DialogProvider';
import { ToastProvider } from '@/components/toast/ToastProvider';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { createStores, StoresContext, type Stores } from '@/stores/stores';
import { fonts } from '@/theme/fonts';

import { Navigation } from './Navigation';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
    services: Services;
    stores: Stores;
    /** Settles when the first screen can be drawn. */
    launchTask: Promise<unknown>;
}

function App({ services, stores, launchTask }: AppProps): ReactNode {
    const [isLaunched, setIsLaunched] = useState(false);
    useEffect(() => void launchTask.then(() => setIsLaunched(true)), [launchTask]);
    if (!isLaunched) {
        return null;
    }
    return (
        <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ServicesContext value={services}>
                    <StoresContext value={stores}>
                        <ToastProvider>
                            <DialogProvider>
                                <StatusBar style="auto" />
                                <Navigation />
                            </DialogProvider>
                        </ToastProvider>
                    </StoresContext>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

/**
 * Starts the launch sequence and returns the root component. The stores are created here, once per engine, because
 * Android mounts the root again when it recreates the activity.
 */
export function createApp(services: Services): () => ReactNode {
    const stores = createStores(services);
    // The app is usable if any of these fails: with system fonts, default settings or a rebuilt index.
    const launchTask = Promise.allSettled([
        loadFonts(fonts),
        stores.settings.getState().loadSettings(),
        stores.takes.getState().loadTakes(),
    ]);
    return function Root() {
        return <App services={services} stores={stores} launchTask={launchTask} />;
    };
}
