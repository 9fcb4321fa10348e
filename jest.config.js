const onNode = (name) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }] },
});

export default {
  testTimeout: 60_000,
  projects: ['core', 'providers', 'reader', 'server', 'e2e'].map(onNode),
};
