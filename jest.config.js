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
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 30_000,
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
