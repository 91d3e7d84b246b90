import type { UploadFile } from '../device/deviceServices';
import type { DoorfolioApi, LeadImportField, LeadImportReport } from './generated';
import { uploadFile } from './uploads';

interface LeadFileUpload {
  file: UploadFile;
  dryRun: boolean;
  /** Omitted to let the server map the columns by their headers. */
  columnFields?: LeadImportField[];
}

export function uploadLeadFile(
  api: DoorfolioApi,
  { file, ...query }: LeadFileUpload
): Promise<LeadImportReport> {
  return uploadFile({ file }, (options) => api.importLeads({ ...options, query }));
}
