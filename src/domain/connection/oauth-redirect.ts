/** Strava checks the host against the registered callback domain, and always allows `localhost`. */
export const OAUTH_REDIRECT_URL = 'ridevane://localhost/oauth';

export function isOAuthRedirect(url: string): boolean {
  return url.startsWith(OAUTH_REDIRECT_URL);
}
