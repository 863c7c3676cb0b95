import { i18n } from '@/i18n';
import limits from '@/services/api/generated/limits.json';
import type { ImportKind } from '@/utils/domain/imports';

import { ApiError } from './api/errors';
import type { ImportField } from './api/generated';
import { httpClient } from './api/httpClient';
import { getDeviceServices } from './device/deviceServices';
import type { PickedFile } from './device/types';

const BASE_TIMEOUT_MS = 60_000;
/** 64 kbit/s, the upload speed of a 2G link. */
const MIN_BYTES_PER_MS = 8;

const PATHS: Record<ImportKind, string> = {
  pupils: '/pupils/import',
  staff: '/members/import',
  timetable: '/slots/import',
};

interface ImportRequest {
  kind: ImportKind;
  file: PickedFile;
  /** The form's other fields. A value that is not a string is sent as JSON. */
  fields: object;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** The generated client accepts only a Blob, and React Native uploads a file from its URI. */
export async function uploadImport<Result>(request: ImportRequest): Promise<Result> {
  const { kind, file, fields, onProgress } = request;
  if (file.sizeBytes > limits.max_file_bytes) throw new ApiError('file_too_large');

  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    body.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  file.appendTo(body, 'file');

  onProgress(0);
  const response = await httpClient.post<Result>(PATHS[kind], body, {
    responseType: 'json',
    timeout: BASE_TIMEOUT_MS + Math.ceil(file.sizeBytes / MIN_BYTES_PER_MS),
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}

/** The label of each field is a header that the server recognizes. */
export function shareImportTemplate(kind: ImportKind, fields: ImportField[]): Promise<void> {
  const headers = fields.map((field) => i18n.t(`imports.fields.${field}`));
  return getDeviceServices().sharing.shareFile({
    fileName: i18n.t(`imports.${kind}.templateFileName`),
    mimeType: 'text/csv',
    // Excel needs the byte-order mark to read UTF-8, and splits on the separator of its language.
    content: `\ufeff${headers.join(i18n.language === 'fr' ? ';' : ',')}\r\n`,
  });
}
