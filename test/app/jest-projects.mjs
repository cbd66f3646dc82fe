// Prefixes of the packages that ship untranspiled or ESM-only code to React Native.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

export const appProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,dev/app,test/app}/**/*.test.{ts,tsx}'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
  moduleNameMapper: {
    // The entry that Metro resolves. The CommonJS build's gesture callbacks are not worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testEnvironment: '<rootDir>/test/app/environment.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/mock-native-modules.ts', '<rootDir>/test/app/setup.ts'],
}));
