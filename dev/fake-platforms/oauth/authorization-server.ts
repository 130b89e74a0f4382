import { randomBytes } from 'node:crypto';

import { z } from 'zod';

import type { Clock } from '@/services/clock';

export const CLIENT_ID = '1234';
export const CLIENT_SECRET = 'development-only';

export const clientCredentialsSchema = z.object({
  client_id: z.literal(CLIENT_ID),
  client_secret: z.literal(CLIENT_SECRET),
});

export const formSchema = z.record(z.string(), z.string()).default({});

interface Consent {
  scopes: string[];
  redirectUrl: string;
  /** The status with which every API request of this grant fails, as chosen on the consent page. */
  failureStatus: number | null;
}

export interface Grant extends Consent {
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

const generateToken = () => randomBytes(20).toString('hex');

export type AuthorizationServer = ReturnType<typeof createAuthorizationServer>;

export function createAuthorizationServer(clock: Clock, tokenLifetimeS: number) {
  const consentsByCode = new Map<string | undefined, Consent>();
  const grants = new Set<Grant>();

  const generateTokens = () => ({
    accessToken: generateToken(),
    refreshToken: generateToken(),
    expiresAt: clock.now() + tokenLifetimeS * 1000,
  });

  return {
    /** Clearing it simulates a rider who removes the app on the platform's website. */
    grants,

    issueCode: (consent: Consent) => {
      const code = generateToken();
      consentsByCode.set(code, consent);
      return code;
    },

    /** A code works once. */
    redeemCode: (code: string | undefined) => {
      const consent = consentsByCode.get(code);
      consentsByCode.delete(code);
      return consent;
    },

    createGrant: (consent: Consent) => {
      const grant = { ...consent, ...generateTokens() };
      grants.add(grant);
      return grant;
    },

    findGrantByHeader: (authorizationHeader: string | undefined) =>
      [...grants].find(
        ({ accessToken, expiresAt }) =>
          authorizationHeader === `Bearer ${accessToken}` && expiresAt > clock.now(),
      ),

    findGrantByRefreshToken: (token: string | undefined) =>
      [...grants].find(({ refreshToken }) => refreshToken === token),

    rotateTokens: (grant: Grant) => Object.assign(grant, generateTokens()),

    revokeToken: (token: string | undefined) => {
      for (const grant of grants) {
        if (grant.accessToken === token || grant.refreshToken === token) grants.delete(grant);
      }
    },
  };
}
