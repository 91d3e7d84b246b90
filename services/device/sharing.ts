import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './deviceServices';

export const sharing: Sharing = {
  async shareLink({ url, message }) {
    // Android drops Share's `url` option, so the link is part of the message.
    const { action } = await Share.share({ message: message ? `${message}\n${url}` : url });
    return action === Share.sharedAction;
  },

  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
