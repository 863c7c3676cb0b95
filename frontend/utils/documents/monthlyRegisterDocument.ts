import { clsx } from 'clsx';

import { i18n } from '@/i18n';
import type { ClassRegister, RegisterPupil, School } from '@/services/api/generated';
import { addDays, getWeekday, SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import { formatDate, formatWeekday } from '@/utils/formatting/dates';
import { formatRate } from '@/utils/formatting/numbers';
import { formatPeriod } from '@/utils/formatting/reports';
import { joinDetails } from '@/utils/formatting/text';

import { buildDocument, type HtmlDocument } from './document';
import { type Markup, markup } from './markup';
import { buildPupilColumns } from './registerColumns';
import { buildNumberColumn, buildTableSection, type Column } from './sections';
import { COLORS } from './stylesheet';

const MONDAY = 1;
const MARKS = [
  'present',
  'late',
  'partly_absent',
  'absent',
  'partly_excused',
  'excused',
  'left',
] as const;
type Mark = (typeof MARKS)[number];

const STYLES = markup`
  .grid .week-start { border-left: 0.55mm solid ${COLORS.foreground}; }
  .present { font-weight: normal; color: ${COLORS.muted}; }
  .legend span { margin-right: 4mm; }
`;

interface MonthlyRegisterData {
  school: School;
  className: string;
  register: ClassRegister;
  updatedAt: number;
}

function renderMark(mark: Mark): Markup {
  return markup`<b class="${mark}">${i18n.t(`printing.registers.marks.${mark}`)}</b>`;
}

function findMark(pupil: RegisterPupil, date: string, rollIndex: number): Mark | null {
  if (pupil.partly_excused_dates.includes(date)) return 'partly_excused';
  const hasLeft = pupil.exit_date !== null && date >= pupil.exit_date;
  return pupil.day_statuses[rollIndex] ?? (hasLeft ? 'left' : null);
}

function formatExit({ exit_date, has_left_school }: RegisterPupil): string {
  if (!exit_date) return '';
  const key = has_left_school ? 'leftSchool' : 'leftClass';
  return i18n.t(`printing.registers.${key}`, { date: formatDate(exit_date, 'dayMonth') });
}

function listSchoolDates({ start_date, end_date }: ClassRegister): string[] {
  const dates = [];
  for (let date = start_date; date <= end_date; date = addDays(date, 1)) dates.push(date);
  return dates.filter((date) => SCHOOL_WEEKDAYS.includes(getWeekday(date)));
}

function buildDayColumns(register: ClassRegister): Column<RegisterPupil>[] {
  // A class of 120 has over 3,000 cells, and a translation lookup is slow on Hermes.
  const marks = new Map(MARKS.map((mark) => [mark, renderMark(mark)]));
  return listSchoolDates(register).map((date) => {
    const weekday = getWeekday(date);
    const rollIndex = register.roll_dates.indexOf(date);
    return {
      label: markup`<small>${formatWeekday(weekday, 'short').charAt(0)}</small>${formatDate(date, 'day')}`,
      width: 5.4,
      className: clsx('centered', weekday === MONDAY && 'week-start', rollIndex < 0 && 'shaded'),
      renderCell(pupil) {
        const mark = findMark(pupil, date, rollIndex);
        return mark && marks.get(mark);
      },
    };
  });
}

function renderLegend(): Markup {
  const items = MARKS.map(
    (mark) =>
      markup`<span>${renderMark(mark)} ${i18n.t(`printing.registers.legend.${mark}`)}</span>`,
  );
  return markup`<p class="legend">${items}</p><p>${i18n.t('printing.registers.totalsNote')}</p>`;
}

export function buildMonthlyRegisterDocument(data: MonthlyRegisterData): HtmlDocument {
  const { t } = i18n;
  const { school, className, register, updatedAt } = data;
  const columns: Column<RegisterPupil>[] = [
    ...buildPupilColumns(62, formatExit),
    ...buildDayColumns(register),
    buildNumberColumn(t('printing.registers.absences'), 10, (pupil) => pupil.absent_count),
    buildNumberColumn(t('printing.registers.excused'), 10.5, (pupil) => pupil.excused_count),
    buildNumberColumn(t('printing.registers.lateArrivals'), 10, (pupil) => pupil.late_count),
    buildNumberColumn(t('printing.registers.rate'), 16, (pupil) =>
      formatRate(pupil.attendance_rate),
    ),
  ];
  return buildDocument({
    title: t('printing.registers.monthlyTitle'),
    subject: className,
    period: formatPeriod('month', register),
    details: joinDetails(
      school.name,
      t('common.pupilCount', { count: register.pupils.length }),
      t('printing.registers.classRate', { rate: formatRate(register.attendance_rate) }),
    ),
    orientation: 'landscape',
    updatedAt,
    sections: [
      buildTableSection(register.pupils, columns, { className: 'grid', minRowHeight: 5.4 }),
    ],
    note: renderLegend(),
    styles: STYLES,
  });
}
