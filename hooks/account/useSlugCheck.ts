import { useEffect, useState } from 'react';

import { isValidSlug } from '../../utils/account/slug';
import { useDebouncedValue } from '../useDebouncedValue';
import { useApi } from '../useServices';
import { useIsOnline } from '../useSync';

const DEBOUNCE_DELAY_MS = 400;

export type SlugCheckStatus = 'checking' | 'available' | 'taken' | 'offline' | 'failed';

/** Asks the server whether `slug` is free once typing pauses. Null for a malformed slug. */
export function useSlugCheck(slug: string): SlugCheckStatus | null {
  const api = useApi();
  const isOnline = useIsOnline();
  const debouncedSlug = useDebouncedValue(slug, DEBOUNCE_DELAY_MS);
  const [result, setResult] = useState<{ slug: string; status: SlugCheckStatus } | null>(null);

  // isOnline is a dependency so that a failed check runs again on reconnect.
  useEffect(() => {
    if (!isValidSlug(debouncedSlug)) return;
    let isLatestRequest = true;

    function storeStatus(status: SlugCheckStatus): void {
      if (isLatestRequest) setResult({ slug: debouncedSlug, status });
    }

    api.checkSlug({ path: { slug: debouncedSlug } }).then(
      ({ data }) => storeStatus(data.available ? 'available' : 'taken'),
      () => storeStatus('failed')
    );
    return () => {
      isLatestRequest = false;
    };
  }, [api, debouncedSlug, isOnline]);

  if (!isValidSlug(slug)) return null;
  if (!isOnline) return 'offline';
  return result?.slug === slug ? result.status : 'checking';
}
