const expoPreset = require('jest-expo/jest-preset');

process.env.TZ = 'UTC';

/** Packages that ship only ES modules, which Jest has to transform. */
const ESM_PACKAGES = [
  '@exodus/bytes',
  '@rnmapbox',
  'd3-.*',
  'encoding-sniffer',
  'internmap',
  'p-limit',
  'simplex-noise',
  'yocto-queue',
];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/e2e'],
  testMatch: ['**/*.test.tsx', '**/*.device.test.ts'],
  setupFiles: ['<rootDir>/e2e/support/mock-native-modules.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    // Metro resolves this to the source, whose callbacks are worklets; Jest would take the build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 180_000,
};
