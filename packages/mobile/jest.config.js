const path = require('node:path');

/** Dependencies that ship ES modules, Flow or TypeScript, by the start of their name. */
const needsBabel = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@bam.tech',
  '@formatjs',
  '@gorhom',
  '@noble',
  '@peculiar',
  '@shopify',
  'asn1js',
  'expo',
  'hpke',
  'mrz',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './__tests__/support/environment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  resolver: './__tests__/support/resolver.js',
  setupFiles: ['./__tests__/support/native-boundary.ts'],
  setupFilesAfterEnv: ['./__tests__/support/patience.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': path.join(
      require.resolve('lucide-react-native'),
      '../icons/$1.js',
    ),
  },
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.js'),
        // Metro handles `import()` itself.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
    '^.+\\.(onnx|ttf)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!${needsBabel.join('|')})`],
  // A first render also transforms every lazily required module, which is slow on a cold cache.
  testTimeout: 300_000,
};
