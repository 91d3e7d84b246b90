import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './deviceServices';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: file providers label CSV and vCard files with inconsistent MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }

    // Android refuses to send a multipart file that has no content type.
    const type = asset.mimeType ?? 'application/octet-stream';
    return {
      name: asset.name,
      sizeBytes: asset.size ?? null,
      file: { uri: asset.uri, name: asset.name, type },
    };
  },
};
