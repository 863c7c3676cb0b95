import { i18n } from '@/i18n';
import type { DistrictReturnPage, SchoolReturn } from '@/services/api/generated';
import type { ReturnFigure } from '@/utils/domain/schoolOrder';
import { formatNumber, formatRate } from '@/utils/formatting/numbers';
import { formatDisclosedCount, formatPeriod } from '@/utils/formatting/reports';

import { buildDocument, type HtmlDocument } from './document';
import { markup } from './markup';
import { buildNameColumn, buildNumberColumn, buildTableSection, type Column } from './sections';

// In millimetres.
const GENDER_COLUMN_WIDTH = 12;
const RATE_COLUMN_WIDTH = 15;

interface ColumnGroup {
  label: string;
  columns: Column<SchoolReturn>[];
}

function buildGenderColumns(
  width: number,
  formatCell: (row: SchoolReturn, gender: 'girls' | 'boys') => string,
): Column<SchoolReturn>[] {
  return (['girls', 'boys'] as const).map((gender) =>
    buildNumberColumn(i18n.t(`printing.monthlyReturn.${gender}`), width, (row) =>
      formatCell(row, gender),
    ),
  );
}

function buildFigureGroup(figure: ReturnFigure): ColumnGroup {
  return {
    label: i18n.t(`analysis.schools.figure.${figure}`),
    columns: buildGenderColumns(GENDER_COLUMN_WIDTH, (row, gender) =>
      formatDisclosedCount(row[figure][`${gender}_count`]),
    ),
  };
}

function buildColumnGroups(): ColumnGroup[] {
  const { t } = i18n;
  return [
    {
      label: '',
      columns: [
        buildNameColumn(t('settings.school.emisCode'), 23, (row) => [row.emis_code ?? '']),
        buildNameColumn(t('printing.comparison.school'), 55, (row) => [row.name]),
      ],
    },
    buildFigureGroup('enrolled'),
    {
      label: t('dashboard.attendance'),
      columns: buildGenderColumns(RATE_COLUMN_WIDTH, (row, gender) =>
        formatRate(row[`${gender}_rate`]),
      ),
    },
    ...(['chronically_absent', 'cases', 'dropouts', 'returned'] as const).map(buildFigureGroup),
    {
      label: t('printing.monthlyReturn.lessons'),
      columns: [
        buildNumberColumn(t('printing.dashboard.rollsTaken'), 14, (row) =>
          formatNumber(row.taken_roll_count),
        ),
        buildNumberColumn(t('printing.monthlyReturn.rollsExpected'), 16.5, (row) =>
          formatNumber(row.expected_roll_count),
        ),
        buildNumberColumn(t('printing.monthlyReturn.notHeld'), 14.5, (row) =>
          formatNumber(row.cancelled_lesson_count),
        ),
      ],
    },
  ];
}

export function buildMonthlyReturnDocument(
  report: DistrictReturnPage,
  updatedAt: number,
): HtmlDocument {
  const { t } = i18n;
  const groups = buildColumnGroups();
  const groupHeaders = groups.map(
    ({ label, columns }) => markup`<th class="centered" colspan="${columns.length}">${label}</th>`,
  );
  return buildDocument({
    title: t('printing.monthlyReturn.title'),
    subject: t('analysis.schools.count', { count: report.items.length }),
    period: formatPeriod('month', report),
    orientation: 'landscape',
    updatedAt,
    sections: [
      buildTableSection(
        report.items,
        groups.flatMap(({ columns }) => columns),
        {
          className: 'grid',
          extraHeaderRows: [markup`${groupHeaders}`],
          minRowHeight: 5.5,
        },
      ),
    ],
    note: t('printing.monthlyReturn.note'),
  });
}
