const { paths } = require('./tsconfig.json').compilerOptions;

const moduleNameMapper = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ])
);

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{domain,server,dev/server,scripts}/**/__tests__/**/*.test.ts'],
  moduleNameMapper,
  setupFiles: ['<rootDir>/test/setup/seed-property-tests.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs', '@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
};

// Packages that ship untranspiled or ES-module-only code.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gluestack-ui',
  'lucide-react-native',
  '@sentry/react-native',
  '@shopify/flash-list',
];

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformerName, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Metro implements import() in the app; Jest needs it compiled.
  const transformer = [transformerName, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{src,push,dev/client}/**/__tests__/**/*.test?(.${platform}).ts?(x)`],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    setupFiles: [
      '<rootDir>/test/setup/seed-property-tests.ts',
      '<rootDir>/test/setup/mock-native-modules.ts',
      // Automatic cleanup yields before it unmounts, which lets a pending response update state outside `act`.
      '@testing-library/react-native/dont-cleanup-after-each',
    ],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  maxWorkers: '100%',
  // With a cold cache, a file's first test also waits for its lazy screens to be transformed.
  testTimeout: 180_000,
};
