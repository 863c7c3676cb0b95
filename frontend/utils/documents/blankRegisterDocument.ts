import { i18n } from '@/i18n';
import type { RosterEnrollment, School } from '@/services/api/generated';
import { joinDetails } from '@/utils/formatting/text';

import { buildDocument, type HtmlDocument } from './document';
import { markup } from './markup';
import { buildPupilColumns } from './registerColumns';
import { buildTableSection } from './sections';

const LESSON_COUNT = 8;
const EMPTY_ROWS = [null, null, null];
const LESSON_FIELDS = ['time', 'subject', 'initials'] as const;

interface BlankRegisterData {
  school: School;
  className: string;
  pupils: RosterEnrollment[];
  updatedAt: number;
}

export function buildBlankRegisterDocument(data: BlankRegisterData): HtmlDocument {
  const { t } = i18n;
  const { school, className, pupils, updatedAt } = data;
  const pupilColumns = buildPupilColumns(67);
  const lessonColumns = Array.from({ length: LESSON_COUNT }, (_, index) => ({
    label: index + 1,
    width: 12.5,
    className: 'centered',
    renderCell: () => null,
  }));
  const extraHeaderRows = LESSON_FIELDS.map(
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
        extraHeaderRows,
        minRowHeight: 6,
      }),
    ],
    note: t('printing.registers.blankNote'),
    styles: markup`.date-field { float: left; width: 55mm; border-bottom: 0.3mm dotted; text-align: left; }`,
  });
}
