import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
    Capture: undefined;
    Settings: undefined;
    Library: undefined;
    TakeDetail: { takeId: string };
    About: undefined;
};

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
