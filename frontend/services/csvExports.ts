import { HttpStatusCode } from 'axios';

import { i18n } from '@/i18n';
import { useSessionStore } from '@/stores/sessionStore';
import { buildFileName } from '@/utils/documents/document';
import type { PeriodDates } from '@/utils/domain/reports';
import { formatPeriod } from '@/utils/formatting/reports';

import { ApiError } from './api/errors';
import type {
  ExportAttendanceData,
  ExportDistrictReturnData,
  ExportGranularity,
  Period,
} from './api/generated';
import { httpClient } from './api/httpClient';
import { getDeviceServices } from './device/deviceServices';
import { DownloadError } from './device/downloadError';
import type { FileDownload } from './device/types';
import { refreshAccount } from './session';

const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

type DownloadOptions = Pick<FileDownload, 'signal' | 'onProgress'>;

export interface ExportScope {
  schoolId: string;
  classId?: string;
  /** The name of the school or the class, for the file name. */
  name: string;
  period: Period;
  dates: PeriodDates;
}

/** Bypasses axios, which would hold a large school's term, about 90 MB, in memory. */
async function shareCsv(
  { url, query }: ExportAttendanceData | ExportDistrictReturnData,
  fileName: string,
  options: DownloadOptions,
): Promise<void> {
  const params = { ...query, language: i18n.language === 'fr' ? 'fr' : 'en' };
  try {
    await getDeviceServices().sharing.shareDownload({
      url: httpClient.getUri({ url, params }),
      headers: { Authorization: `Bearer ${useSessionStore.getState().token}` },
      fileName: `${fileName}.csv`,
      mimeType: 'text/csv',
      signature: UTF8_BYTE_ORDER_MARK,
      ...options,
    });
  } catch (error) {
    if (!(error instanceof DownloadError)) throw error;
    if (error.isTimeout) throw new ApiError('timeout');
    // The HTTP client ends the session if the Nipo server, and not a proxy, refuses the token.
    if (error.status === HttpStatusCode.Unauthorized) await refreshAccount();
    const isForbidden = error.status === HttpStatusCode.Forbidden;
    throw new ApiError(isForbidden ? 'forbidden' : 'download_failed', error.status);
  }
}

export function shareAttendanceExport(
  { schoolId, classId, name, period, dates }: ExportScope,
  granularity: ExportGranularity,
  options: DownloadOptions,
): Promise<void> {
  const query = {
    school_id: schoolId,
    class_id: classId,
    period,
    date: dates.start_date,
    granularity,
  };
  const title = i18n.t(`printing.csv.${granularity}.fileName`);
  const fileName = buildFileName(title, name, formatPeriod(period, dates));
  return shareCsv({ url: '/exports/attendance', query }, fileName, options);
}

export function shareMonthlyReturn(
  schoolId: string | undefined,
  month: PeriodDates,
  options: DownloadOptions,
): Promise<void> {
  const query = { school_id: schoolId, period: 'month', date: month.start_date } as const;
  return shareCsv(
    { url: '/exports/schools', query },
    buildFileName(i18n.t('printing.monthlyReturn.title'), formatPeriod('month', month)),
    options,
  );
}
