import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { EmptyStateView } from '../../components/common/EmptyStateView';
import { FormError } from '../../components/common/FormError';
import { MenuCard } from '../../components/common/MenuCard';
import { Notice } from '../../components/common/Notice';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useDataExport } from '../../hooks/account/useDataExport';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useUnsyncedCount } from '../../hooks/useSync';
import { formatNumber } from '../../utils/numberFormat';

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const locale = useFormatLocale();
  const unsyncedCount = useUnsyncedCount();
  const { run, cancel, isRunning, error, receivedMegabytes } = useDataExport();
  const [includePhotos, setIncludePhotos] = useState(false);

  const footer = (
    <View className="flex-1 gap-2">
      {isRunning && (
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="label" className="shrink">
            {t('export.progress', { megabytes: formatNumber(receivedMegabytes, locale) })}
          </AppText>
          <ActionButton
            variant="text"
            size="small"
            label={t('common:actions.cancel')}
            onPress={cancel}
          />
        </View>
      )}
      <FormError message={error?.message} />
      <ActionButton
        label={t('export.submit')}
        icon="download-outline"
        isLoading={isRunning}
        onPress={() => run(includePhotos)}
      />
    </View>
  );

  return (
    <ScrollScreen title={t('export.title')} footer={footer}>
      <EmptyStateView
        icon="archive-outline"
        title={t('export.introTitle')}
        message={t('export.introMessage')}
        className="-mx-6 -my-8"
      />
      <MenuCard>
        <SwitchRow
          label={t('export.includePhotos')}
          description={t('export.includePhotosHint')}
          value={includePhotos}
          onChange={setIncludePhotos}
        />
      </MenuCard>
      {unsyncedCount > 0 && (
        <Notice tone="warning" message={t('export.unsynced', { count: unsyncedCount })} />
      )}
    </ScrollScreen>
  );
}
