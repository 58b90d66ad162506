/** Exactly one leading slash: the router opens `//host` and `scheme:` addresses outside the app. */
const IN_APP_PATH_PATTERN = /^\/(?!\/)[\w\-./()?=&%]*$/;

/** `next` can come from any deep link. Returns null unless it is the path of another screen. */
export function parseNextPath(next: unknown): string | null {
  if (typeof next !== 'string' || next.startsWith('/paywall')) return null;
  return IN_APP_PATH_PATTERN.test(next) ? next : null;
}
