const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Like Metro, Jest compiles every package here, except these large ones that are plain CommonJS. */
const UNCOMPILED_PATTERN =
  '/node_modules/(@babel|@jest|@legendapp|@testing-library|chrono-node|jest-runner|lodash|react|react-hook-form|react-reconciler|test-renderer)/';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE_PATTERN];
  const transformer = [
    babelJest,
    {
      ...babelOptions,
      caller: { ...babelOptions.caller, supportsReactCompiler: true },
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: '../..',
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [UNCOMPILED_PATTERN],
    // No test has a snapshot, and loading both presets' resolvers at once can make Babel compile itself.
    snapshotResolver: undefined,
    setupFilesAfterEnv: ['<rootDir>/test/native/support/native-modules.ts'],
    clearMocks: true,
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

// The first test of each platform compiles the whole app.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 600_000, maxWorkers: 2 };
