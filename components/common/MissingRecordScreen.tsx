import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from './EmptyStateView';
import { StackScreen } from './StackScreen';

interface MissingRecordScreenProps {
  headerTitle: string;
  title: string;
}

/** Replaces the screen of a record that no longer exists. */
export function MissingRecordScreen({
  headerTitle,
  title,
}: MissingRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // After a deletion on this device the screen is already closing, and the message would flash.
  const isFocused = useIsFocused();

  return (
    <StackScreen title={headerTitle}>
      {isFocused && (
        <EmptyStateView
          icon="trash-outline"
          title={title}
          message={t('missingRecord')}
          action={{ label: t('actions.close'), onPress: navigation.goBack }}
          className="flex-1"
        />
      )}
    </StackScreen>
  );
}
