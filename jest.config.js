// Expo's own `fetch` is a native module; under Jest, axios would resolve through it with no status.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/London';

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
];

function createPhoneProject(platform, testMatch) {
  // With this caller, tests run the components as React Compiler emits them for a phone.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller }],
      '\\.mjs$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/__tests__/helpers/setUpPhoneEnvironment.ts'],
  };
}

const DEVICE_ADAPTER_TESTS = '<rootDir>/__tests__/services/device/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/services/device/'],
    },
    createPhoneProject('ios', ['<rootDir>/__tests__/**/*.test.tsx', DEVICE_ADAPTER_TESTS]),
    createPhoneProject('android', [
      '<rootDir>/__tests__/acceptance/**/*.test.tsx',
      DEVICE_ADAPTER_TESTS,
    ]),
  ],
};
