import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { GenderBarChart } from '@/components/charts/GenderBarChart';
import { Stepper } from '@/components/ui';
import type { ClassGenderRates } from '@/services/api/generated';

const PAGE_SIZE = 5;

interface ClassGapChartProps {
  /** Widest gap first. */
  classes: ClassGenderRates[];
  gapThreshold: number;
}

export function ClassGapChart({ classes, gapThreshold }: ClassGapChartProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const total = classes.length;
  const startIndex = selectedIndex < total ? selectedIndex : 0;
  const endIndex = Math.min(startIndex + PAGE_SIZE, total);

  function describeWidestGap(): string {
    if (classes.every(({ gender_gap }) => gender_gap === null)) {
      return t('analysis.classes.noComparison');
    }
    const widest = classes.find(({ is_flagged }) => is_flagged);
    if (!widest?.gender_gap) return t('analysis.classes.noWideGap', { count: gapThreshold });
    const key = widest.gender_gap < 0 ? 'girlsTrail' : 'boysTrail';
    return t(`analysis.classes.${key}`, { className: widest.class_name });
  }

  return (
    <ChartCard title={t('analysis.classes.title')} subtitle={describeWidestGap()}>
      <GenderBarChart classes={classes.slice(startIndex, endIndex)} />
      {total > PAGE_SIZE && (
        <Stepper
          label={t('analysis.classes.page', { first: startIndex + 1, last: endIndex, total })}
          previous={{
            label: t('analysis.classes.previousPage'),
            value: startIndex > 0 ? startIndex - PAGE_SIZE : null,
          }}
          next={{
            label: t('analysis.classes.nextPage'),
            value: endIndex < total ? endIndex : null,
          }}
          onChange={(index) => setSelectedIndex(index)}
        />
      )}
    </ChartCard>
  );
}
