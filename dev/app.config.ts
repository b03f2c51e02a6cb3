// Lets this file import another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default function getDevConfig(): ExpoConfig {
  const config = createAppConfig('../assets/images');
  return {
    ...config,
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: '../assets/images/favicon.png' },
    experiments: { ...config.experiments, typedRoutes: false },
    extra: { ...config.extra, serverPort: Number(process.env.PORT ?? 3000) },
  };
}
