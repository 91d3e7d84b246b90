import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../common/Notice';
import { SignOutDialog } from './SignOutDialog';

/** Explains a sign-in that the server asked for, and offers to erase the account's local data. */
export function ExpiredSessionNotice({ unsyncedCount }: { unsyncedCount: number }): ReactElement {
  const { t } = useTranslation('auth');
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    unsyncedCount > 0 ? t('expired.unsynced', { count: unsyncedCount }) : t('expired.message');

  return (
    <>
      <Notice
        tone="warning"
        message={message}
        action={{ label: t('expired.signOut'), onPress: () => setIsConfirming(true) }}
      />
      <SignOutDialog
        isVisible={isConfirming}
        unsyncedCount={unsyncedCount}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
