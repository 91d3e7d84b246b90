import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { EmptyStateView } from '../../components/common/EmptyStateView';
import { FormError } from '../../components/common/FormError';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { ColumnMappingSection } from '../../components/transfer/ColumnMappingSection';
import { ImportCounts } from '../../components/transfer/ImportCounts';
import { ImportFileCard } from '../../components/transfer/ImportFileCard';
import { ImportNotices } from '../../components/transfer/ImportNotices';
import { InvalidRowsSection } from '../../components/transfer/InvalidRowsSection';
import { SampleLeadsSection } from '../../components/transfer/SampleLeadsSection';
import { useLeadImport } from '../../hooks/leads/useLeadImport';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import type { ScreenProps } from '../../navigation/routes';
import { showSuccessToast } from '../../services/toast';
import { formatNumber } from '../../utils/numberFormat';

export function LeadImportScreen({ navigation }: ScreenProps<'LeadImport'>): ReactElement {
  const { t } = useTranslation('transfer');
  const locale = useFormatLocale();
  const leadImport = useLeadImport((count) => {
    showSuccessToast(t('import.imported', { count, formattedCount: formatNumber(count, locale) }));
    if (navigation.isFocused()) {
      navigation.navigate('Tabs', { screen: 'Leads' }, { pop: true });
    }
  });
  const { preview, isBusy } = leadImport;

  if (preview === null) {
    const footer = (
      <View className="flex-1 gap-2">
        <FormError message={leadImport.fileErrorMessage} />
        <ActionButton
          label={t('import.chooseFile')}
          icon="document-attach-outline"
          isLoading={isBusy}
          onPress={leadImport.chooseFile}
        />
      </View>
    );

    return (
      <ScrollScreen title={t('import.title')} footer={footer}>
        <EmptyStateView
          icon="people-outline"
          title={t('import.introTitle')}
          message={t('import.introMessage')}
          className="-mx-6 grow"
        />
      </ScrollScreen>
    );
  }

  const { document, report } = preview;
  const submitButton = (
    <ActionButton
      className="flex-1"
      label={t('import.submit', {
        count: report.newCount,
        formattedCount: formatNumber(report.newCount, locale),
      })}
      isLoading={isBusy}
      isDisabled={report.newCount === 0}
      onPress={leadImport.importLeads}
    />
  );

  return (
    <ScrollScreen title={t('import.title')} footer={submitButton}>
      <ImportFileCard
        fileName={document.name}
        isDisabled={isBusy}
        onChange={leadImport.chooseFile}
      />
      {report.mappingError === null && <ImportCounts report={report} />}
      <ImportNotices report={report} />
      {report.newCount > 0 && <SampleLeadsSection leads={report.sampleLeads} />}
      {report.mappingError === null && report.invalidRows.length > 0 && (
        <InvalidRowsSection rows={report.invalidRows} />
      )}
      {report.columns.length > 0 && (
        <ColumnMappingSection
          columns={report.columns}
          isDisabled={isBusy}
          onChange={leadImport.changeColumnField}
        />
      )}
    </ScrollScreen>
  );
}
