import { omitBy } from 'es-toolkit';
import { z } from 'zod';

import { oauthConfigSchema } from './oauth/oauth-config.ts';

const CUSTOMER_FORECAST_URL = 'https://customer-api.open-meteo.com/v1/forecast';
const CUSTOMER_ENSEMBLE_URL = 'https://customer-ensemble-api.open-meteo.com/v1/ensemble';

const countSchema = z.coerce.number().int().nonnegative();
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const variablesSchema = z
  .object({
    DATABASE_URL: z.string('Expected a postgresql:// URL').regex(/^postgres(?:ql)?:\/\//),
    HOST: z.string().optional(),
    PORT: countSchema.max(65_535).default(8787),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXY_COUNT: countSchema.default(0),
    RATE_LIMIT_PER_MINUTE: countSchema.positive().default(300),
    // 31 such days stay inside the 5 million monthly calls of the Professional plan.
    DAILY_UPSTREAM_BUDGET: countSchema.default(160_000),
    // A tenth of the budget. 50 cold routes of 100 km that share no cell cost about 4,000.
    DAILY_CLIENT_QUOTA: countSchema.positive().default(16_000),
    OPEN_METEO_API_KEY: z.string().optional(),
    OPEN_METEO_FORECAST_URL: httpUrlSchema.default(CUSTOMER_FORECAST_URL),
    OPEN_METEO_ENSEMBLE_URL: httpUrlSchema.default(CUSTOMER_ENSEMBLE_URL),
    OPEN_METEO_CONCURRENCY_PER_ENDPOINT: countSchema.positive().default(1),
    OPEN_METEO_TIMEOUT_MILLISECONDS: countSchema.positive().max(8000).default(7000),
  })
  .refine(
    (variables) =>
      variables.OPEN_METEO_API_KEY !== undefined ||
      (variables.OPEN_METEO_FORECAST_URL !== CUSTOMER_FORECAST_URL &&
        variables.OPEN_METEO_ENSEMBLE_URL !== CUSTOMER_ENSEMBLE_URL),
    { path: ['OPEN_METEO_API_KEY'], error: "Required for Open-Meteo's customer hosts" },
  );

const configSchema = variablesSchema.and(oauthConfigSchema.transform((oauth) => ({ oauth })));

export type Environment = Record<string, string | undefined>;
export type Config = z.infer<typeof configSchema>;

/** Throws one line that names every invalid variable, and none of their values. */
export function parseConfig(environment: Environment): Config {
  const result = configSchema.safeParse(omitBy(environment, (value) => value === ''));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}
