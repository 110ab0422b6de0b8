const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  '@dr.pogodin',
  'nanoid',
  'standard-navigation',
];

/** These publish plain ES modules, which SWC converts many times faster than Babel. The app's code uses Babel. */
const ES_MODULE_PATHS = ['lib/module', '@shopify/flash-list/dist'];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {
    [`node_modules/.*(${ES_MODULE_PATHS.join('|')})/.*\\.js$`]: [
      '@swc/jest',
      { jsc: { parser: { syntax: 'ecmascript', jsx: true }, transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    'node_modules/.*/lib/commonjs/.*\\.js$',
  ],
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    { ...sharedConfig, displayName: 'ios' },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/src/adapters/phoneEntry.test.tsx'],
    },
  ],
};
