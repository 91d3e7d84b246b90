/** Drops the scheme, as a browser's address bar does. For display only. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
