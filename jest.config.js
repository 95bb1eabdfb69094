// Expo's own `fetch` is a native module; under Jest, axios would resolve through it with no status.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/London';

// With an empty cache Babel takes minutes, so it compiles only what esbuild cannot.
const ESBUILD_TRANSFORMER = '<rootDir>/dev/jest/esbuildTransformer.js';
const BABEL_TRANSFORMER = '<rootDir>/dev/jest/sharedBabelTransformer.js';

// It names no platform, because both share the output. The app reads `Platform.OS` at run time.
const BABEL_CALLER = { name: 'metro', bundler: 'jest', engine: 'hermes' };

const FLOW_PACKAGES = ['react-native/', '@react-native'];
const ESBUILD_PACKAGES = [
  'react-native-',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
];

function createPhoneProject(platform, testMatch) {
  const define = { 'process.env.EXPO_OS': JSON.stringify(platform) };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    // The first matching pattern applies.
    transform: {
      [`node_modules/(${ESBUILD_PACKAGES.join('|')}).*\\.m?[jt]sx?$`]: [
        ESBUILD_TRANSFORMER,
        { define },
      ],
      'node_modules/.*\\.[jt]sx?$': [
        BABEL_TRANSFORMER,
        { caller: { ...BABEL_CALLER, isNodeModule: true } },
      ],
      '/(server/src|dev/server|src/domain)/.*\\.ts$': [ESBUILD_TRANSFORMER, { sourcemap: true }],
      // Tests run the components as React Compiler emits them for a phone.
      '\\.[jt]sx?$': [
        BABEL_TRANSFORMER,
        { caller: { ...BABEL_CALLER, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${[...FLOW_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`,
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/helpers/setUpPhoneEnvironment.ts'],
  };
}

const DEVICE_ADAPTER_TESTS = '<rootDir>/__tests__/services/device/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 120_000,
  // The default on two cores is one worker.
  maxWorkers: 2,
  // A worker grows with each screen test, and Jest warns when one takes over 500 ms to exit.
  workerIdleMemoryLimit: '800MB',
  testSequencer: './dev/jest/testSequencer.js',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/services/device/'],
      transform: { '\\.tsx?$': [ESBUILD_TRANSFORMER, { sourcemap: true }] },
    },
    createPhoneProject('ios', ['<rootDir>/__tests__/**/*.test.tsx', DEVICE_ADAPTER_TESTS]),
    createPhoneProject('android', [
      '<rootDir>/__tests__/acceptance/**/*.test.tsx',
      DEVICE_ADAPTER_TESTS,
    ]),
  ],
};
