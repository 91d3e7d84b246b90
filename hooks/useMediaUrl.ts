import { useCallback } from 'react';

import { buildMediaUrl, type MediaWidth } from '../utils/publicUrls';
import { useServices } from './useServices';

/** A cached `url` goes stale when the server's address changes, so images use the storage key. */
export function useMediaUrl(): (storageKey: string, width?: MediaWidth) => string {
  const { apiBaseUrl } = useServices();
  return useCallback(
    (storageKey, width) => buildMediaUrl(apiBaseUrl, storageKey, width),
    [apiBaseUrl]
  );
}
