import { i18n } from '@/i18n';
import type { ClassGenderRates, GenderAnalysis, Period, School } from '@/services/api/generated';
import { sumPupilCounts } from '@/utils/domain/reports';
import { formatRate } from '@/utils/formatting/numbers';
import { formatGenderRates, formatPeriod } from '@/utils/formatting/reports';
import { joinDetails } from '@/utils/formatting/text';

import { buildDocument, type HtmlDocument } from './document';
import { buildGenderChartColumn } from './genderChart';
import type { Section } from './pagination';
import {
  buildGapColumn,
  buildMetricSection,
  buildNameColumn,
  buildNumberColumn,
  buildTableSection,
  formatFlaggedGap,
  formatGapNote,
} from './sections';

interface GenderDocumentData {
  school: School;
  analysis: GenderAnalysis;
  period: Period;
  updatedAt: number;
}

function buildOverallSection({ classes, overall_rates: rates }: GenderAnalysis): Section {
  const { t } = i18n;
  const rateLabels = formatGenderRates({ ...rates, ...sumPupilCounts(classes) });
  return buildMetricSection([
    { label: t('dashboard.attendance'), value: formatRate(rates.attendance_rate) },
    { label: t('common.genderPlural.F'), value: rateLabels.girls },
    { label: t('common.genderPlural.M'), value: rateLabels.boys },
    { label: t('analysis.gapPoints'), value: formatFlaggedGap(rates.gender_gap, rates.is_flagged) },
  ]);
}

function buildClassSection(classes: ClassGenderRates[]): Section {
  const { t } = i18n;
  return buildTableSection(
    classes,
    [
      buildNameColumn(t('analysis.classes.class'), 46, (row) => [
        row.class_name,
        joinDetails(
          t('analysis.classes.girlCount', { count: row.girls_count }),
          t('analysis.classes.boyCount', { count: row.boys_count }),
        ),
      ]),
      buildGenderChartColumn(),
      buildNumberColumn(t('common.genderPlural.F'), 18, (row) => formatGenderRates(row).girls),
      buildNumberColumn(t('common.genderPlural.M'), 19, (row) => formatGenderRates(row).boys),
      buildGapColumn(19),
    ],
    { heading: t('analysis.classes.title'), minRowHeight: 9.5 },
  );
}

export function buildGenderDocument(data: GenderDocumentData): HtmlDocument {
  const { school, analysis, period, updatedAt } = data;
  return buildDocument({
    title: i18n.t('analysis.title'),
    subject: school.name,
    period: formatPeriod(period, analysis),
    details: school.city,
    orientation: 'portrait',
    updatedAt,
    sections: [buildOverallSection(analysis), buildClassSection(analysis.classes)],
    note: formatGapNote(school),
  });
}
