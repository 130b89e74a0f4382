export interface ConsentChoice {
  decision?: 'authorize' | 'deny';
  /** The boxes that stay checked. By default, all the requested scopes. */
  scopes?: string[];
}

/** Submits a fake platform's consent form, and returns the URL that it redirects to. */
export async function submitConsent(authorizationUrl: string, choice: ConsentChoice = {}) {
  const requestedScopes = new URL(authorizationUrl).searchParams.get('scope')?.split(',') ?? [];
  const { decision = 'authorize', scopes = requestedScopes } = choice;
  const body = new URLSearchParams({ decision });
  for (const scope of scopes) body.append('scope', scope);
  const response = await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' });
  const redirectUrl = response.headers.get('location');
  if (redirectUrl === null) throw new Error(`The consent form returned status ${response.status}.`);
  return redirectUrl;
}
