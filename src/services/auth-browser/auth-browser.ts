export interface AuthBrowser {
  redirectUrl: string;
  /** Resolves to the URL that the page redirected to, or to null if the rider closed the page. */
  openAuthSession: (authorizationUrl: string) => Promise<string | null>;
}
