// Selects Node's fetch, so that screens call the stub server over loopback.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Name prefixes of the packages that are published as ES modules or with JSX. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/native-mocks.ts',
      '<rootDir>/test/setup/jest-setup.ts',
    ],
    // A global lookup is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'String'],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/setup/svg-mock.ts',
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The presets' export conditions select builds of these two that Jest cannot run.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^ws$': require.resolve('ws'),
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '100%',
  testTimeout: 120_000,
};
