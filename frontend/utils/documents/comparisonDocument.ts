import { i18n } from '@/i18n';
import type { Period, SchoolSummary, SchoolSummaryPage } from '@/services/api/generated';
import type { SchoolOrder } from '@/utils/domain/schoolOrder';
import { formatNumber, formatRate } from '@/utils/formatting/numbers';
import { formatGenderRates, formatPeriod, formatSchoolTerm } from '@/utils/formatting/reports';

import { buildDocument, type HtmlDocument } from './document';
import type { Section } from './pagination';
import {
  buildGapColumn,
  buildMetricSection,
  buildNameColumn,
  buildNumberColumn,
  buildTableSection,
  formatFlaggedGap,
} from './sections';

interface ComparisonDocumentData {
  comparison: SchoolSummaryPage;
  period: Period;
  order: SchoolOrder;
  updatedAt: number;
}

function buildSchoolSection(schools: SchoolSummary[], period: Period): Section {
  const { t } = i18n;
  return buildTableSection(
    schools,
    [
      buildNameColumn(t('printing.comparison.school'), 55, (row) =>
        period === 'term' ? [row.name, row.city, formatSchoolTerm(row)] : [row.name, row.city],
      ),
      buildNumberColumn(t('printing.comparison.pupils'), 14, (row) =>
        formatNumber(row.pupil_count),
      ),
      buildNumberColumn(t('dashboard.attendance'), 20, (row) => formatRate(row.attendance_rate)),
      buildNumberColumn(t('common.genderPlural.F'), 16, (row) => formatGenderRates(row).girls),
      buildNumberColumn(t('common.genderPlural.M'), 17, (row) => formatGenderRates(row).boys),
      buildGapColumn(17),
      buildNumberColumn(t('analysis.outcomes.atRisk'), 16, (row) =>
        formatNumber(row.at_risk_count),
      ),
      buildNumberColumn(t('common.risk.high'), 15, (row) => formatNumber(row.high_risk_count)),
      buildNumberColumn(t('printing.dashboard.rollsTaken'), 16, (row) =>
        formatRate(row.taken_roll_rate),
      ),
    ],
    { minRowHeight: 9.5 },
  );
}

export function buildComparisonDocument(data: ComparisonDocumentData): HtmlDocument {
  const { t } = i18n;
  const { comparison, period, order, updatedAt } = data;
  const rates = comparison.overall_rates;
  return buildDocument({
    title: t('printing.comparison.title'),
    subject: t('analysis.schools.count', { count: comparison.items.length }),
    period: formatPeriod(period, comparison),
    details: t(`analysis.schools.order.${order}`),
    orientation: 'portrait',
    updatedAt,
    sections: [
      buildMetricSection([
        { label: t('dashboard.attendance'), value: formatRate(rates.attendance_rate) },
        {
          label: t('analysis.gapPoints'),
          value: formatFlaggedGap(rates.gender_gap, rates.is_flagged),
        },
        { label: t('dashboard.pupilsAtRisk'), value: formatNumber(comparison.at_risk_count) },
      ]),
      buildSchoolSection(comparison.items, period),
    ],
    note: t('printing.comparison.note'),
  });
}
