import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useRefusedCount } from '../../hooks/useSync';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Leads to "Not synced". Renders nothing unless the server has refused an edit. */
export function UnsyncedChangesNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const count = useRefusedCount();
  if (count === 0) {
    return null;
  }
  const label = t('refusedCount', { count });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('UnsyncedChanges')}
      className="mx-6 mb-3 min-h-11 flex-row items-center gap-2.5 rounded-xl bg-error-tint px-4 py-2 active:opacity-70">
      <Icon name="alert-circle" color="error" />
      <AppText variant="small" weight="bold" color="error" className="flex-1">
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color="error" />
    </Pressable>
  );
}
