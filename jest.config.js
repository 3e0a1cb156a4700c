const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'] }];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' };

// `*.test.ts` runs in plain Node. `*.test.tsx` runs with React Native and Expo loaded.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.m?[jt]sx?$': babelTransform },
      transformIgnorePatterns: ['/node_modules/(?!n2words/)'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro's entry point. In the CommonJS build, Babel cannot recognise the worklets.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/nativeMocks.ts',
      ],
      transform: { '\\.mjs$': babelTransform },
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|lucide-react-native|standard-navigation))',
      ],
    },
  ],
};
