const PURE = ['text', 'player', 'library', 'sync', 'scripts', 'build'];
const ON_DEVICE = ['appearance', 'device', 'screens'];

const testsIn = folders => folders.map(folder => `<rootDir>/tests/${folder}/**/*.test.js`);

export default {
    testTimeout: 60000,
    projects: [
        {
            displayName: 'pure',
            testMatch: testsIn(PURE),
            setupFiles: ['<rootDir>/tests/support/seed.js'],
            transform: {
                '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }]
            }
        },
        {
            displayName: 'app',
            preset: 'jest-expo/android',
            testMatch: testsIn(ON_DEVICE),
            resolver: 'react-native-worklets/jest/resolver.js',
            setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/seed.js', '<rootDir>/tests/support/nativeMocks.js'],
            transform: { '\\.txt$': 'jest-expo/src/preset/assetFileTransformer.js' },
            transformIgnorePatterns: [
                'node_modules/(?!(.*react-native|.*expo|@react-navigation|@shopify/flash-list|standard-navigation|i18n-js|make-plural))'
            ]
        }
    ]
};
