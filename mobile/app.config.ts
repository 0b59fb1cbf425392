import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Warranty Garage',
  slug: 'warranty-garage',
  version: '0.1.0',
  scheme: 'warrantygarage',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
  extra: { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL },
};

export default config;
