import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lead } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';

export function LeadFooterActions({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation(['leads', 'shortlists']);
  const navigation = useNavigation();
  const onlyPropertyId = lead.propertyIds.length === 1 ? lead.propertyIds[0] : undefined;

  return (
    <>
      <ActionButton
        variant="outline"
        size="small"
        label={t('shortlists:create')}
        onPress={() => navigation.navigate('ShortlistForm', { leadId: lead.id })}
        className="flex-1 self-stretch"
      />
      <ActionButton
        size="small"
        label={t('visits.schedule')}
        onPress={() =>
          navigation.navigate('VisitForm', { leadId: lead.id, propertyId: onlyPropertyId })
        }
        className="flex-1 self-stretch"
      />
    </>
  );
}
