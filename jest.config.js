const moduleNameMapper = {
    '^@/(.*)$': '<rootDir>/sources/$1',
    '^@capture-engine$': '<rootDir>/modules/capture-engine/index.ts',
    '^@capture-engine/native$': '<rootDir>/modules/capture-engine/native.ts',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
};

module.exports = {
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/{dev,modules,plugins,sources}/**/*.test.ts'],
            moduleNameMapper,
        },
    ],
};
