import { HttpStatusCode } from 'axios';

import { i18n } from '@/i18n';
import { useSessionStore } from '@/stores/sessionStore';
import { buildFileName } from '@/utils/documents/document';
import { formatPeriod, type PeriodDates } from '@/utils/domain/reports';

import { ApiError } from './api/errors';
import type { ExportAttendanceData, ExportGranularity, Period } from './api/generated';
import { httpClient } from './api/httpClient';
import { getDeviceServices } from './device/deviceServices';
import { DownloadError } from './device/downloadError';
import type { FileDownload } from './device/types';
import { refreshAccount } from './session';

const EXPORT_PATH: ExportAttendanceData['url'] = '/exports/attendance';
const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

export interface ExportScope {
  schoolId: string;
  classId?: string;
  /** The name of the school or the class, for the file name. */
  name: string;
  period: Period;
  dates: PeriodDates;
}

/** Bypasses axios, which would hold a large school's term, about 90 MB, in memory. */
export async function shareAttendanceExport(
  { schoolId, classId, name, period, dates }: ExportScope,
  granularity: ExportGranularity,
  options: Pick<FileDownload, 'signal' | 'onProgress'>,
): Promise<void> {
  const params: ExportAttendanceData['query'] = {
    school_id: schoolId,
    class_id: classId,
    period,
    date: dates.start_date,
    granularity,
    language: i18n.language === 'fr' ? 'fr' : 'en',
  };
  const title = i18n.t(`printing.csv.${granularity}.fileName`);
  try {
    await getDeviceServices().sharing.shareDownload({
      url: httpClient.getUri({ url: EXPORT_PATH, params }),
      headers: { Authorization: `Bearer ${useSessionStore.getState().token}` },
      fileName: `${buildFileName(title, name, formatPeriod(period, dates))}.csv`,
      mimeType: 'text/csv',
      signature: UTF8_BYTE_ORDER_MARK,
      ...options,
    });
  } catch (error) {
    if (!(error instanceof DownloadError)) throw error;
    // The HTTP client ends the session if the Nipo server, and not a proxy, refuses the token.
    if (error.status === HttpStatusCode.Unauthorized) await refreshAccount();
    const isForbidden = error.status === HttpStatusCode.Forbidden;
    throw new ApiError(isForbidden ? 'forbidden' : 'download_failed', error.status);
  }
}
