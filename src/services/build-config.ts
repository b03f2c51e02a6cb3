import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfigSchema = z.object({
  apiBaseUrl: z
    .url()
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  googleMapsPlatforms: z.array(z.string()).default([]),
  googleWebClientId: z.string().optional(),
  operatorName: z.string().optional(),
  supportEmail: z.string().optional(),
});

/** The values that app.config.ts reads from the environment at build time. */
export const buildConfig = buildConfigSchema.parse(Constants.expoConfig?.extra ?? {});

export const appVersion = Constants.expoConfig?.version ?? '0.0.0';
