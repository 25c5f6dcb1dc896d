import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

const apiBaseUrlSchema = z.url({ protocol: /^https$/, normalize: true });

/** Adds the backend's address to the static configuration in app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const value = process.env.API_BASE_URL ?? '';
  const { data: apiBaseUrl } = apiBaseUrlSchema.safeParse(value);
  if (apiBaseUrl === undefined) {
    throw new Error(
      `API_BASE_URL must be the backend's https URL, such as https://api.example.com: received "${value}"`,
    );
  }
  return { ...config, extra: { apiBaseUrl } };
}
