const MODULE_ALIASES = {
  '^@/(.*)$': '<rootDir>/$1',
  // Jest's resolver fails on the wildcard patterns in this package's `exports`.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};

// A global lookup is slow in Jest's sandbox, and Drizzle and React make thousands in each test.
const FREQUENT_GLOBALS = ['Array', 'Object'];

const ESM_ONLY_PACKAGES = ['jose', 'node-pg-migrate'];
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'jest-expo',
  'nativewind',
  'standard-navigation',
];

function createTransformIgnorePattern(packageNames) {
  return `/node_modules/(?!${packageNames.join('|')})`;
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Jest crashes when it loads the resolvers of both presets at once, and no test has snapshots.
    snapshotResolver: undefined,
    sandboxInjectedGlobals: FREQUENT_GLOBALS,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.ts',
      // jest-expo resolves the browser build of axios, whose responses have no data in Node.
      '^axios$': require.resolve('axios'),
      ...MODULE_ALIASES,
    },
    transformIgnorePatterns: [
      createTransformIgnorePattern([...ESM_ONLY_PACKAGES, ...UNTRANSPILED_PACKAGE_PREFIXES]),
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, a worker's first screen test also compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      sandboxInjectedGlobals: FREQUENT_GLOBALS,
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: MODULE_ALIASES,
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
            plugins: [['inline-import', { extensions: ['.sql'] }]],
          },
        ],
      },
      transformIgnorePatterns: [createTransformIgnorePattern(ESM_ONLY_PACKAGES)],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
