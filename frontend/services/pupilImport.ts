import { i18n } from '@/i18n';
import limits from '@/services/api/generated/limits.json';
import { formatImportField, IMPORT_FIELDS } from '@/utils/domain/importFields';

import { ApiError } from './api/errors';
import type { DateOrder, PupilImport } from './api/generated';
import { httpClient } from './api/httpClient';
import { getDeviceServices } from './device/deviceServices';
import type { PickedFile } from './device/types';

const BASE_TIMEOUT_MS = 60_000;
/** 64 kbit/s, the upload speed of a 2G link. */
const MIN_BYTES_PER_MS = 8;

export interface ImportRequest {
  classId: string;
  file: PickedFile;
  dateOrder?: DateOrder;
  isDryRun: boolean;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** The generated client accepts only a Blob, and React Native uploads a file from its URI. */
export async function uploadPupilList(request: ImportRequest): Promise<PupilImport> {
  const { classId, file, dateOrder, isDryRun, onProgress } = request;
  if (file.sizeBytes > limits.max_file_bytes) throw new ApiError('file_too_large');

  const body = new FormData();
  body.append('class_id', classId);
  body.append('dry_run', String(isDryRun));
  if (dateOrder) body.append('date_order', dateOrder);
  file.appendTo(body, 'file');

  onProgress(0);
  const response = await httpClient.post<PupilImport>('/pupils/import', body, {
    responseType: 'json',
    timeout: BASE_TIMEOUT_MS + Math.ceil(file.sizeBytes / MIN_BYTES_PER_MS),
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}

export function shareImportTemplate(): Promise<void> {
  // Excel needs the byte-order mark to read UTF-8, and splits on the separator of its language.
  const header = IMPORT_FIELDS.map(formatImportField).join(i18n.language === 'fr' ? ';' : ',');
  return getDeviceServices().sharing.shareFile({
    fileName: i18n.t('imports.templateFileName'),
    mimeType: 'text/csv',
    content: `\ufeff${header}\r\n`,
  });
}
