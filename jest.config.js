const onNode = (name) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.ts'],
  ...(name === 'reader' && {
    testEnvironment: '<rootDir>/reader/src/test/environment.js',
    moduleNameMapper: { '^onnxruntime-node$': '<rootDir>/reader/src/test/onnxruntime.cjs' },
  }),
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }] },
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: `${import.meta.dirname}/app`,
  roots: ['<rootDir>/src'],
  testEnvironment: '<rootDir>/src/test/environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/src/test/mock-native.ts', '<rootDir>/src/features/reminders/test/mock-native.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // It ships ES modules, which Jest would load untransformed.
    '^sonner-native$': '<rootDir>/../node_modules/sonner-native/src/index.tsx',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|sonner-native|@exodus))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  testTimeout: 120_000,
  // The app's toasts and query cache leave timers running.
  forceExit: true,
  // Tests start browsers, databases and the reader, which need cores of their own.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    ...['core', 'providers', 'reader', 'server', 'e2e'].map(onNode),
    ...['ios', 'android'].map(onPhone),
  ],
};
