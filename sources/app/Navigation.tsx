import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { CaptureScreen } from '@/screens/capture/CaptureScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import type { RouteParams } from '@/screens/routes';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TakeDetailScreen } from '@/screens/take-detail/TakeDetailScreen';
import { text } from '@/text';
import { typography } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { useForegroundRefresh } from './useForegroundRefresh';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontFamily: typography.headline.fontFamily, fontSize: typography.headline.fontSize },
};

function useNavigationTheme(): Theme {
    const { background, border, textPrimary, danger } = usePalette();
    return {
        dark: useColorScheme() === 'dark',
        fonts: DefaultTheme.fonts,
        colors: { background, border, card: background, primary: textPrimary, text: textPrimary, notification: danger },
    };
}

export function Navigation(): ReactNode {
    useForegroundRefresh();
    return (
        <NavigationContainer theme={useNavigationTheme()}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                <Stack.Screen
                    name="Capture"
                    component={CaptureScreen}
                    options={{ title: text.capture.title, headerShown: false }}
                />
                <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: text.settings.title }} />
                <Stack.Screen name="Library" component={LibraryScreen} options={{ title: text.library.title }} />
                <Stack.Screen name="TakeDetail" component={TakeDetailScreen} options={{ title: '' }} />
                <Stack.Screen name="About" component={AboutScreen} options={{ title: text.about.title }} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
