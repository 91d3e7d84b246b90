import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../components/common/FloatingButton';
import { PageTitle } from '../../components/common/PageTitle';
import { TabScreen } from '../../components/common/TabScreen';
import { NoLeadsView } from '../../components/leads/NoLeadsView';
import { SearchableLeadList } from '../../components/leads/SearchableLeadList';
import { UnsyncedChangesNotice } from '../../components/sync/UnsyncedChangesNotice';
import { useRecords } from '../../hooks/useRecords';
import type { TabScreenProps } from '../../navigation/routes';

export function LeadListScreen({ navigation }: TabScreenProps<'Leads'>): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const hasLeads = useRecords('lead').length > 0;
  const [resetCount, setResetCount] = useState(0);

  return (
    <TabScreen>
      <PageTitle title={t('common:tabs.leads')} />
      <UnsyncedChangesNotice />
      {hasLeads ? (
        <>
          <SearchableLeadList key={resetCount} onReset={() => setResetCount(resetCount + 1)} />
          <FloatingButton label={t('addLead')} onPress={() => navigation.navigate('LeadForm')} />
        </>
      ) : (
        <NoLeadsView />
      )}
    </TabScreen>
  );
}
