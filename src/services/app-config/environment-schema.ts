import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'Expected an https:// URL.' });
const priceSchema = z.coerce.number('Expected an amount such as 29.99.').positive();
const MAPBOX_TOKEN_MESSAGE = 'Expected a public Mapbox token, which starts with "pk.".';

const environmentSchema = z.object({
  EXPO_PUBLIC_SERVER_URL: httpsUrlSchema.transform((url) => url.replace(/\/$/, '')),
  // Anyone can read the bundle, so a secret ("sk.") token must not pass.
  EXPO_PUBLIC_MAPBOX_TOKEN: z.string(MAPBOX_TOKEN_MESSAGE).startsWith('pk.', MAPBOX_TOKEN_MESSAGE),
  EXPO_PUBLIC_CURRENCY: z
    .string()
    .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as EUR.')
    .default('USD'),
  EXPO_PUBLIC_WEEKLY_PRICE: priceSchema.default(1.99),
  EXPO_PUBLIC_YEARLY_PRICE: priceSchema.default(29.99),
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema.nullable().default(null),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: httpsUrlSchema.nullable().default(null),
});

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function parseEnvironment(environment: Record<string, unknown>) {
  const result = environmentSchema.safeParse(omitBy(environment, (value) => value === ''));
  if (result.success) return result.data;
  throw new Error(
    `Invalid app configuration (see .env.example):\n${z.prettifyError(result.error)}`,
  );
}
