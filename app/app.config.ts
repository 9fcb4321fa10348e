import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Abfallkalender',
  slug: 'waste-calendar',
  version: '0.1.0',
  scheme: 'wastecalendar',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { root: './src/app', asyncRoutes: { web: true, default: false } }]],
};

export default config;
