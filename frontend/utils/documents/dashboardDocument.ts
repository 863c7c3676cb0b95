import { i18n } from '@/i18n';
import type { ClassDayPage, Dashboard, GenderOutcomes, School } from '@/services/api/generated';
import { CASE_OUTCOME_FIELDS } from '@/utils/domain/reports';
import { formatDate } from '@/utils/formatting/dates';
import { formatNumber, formatRate, MISSING_VALUE } from '@/utils/formatting/numbers';
import { formatDisclosedCount, formatTerm } from '@/utils/formatting/reports';
import { joinDetails } from '@/utils/formatting/text';

import { buildDocument, type HtmlDocument } from './document';
import type { Section } from './pagination';
import {
  buildMetricSection,
  buildNameColumn,
  buildNumberColumn,
  buildTableSection,
  formatFlaggedGap,
  formatGapNote,
} from './sections';

export interface DashboardDocumentData {
  school: School;
  dashboard: Dashboard;
  updatedAt: number;
  /** Without tables, the document is labelled as a summary. */
  tables?: { classDays: ClassDayPage; outcomes: GenderOutcomes };
}

function formatAbsentCount(day: Pick<Dashboard, 'attendance_rate' | 'absent_pupil_count'>): string {
  return day.attendance_rate === null ? MISSING_VALUE : formatNumber(day.absent_pupil_count);
}

function buildMetricSections(dashboard: Dashboard): Section[] {
  const { t } = i18n;
  const rollCounts = [dashboard.taken_roll_count, dashboard.expected_roll_count];
  return [
    buildMetricSection([
      { label: t('dashboard.attendance'), value: formatRate(dashboard.attendance_rate) },
      { label: t('printing.dashboard.absentPupils'), value: formatAbsentCount(dashboard) },
      {
        label: t('printing.dashboard.rollsTaken'),
        value: rollCounts.map((count) => formatNumber(count)).join(' / '),
      },
    ]),
    buildMetricSection([
      { label: t('dashboard.openAlerts'), value: formatNumber(dashboard.open_alert_count) },
      { label: t('dashboard.pupilsAtRisk'), value: formatNumber(dashboard.at_risk_count) },
      {
        label: t('dashboard.genderGap'),
        value: formatFlaggedGap(dashboard.gender_gap, dashboard.is_gap_flagged),
      },
    ]),
  ];
}

function buildOutcomeSection(outcomes: GenderOutcomes): Section {
  const { t } = i18n;
  const rows = [
    ...(outcomes.at_risk ? [{ name: 'atRisk', ...outcomes.at_risk } as const] : []),
    { name: 'chronicallyAbsent', ...outcomes.chronically_absent } as const,
    { name: 'dropouts', ...outcomes.dropouts } as const,
  ];
  return buildTableSection(
    rows,
    [
      buildNameColumn(formatTerm(outcomes), 116, ({ name }) => [
        t(`analysis.outcomes.${name}`),
        t(`analysis.outcomes.${name}Hint`),
      ]),
      buildNumberColumn(t('common.genderPlural.F'), 35, (row) => formatNumber(row.girls_count)),
      buildNumberColumn(t('common.genderPlural.M'), 35, (row) => formatNumber(row.boys_count)),
    ],
    { heading: t('analysis.outcomes.title'), minRowHeight: 10.5 },
  );
}

function buildCaseSection(outcomes: GenderOutcomes): Section {
  const { t } = i18n;
  return buildTableSection(
    CASE_OUTCOME_FIELDS.map((field) => ({ field, ...outcomes.cases[field] })),
    [
      buildNameColumn(formatTerm(outcomes), 116, ({ field }) => [t(`analysis.cases.${field}`)]),
      buildNumberColumn(t('common.genderPlural.F'), 35, (row) =>
        formatDisclosedCount(row.girls_count),
      ),
      buildNumberColumn(t('common.genderPlural.M'), 35, (row) =>
        formatDisclosedCount(row.boys_count),
      ),
    ],
    { heading: t('analysis.cases.title') },
  );
}

function buildClassSection({ items }: ClassDayPage): Section {
  const { t } = i18n;
  return buildTableSection(
    items,
    [
      buildNameColumn(t('analysis.classes.class'), 116, (row) => [row.class_name]),
      buildNumberColumn(t('printing.dashboard.absentPupils'), 35, formatAbsentCount),
      buildNumberColumn(t('dashboard.attendance'), 35, (row) => formatRate(row.attendance_rate)),
    ],
    { heading: t('analysis.classes.title') },
  );
}

export function buildDashboardDocument(data: DashboardDocumentData): HtmlDocument {
  const { school, dashboard, tables, updatedAt } = data;
  const sections = buildMetricSections(dashboard);
  if (tables) {
    sections.push(
      buildOutcomeSection(tables.outcomes),
      buildCaseSection(tables.outcomes),
      buildClassSection(tables.classDays),
    );
  }

  return buildDocument({
    title: i18n.t('printing.dashboard.title'),
    subject: school.name,
    period: formatDate(dashboard.date, 'full'),
    details: joinDetails(
      school.city,
      dashboard.attendance_rate === null && i18n.t('dashboard.noRollYet'),
      !tables && i18n.t('printing.dashboard.summaryOnly'),
    ),
    orientation: 'portrait',
    updatedAt,
    sections,
    note: formatGapNote(school),
  });
}
