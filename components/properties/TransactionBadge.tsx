import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';

/** Sits in the top left corner of a card's photo. */
export function TransactionBadge({
  transaction,
}: Pick<Property, 'transaction'>): ReactElement | null {
  const { t } = useTranslation();
  if (transaction === null) return null;
  return (
    <View className="absolute left-4 top-4 rounded-full bg-card px-3 py-1.5">
      <AppText variant="caption" weight="bold">
        {t(`transaction.${transaction}`)}
      </AppText>
    </View>
  );
}
