const AUTH_REDIRECT_PATTERN = /^[\w.]+:\/\/?oauthredirect\b/;

/** Android also delivers a platform sign-in's redirect as a deep link, which is not a route. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return AUTH_REDIRECT_PATTERN.test(path) ? null : path;
}
