import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '../../components/common/PageTitle';
import { TabScreen } from '../../components/common/TabScreen';

export function AgentProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen>
      <PageTitle title={t('tabs.profile')} />
    </TabScreen>
  );
}
