const { availableParallelism } = require('node:os');
const { compilerOptions } = require('./tsconfig.json');

const PATH_ALIASES = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [path]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${path.replace('*', '$1')}`,
  ]),
);

/** Name prefixes of the packages that publish only ES modules or untranspiled React Native code. */
const ES_MODULE_PACKAGES = 'flatbush|flatqueue|osm-pbf-parser-node|pbf|@formatjs';
const NATIVE_PACKAGES =
  '@?react-native|@?expo|standard-navigation|@tamagui|lucide|@lodev09|@shopify|@rnmapbox|@?firebase';

const STORE_REGISTRY = '<rootDir>/test/support/store-registry.ts';
const COMMON_OPTIONS = { modulePathIgnorePatterns: ['<rootDir>/.dev/', '<rootDir>/e2e/'] };

function createNodeProject(displayName, options) {
  return {
    ...COMMON_OPTIONS,
    displayName,
    globals: { PHONE_PLATFORM: 'android' },
    moduleNameMapper: PATH_ALIASES,
    transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
    setupFilesAfterEnv: [STORE_REGISTRY],
    ...options,
  };
}

function createNativeProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...COMMON_OPTIONS,
    displayName: platform,
    globals: { PHONE_PLATFORM: platform },
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/native/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The tests run the server's code, which needs the Node build.
      '^cbor-x/': require.resolve('cbor-x/decode'),
      '/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/ReanimatedSwipeable',
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: [STORE_REGISTRY, '<rootDir>/test/support/native-setup.tsx'],
  };
}

const UNIT_IGNORE_PATTERNS = ['/node_modules/', '\\.emulator\\.test', '/services/native/'];

module.exports = {
  testTimeout: 180_000,
  // Jest's default leaves one core idle, which on two cores doubles the time.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createNodeProject('unit', { testMatch: ['**/*.test.ts'], testPathIgnorePatterns: UNIT_IGNORE_PATTERNS }),
    createNodeProject('unit-ios', {
      globals: { PHONE_PLATFORM: 'ios' },
      testMatch: ['<rootDir>/src/{services,store,tasks}/**/*.test.ts'],
      testPathIgnorePatterns: UNIT_IGNORE_PATTERNS,
    }),
    createNodeProject('emulator', { testMatch: ['**/*.emulator.test.ts'] }),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
