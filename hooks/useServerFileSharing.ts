import { downloadApiFile, type Download } from '../services/api/downloads';
import { useAccount } from './useAppData';
import { useServices } from './useServices';
import { useStableCallback } from './useStableCallback';

interface ServerFile extends Omit<Download, 'url' | 'token'> {
  /** The API path and query, such as `/export?includePhotos=true`. */
  path: string;
  mimeType: string;
  /** The title of the share sheet. */
  title: string;
}

/** Returns a function that downloads a file from the API and opens the share sheet for it. */
export function useServerFileSharing(): (file: ServerFile) => Promise<void> {
  const { apiBaseUrl, fileDownloads, sharing } = useServices();
  const { token } = useAccount();

  return useStableCallback(async ({ path, mimeType, title, ...download }: ServerFile) => {
    const uri = await downloadApiFile(fileDownloads, {
      ...download,
      url: apiBaseUrl + path,
      token,
    });
    if (uri !== null) {
      await sharing.shareFile({ uri, mimeType, title });
    }
  });
}
