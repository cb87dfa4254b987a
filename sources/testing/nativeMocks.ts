import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The view receives the source as its player, so that a test can see what plays.
jest.mock('expo-video', () => ({
    useVideoPlayer: jest.fn((uri: string) => ({ uri, play: () => {}, addListener: () => ({ remove: () => {} }) })),
    VideoView: jest.requireActual('react-native').View,
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 112 }),
}));
