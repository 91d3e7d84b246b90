import round from 'lodash/round';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BYTES_PER_MEGABYTE } from '../../constants/fileSizes';
import { useToday } from '../useCurrentTime';
import { useOnlineAction, type OnlineAction } from '../useOnlineAction';
import { useServerFileSharing } from '../useServerFileSharing';
import { useStableCallback } from '../useStableCallback';
import { useSyncActions } from '../useSync';

interface DataExport extends OnlineAction<[includePhotos: boolean]> {
  /** The archive is streamed, so its total size is unknown. */
  receivedMegabytes: number;
  cancel: () => void;
}

export function useDataExport(): DataExport {
  const { t } = useTranslation('transfer');
  const shareServerFile = useServerFileSharing();
  const { syncNow } = useSyncActions();
  const today = useToday();
  const [receivedMegabytes, setReceivedMegabytes] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);

  const action = useOnlineAction(async (includePhotos: boolean) => {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    setReceivedMegabytes(0);
    await syncNow();
    await shareServerFile({
      path: `/export?includePhotos=${includePhotos}`,
      fileName: `doorfolio-${today}.zip`,
      mimeType: 'application/zip',
      title: t('export.title'),
      signal: abortController.signal,
      onProgress: ({ receivedBytes }) =>
        setReceivedMegabytes(round(receivedBytes / BYTES_PER_MEGABYTE, 1)),
    });
  });

  const cancel = useStableCallback(() => abortControllerRef.current?.abort());
  // Leaving the screen cancels, so that no share sheet opens over another screen.
  useEffect(() => cancel, [cancel]);

  return { ...action, receivedMegabytes, cancel };
}
