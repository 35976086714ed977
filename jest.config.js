const BABEL_PATTERN = '\\.[jt]sx?$';
/** Dependencies that ship only ES modules or untranspiled JSX, besides those that jest-expo lists. */
const UNTRANSPILED_PACKAGES = ['fractional-indexing', 'nativewind', 'uuid'];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[BABEL_PATTERN];
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    transform: {
      ...preset.transform,
      // Jest runs CommonJS, where `import()` must become `require()`.
      [BABEL_PATTERN]: [
        transformer,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/native/empty-stylesheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for transforming the modules that it loads lazily.
  testTimeout: 120_000,
};
