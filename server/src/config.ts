import { z } from 'zod';

const requiredStringSchema = z.string({ error: 'is required' });

const httpUrlSchema = requiredStringSchema.pipe(
  z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
);

const PROXY_LIST_ERROR = 'must be a comma-separated list of IP addresses or CIDR ranges, except /0';

const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], { error: PROXY_LIST_ERROR })
  .refine((proxy) => !proxy.endsWith('/0'), PROXY_LIST_ERROR);

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((proxy) => proxy.trim()))
  .pipe(z.array(proxySchema));

const portSchema = z.coerce
  .number({ error: 'must be an integer from 0 to 65535' })
  .int()
  .min(0)
  .max(65_535);

const limitSchema = z.coerce.number({ error: 'must be a positive integer' }).int().positive();

const configSchema = z.object({
  HOST: z
    .union([z.hostname(), z.ipv6()], { error: 'must be a hostname or an IP address' })
    .default('127.0.0.1'),
  PORT: portSchema.default(8787),
  MODEL_BASE_URL: httpUrlSchema,
  MODEL_API_KEY: requiredStringSchema,
  MODEL_NAME: requiredStringSchema,
  HEALTH_LIBRARY_URL: httpUrlSchema.default('https://connect.medlineplus.gov/service'),
  TRUSTED_PROXIES: proxyListSchema.default([]),
  ESTIMATE_RATE_LIMIT_PER_MINUTE: limitSchema.default(10),
  ESTIMATE_DAILY_LIMIT: limitSchema.default(1000),
});

export type Config = z.infer<typeof configSchema>;

/**
 * A blank variable counts as unset. The thrown error names each invalid variable but not its value,
 * which may be a secret.
 */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `  ${String(issue.path[0])} ${issue.message}`,
    );
    throw new Error(['Invalid environment variables (see .env.example):', ...messages].join('\n'));
  }
  return result.data;
}
