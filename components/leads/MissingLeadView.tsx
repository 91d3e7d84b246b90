import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '../common/EmptyStateView';
import { StackScreen } from '../common/StackScreen';

export function MissingLeadView(): ReactElement {
  const { t } = useTranslation('leads');
  // After a deletion on this device the screen is already closing, and the message would flash.
  const isFocused = useIsFocused();

  return (
    <StackScreen title={t('details.title')}>
      {isFocused && (
        <EmptyStateView
          icon="person-remove-outline"
          title={t('details.missingTitle')}
          message={t('details.missingMessage')}
          className="flex-1"
        />
      )}
    </StackScreen>
  );
}
