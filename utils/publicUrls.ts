export type MediaWidth = 480 | 768 | 960 | 1600;

export function buildProfileUrl(baseUrl: string, agentSlug: string): string {
  return `${baseUrl}/@${agentSlug}`;
}

export function buildPropertyUrl(baseUrl: string, agentSlug: string, propertySlug: string): string {
  return `${buildProfileUrl(baseUrl, agentSlug)}/${propertySlug}`;
}

export function buildShortlistUrl(baseUrl: string, token: string): string {
  return `${baseUrl}/s/${token}`;
}

/** Returns the JPEG's URL, or with `width` the URL of its WebP variant. */
export function buildMediaUrl(baseUrl: string, storageKey: string, width?: MediaWidth): string {
  const fileKey = width ? storageKey.replace(/\.jpg$/, `-${width}.webp`) : storageKey;
  return `${baseUrl}/media/${fileKey}`;
}

/** Marks the agent's own visit, which statistics do not count. Never share the result. */
export function addPreviewParameter(pageUrl: string): string {
  return `${pageUrl}?preview=1`;
}

/** Drops the scheme, as a browser's address bar does. For display only. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
