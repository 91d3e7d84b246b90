import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BYTES_PER_MEGABYTE, MAX_IMPORT_MEGABYTES } from '../../constants/fileSizes';
import type { LeadImportField, LeadImportReport } from '../../services/api/generated';
import { uploadLeadFile } from '../../services/api/leadImport';
import type { PickedDocument } from '../../services/device/deviceServices';
import { showErrorToast, showFailureToast } from '../../services/toast';
import { useOnlineAction } from '../useOnlineAction';
import { useApi, useServices } from '../useServices';
import { useSyncActions } from '../useSync';

interface ImportPreview {
  document: PickedDocument;
  report: LeadImportReport;
}

interface LeadImport {
  preview: ImportPreview | null;
  isBusy: boolean;
  fileErrorMessage: string | undefined;
  chooseFile: () => void;
  changeColumnField: (columnIndex: number, field: LeadImportField) => void;
  importLeads: () => void;
}

export function useLeadImport(onImported: (leadCount: number) => void): LeadImport {
  const { t } = useTranslation('transfer');
  const { documentPicker } = useServices();
  const api = useApi();
  const { syncNow } = useSyncActions();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  async function loadPreview(
    document: PickedDocument,
    columnFields?: LeadImportField[]
  ): Promise<void> {
    const report = await uploadLeadFile(api, { file: document.file, dryRun: true, columnFields });
    setPreview({ document, report });
  }

  const fileChoice = useOnlineAction(async () => {
    const document = await documentPicker.pickDocument();
    if (document === null) return;
    if ((document.sizeBytes ?? 0) > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
      showErrorToast(t('import.tooLarge', { limit: MAX_IMPORT_MEGABYTES }));
      return;
    }
    setPreview(null);
    await loadPreview(document);
  });

  const mappingChange = useOnlineAction(
    async (columnIndex: number, field: LeadImportField) => {
      if (preview === null) return;
      const columnFields = getColumnFields(preview.report);
      columnFields[columnIndex] = field;
      await loadPreview(preview.document, columnFields);
    },
    { onError: showFailureToast }
  );

  const submission = useOnlineAction(
    async () => {
      if (preview === null) return;
      const report = await uploadLeadFile(api, {
        file: preview.document.file,
        dryRun: false,
        columnFields: getColumnFields(preview.report),
      });
      void syncNow();
      onImported(report.newCount);
    },
    { onError: showFailureToast }
  );

  return {
    preview,
    isBusy: fileChoice.isRunning || mappingChange.isRunning || submission.isRunning,
    fileErrorMessage: fileChoice.error?.message,
    chooseFile: fileChoice.run,
    changeColumnField: mappingChange.run,
    importLeads: submission.run,
  };
}

function getColumnFields(report: LeadImportReport): LeadImportField[] {
  return report.columns.map((column) => column.field);
}
