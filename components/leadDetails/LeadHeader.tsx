import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatLocalDate } from '../../utils/dateFormat';
import type { Lead } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { PendingMark } from '../sync/PendingMark';

export function LeadHeader({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const locale = useFormatLocale();
  const date = formatLocalDate(new Date(lead.createdAt), 'date', locale);

  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={lead.name} size={64} />
      <View className="flex-1">
        <AppText variant="title" role="heading">
          {lead.name}
        </AppText>
        <AppText variant="small" weight="semibold">
          {t(`common:interest.${lead.interest}`)}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('details.addedOn', { date })}
        </AppText>
      </View>
      <PendingMark recordId={lead.id} />
    </View>
  );
}
