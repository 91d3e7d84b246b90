import { useCallback, useMemo } from 'react';

import { selectSyncState } from '../sync/syncState';
import {
  buildMediaUrl,
  buildProfileUrl,
  buildPropertyUrl,
  buildShortlistUrl,
  type MediaWidth,
} from '../utils/publicUrls';
import { getAgent } from '../utils/recordMaps';
import type { Property, Shortlist } from '../utils/records';
import { useCacheState } from './useAppData';
import { useServices } from './useServices';

interface PublicUrls {
  baseUrl: string;
  profileUrl: string;
  getPropertyUrl: (property: Pick<Property, 'slug'>) => string;
  getShortlistUrl: (shortlist: Pick<Shortlist, 'token'>) => string;
}

/** A cached `publicUrl` goes stale when the agent's slug or the base URL changes; these do not. */
export function usePublicUrls(): PublicUrls {
  const agentSlug = useCacheState((state) => getAgent(state.records).slug);
  const baseUrl = useCacheState(
    (state) =>
      selectSyncState(state)?.publicBaseUrl ??
      getAgent(state.records).publicUrl.replace(`/@${agentSlug}`, '')
  );
  return useMemo(
    () => ({
      baseUrl,
      profileUrl: buildProfileUrl(baseUrl, agentSlug),
      getPropertyUrl: ({ slug }) => buildPropertyUrl(baseUrl, agentSlug, slug),
      getShortlistUrl: ({ token }) => buildShortlistUrl(baseUrl, token),
    }),
    [baseUrl, agentSlug]
  );
}

/** A cached `url` goes stale when the server's address changes, so images use the storage key. */
export function useMediaUrl(): (storageKey: string, width?: MediaWidth) => string {
  const { apiBaseUrl } = useServices();
  return useCallback(
    (storageKey, width) => buildMediaUrl(apiBaseUrl, storageKey, width),
    [apiBaseUrl]
  );
}
