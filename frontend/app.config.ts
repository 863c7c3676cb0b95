import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Nipo',
  slug: 'nipo',
  scheme: 'nipo',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios'],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
