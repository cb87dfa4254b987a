const moduleNameMapper = {
    '^@/(.*)$': '<rootDir>/sources/$1',
    '^@capture-engine$': '<rootDir>/modules/capture-engine/index.ts',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
};

function createScreenProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-worklets/jest/resolver.js',
        testMatch: ['<rootDir>/sources/**/*.test.tsx'],
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            'react-native-unistyles/mocks',
            '<rootDir>/sources/theme/unistyles.ts',
        ],
        setupFilesAfterEnv: ['<rootDir>/sources/testing/nativeMocks.ts'],
        moduleNameMapper: {
            ...moduleNameMapper,
            '^react-native-gesture-handler/ReanimatedSwipeable$':
                '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
        },
    };
}

module.exports = {
    // The first screen test of a run also transforms React Native.
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/{dev,modules,plugins,sources}/**/*.test.ts'],
            moduleNameMapper,
        },
        createScreenProject('ios'),
        createScreenProject('android'),
    ],
};
