import { i18n } from '@/i18n';
import type { RosterEnrollment, School } from '@/services/api/generated';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import { formatWeekday } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

import { buildDocument, type HtmlDocument } from './document';
import { markup } from './markup';
import { buildPupilColumns } from './registerColumns';
import { buildTableSection } from './sections';

const LESSON_COUNT = 8;
// In millimetres.
const MARK_COLUMNS_WIDTH = 100;
const EMPTY_ROWS = [null, null, null];
const LESSON_FIELDS = ['time', 'subject', 'initials'] as const;

interface BlankRegisterData {
  school: School;
  className: string;
  pupils: RosterEnrollment[];
  updatedAt: number;
}

/** The registers of a week, or none for a school that takes the roll by lesson. */
function listRegisterLabels(school: School): string[] {
  const period = school.roll_mode_periods?.at(-1);
  if (!period || period.roll_mode === 'lesson') return [];
  const times = period.register_times;
  if (period.roll_mode === 'daily')
    return times.morning_weekdays.map((weekday) => formatWeekday(weekday, 'short'));
  return SCHOOL_WEEKDAYS.flatMap((weekday) =>
    (['morning', 'afternoon'] as const)
      .filter((kind) => times[`${kind}_weekdays`].includes(weekday))
      .map((kind) => `${formatWeekday(weekday, 'short')} ${i18n.t(`registers.shortKind.${kind}`)}`),
  );
}

export function buildBlankRegisterDocument(data: BlankRegisterData): HtmlDocument {
  const { t } = i18n;
  const { school, className, pupils, updatedAt } = data;
  const pupilColumns = buildPupilColumns(67);
  const registerLabels = listRegisterLabels(school);
  const isWeekly = registerLabels.length > 0;
  const labels = isWeekly
    ? registerLabels
    : Array.from({ length: LESSON_COUNT }, (_, index) => String(index + 1));
  const lessonColumns = labels.map((label) => ({
    label,
    width: MARK_COLUMNS_WIDTH / labels.length,
    className: 'centered',
    renderCell: () => null,
  }));
  const weekRow = markup`
    <td colspan="${pupilColumns.length + lessonColumns.length}">
      <b class="date-field">${t('registers.weekOf')}</b>
    </td>`;
  const lessonRows = LESSON_FIELDS.map(
    (field) => markup`
      <td class="number" colspan="${pupilColumns.length}">
        ${field === 'time' && markup`<b class="date-field">${t('printing.registers.date')}</b>`}
        ${t(`printing.registers.${field}`)}
      </td>
      ${lessonColumns.map(() => markup`<td></td>`)}`,
  );

  return buildDocument({
    title: t('printing.registers.blankTitle'),
    subject: className,
    details: joinDetails(school.name, t('common.pupilCount', { count: pupils.length })),
    orientation: 'portrait',
    updatedAt,
    sections: [
      buildTableSection([...pupils, ...EMPTY_ROWS], [...pupilColumns, ...lessonColumns], {
        className: 'grid',
        extraHeaderRows: isWeekly ? [weekRow] : lessonRows,
        minRowHeight: 6,
      }),
    ],
    note: t('printing.registers.blankNote'),
    styles: markup`.date-field { float: left; width: 55mm; border-bottom: 0.3mm dotted; text-align: left; }`,
  });
}
