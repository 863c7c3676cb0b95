import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { Notice, Text } from '@/components/ui';
import type { CauseTotals, DisclosedTotals, GenderOutcomes } from '@/services/api/generated';
import { sortAscending } from '@/utils/domain/lists';
import { CASE_OUTCOME_FIELDS } from '@/utils/domain/reports';
import { formatDisclosedCount, formatTerm } from '@/utils/formatting/reports';

import { TableCell, TableHeader, TableRow } from './FigureTable';

const OUTCOMES = [
  { labelKey: 'atRisk', field: 'at_risk' },
  { labelKey: 'chronicallyAbsent', field: 'chronically_absent' },
  { labelKey: 'dropouts', field: 'dropouts' },
] as const;

interface CountRow extends DisclosedTotals {
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

function CountTable({ rows }: { rows: CountRow[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mx-3">
      <TableHeader isNarrow columns={[t('common.genderPlural.F'), t('common.genderPlural.M')]} />
      {rows.map(({ girls_count, boys_count, ...row }) => {
        const counts = {
          girls: formatDisclosedCount(girls_count),
          boys: formatDisclosedCount(boys_count),
        };
        return (
          <TableRow
            key={row.title}
            isTitleWrapped
            {...row}
            accessibilityLabel={t('analysis.girlsAndBoys', { label: row.title, ...counts })}
          >
            <TableCell isNarrow value={counts.girls} />
            <TableCell isNarrow value={counts.boys} />
          </TableRow>
        );
      })}
    </View>
  );
}

interface OutcomesCardProps {
  schoolId: string;
  outcomes: GenderOutcomes;
}

export function OutcomesCard({ schoolId, outcomes }: OutcomesCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The pupil lists describe the present, so an earlier term's counts open none.
  const isCurrentTerm = outcomes.next_date === null;
  const rows = OUTCOMES.flatMap(({ labelKey, field }): CountRow[] => {
    const counts = outcomes[field];
    if (!counts) return [];
    const openPupils = (): void => navigation.navigate('PupilSearch', { schoolId, filter: field });
    return [
      {
        ...counts,
        title: t(`analysis.outcomes.${labelKey}`),
        subtitle: t(`analysis.outcomes.${labelKey}Hint`),
        onPress: isCurrentTerm ? openPupils : undefined,
      },
    ];
  });

  return (
    <ChartCard title={t('analysis.outcomes.title')} subtitle={formatTerm(outcomes)}>
      <CountTable rows={rows} />
    </ChartCard>
  );
}

function isSuppressed({ girls_count, boys_count }: DisclosedTotals): boolean {
  return girls_count === null || boys_count === null;
}

function SuppressionNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice icon="lock-closed" tone="muted" message={t('analysis.outcomes.suppressionNote')} />
  );
}

export function CaseOutcomesCard({ outcomes }: { outcomes: GenderOutcomes }): ReactElement {
  const { t } = useTranslation();
  const rows = CASE_OUTCOME_FIELDS.map((field) => ({
    ...outcomes.cases[field],
    title: t(`analysis.cases.${field}`),
  }));

  return (
    <ChartCard title={t('analysis.cases.title')} subtitle={formatTerm(outcomes)}>
      <CountTable rows={rows} />
      <Text variant="caption">{t('analysis.cases.note')}</Text>
      {rows.some(isSuppressed) && <SuppressionNotice />}
    </ChartCard>
  );
}

function sumDisclosedCounts({ girls_count, boys_count }: CauseTotals): number {
  return (girls_count ?? 0) + (boys_count ?? 0);
}

export function CausesCard({ causes }: { causes: CauseTotals[] }): ReactElement {
  const { t } = useTranslation();
  const hasSuppressedCount = causes.some(isSuppressed);
  const rows = sortAscending(causes, (row) => -sumDisclosedCounts(row))
    .filter((row) => sumDisclosedCounts(row) > 0)
    .map(({ cause, ...counts }) => ({ ...counts, title: t(`alerts.note.causes.${cause}`) }));

  return (
    <ChartCard
      title={t('analysis.outcomes.causesTitle')}
      subtitle={t('analysis.outcomes.causesSubtitle')}
    >
      {rows.length > 0 && <CountTable rows={rows} />}
      {hasSuppressedCount && <SuppressionNotice />}
      {!hasSuppressedCount && rows.length === 0 && (
        <Notice icon="create" tone="muted" message={t('analysis.outcomes.noCauses')} />
      )}
    </ChartCard>
  );
}
