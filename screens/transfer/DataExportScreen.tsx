import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/common/StackScreen';

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation();
  return <StackScreen title={t('tabs.profile')} />;
}
