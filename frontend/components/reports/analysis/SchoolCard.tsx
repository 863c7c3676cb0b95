import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, RateRing, Text } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { i18n } from '@/i18n';
import type { Period, SchoolReturn, SchoolSummary } from '@/services/api/generated';
import { isReturnOrder, type ReturnOrder, type SchoolOrder } from '@/utils/domain/schoolOrder';
import { formatGap, formatPercentage } from '@/utils/formatting/numbers';
import { formatDisclosedCount, formatSchoolTerm, getRateColor } from '@/utils/formatting/reports';
import { joinDetails } from '@/utils/formatting/text';

interface SchoolCardProps {
  summary: SchoolSummary;
  period: Period;
  order: SchoolOrder;
  schoolReturn: SchoolReturn | undefined;
  onPress: () => void;
}

function formatReturnFigure(schoolReturn: SchoolReturn, order: ReturnOrder): string {
  if (order === 'cancellations') {
    return i18n.t('analysis.schools.notHeldCount', { count: schoolReturn.cancelled_lesson_count });
  }
  return i18n.t('analysis.schools.figureByGender', {
    figure: i18n.t(`analysis.schools.figure.${order}`),
    girls: formatDisclosedCount(schoolReturn[order].girls_count),
    boys: formatDisclosedCount(schoolReturn[order].boys_count),
  });
}

export function SchoolCard({
  summary,
  period,
  order,
  schoolReturn,
  onPress,
}: SchoolCardProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool(summary.school_id);
  const { at_risk_count, high_risk_count, taken_roll_rate } = summary;

  return (
    <Card shape="row" className="gap-2.5" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="row">{summary.name}</Text>
          <Text variant="secondary">
            {joinDetails(summary.city, t('common.pupilCount', { count: summary.pupil_count }))}
          </Text>
          {period === 'term' && <Text variant="secondary">{formatSchoolTerm(summary)}</Text>}
          <Text variant="secondary">
            {taken_roll_rate === null
              ? t('analysis.schools.noRollsExpected')
              : t('analysis.schools.rollsTaken', { rate: formatPercentage(taken_roll_rate) })}
          </Text>
        </View>
        <RateRing
          label={t('dashboard.attendance')}
          rate={summary.attendance_rate}
          color={getRateColor(summary.attendance_rate, school)}
          size={64}
        />
      </View>
      {schoolReturn && isReturnOrder(order) && (
        <Text>{formatReturnFigure(schoolReturn, order)}</Text>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge
          label={t('analysis.classes.gapValue', { gap: formatGap(summary.gender_gap) })}
          tone={summary.is_flagged ? 'danger' : 'muted'}
          icon={summary.is_flagged ? 'flag' : undefined}
        />
        <Badge
          label={t('classes.atRiskCount', { count: at_risk_count })}
          tone={at_risk_count > 0 ? 'warning' : 'muted'}
        />
        {high_risk_count > 0 && (
          <Text variant="caption" className="min-w-20 flex-1">
            {t('analysis.schools.highRiskCount', { count: high_risk_count })}
          </Text>
        )}
      </View>
    </Card>
  );
}
