import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../app.config';

const config: ExpoConfig = {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  extra: { apiPort: process.env.PORT ?? '8000' },
};

export default config;
