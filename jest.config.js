// A zone west of UTC with daylight saving time, where code that assumes UTC fails.
process.env.TZ = 'America/Los_Angeles';

/** Packages that publish untranspiled source or ES modules only, as name prefixes. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
];

const moduleNameMapper = {
  '^@/(.*)$': `${__dirname}/mobile/src/$1`,
  '^@tests/(.*)$': `${__dirname}/mobile/tests/$1`,
};

/** `*.test.tsx` files need React Native, and run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${__dirname}/mobile`,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: `${__dirname}/mobile/babel.config.js`,
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  };
}

/** `*.test.ts` files cover logic, queries and the server, and run in plain Node. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  moduleNameMapper,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
        plugins: require('./mobile/babel.config').plugins,
      },
    ],
  },
};

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first render transpiles React Native, which is slow on two cores with an empty cache.
  testTimeout: 180_000,
};
