import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  Metric,
  MetricRow,
  NoSearchResults,
  OptionSheet,
  QueryBoundary,
  ScreenList,
  SearchField,
  SectionHeader,
  SkeletonCards,
} from '@/components/ui';
import type { SortedSchools } from '@/hooks/reports/analysis/useSchoolComparison';
import type { SchoolSummaryPage } from '@/services/api/generated';
import { SCHOOL_ORDERS, type SchoolOrder } from '@/utils/domain/schoolOrder';
import { matchesSearch } from '@/utils/formatting/names';
import { formatGap, formatNumber, formatRate } from '@/utils/formatting/numbers';

import { type PeriodControlProps, PeriodStepper } from './PeriodControls';
import { SchoolCard } from './SchoolCard';

interface SchoolComparisonProps extends PeriodControlProps {
  comparison: SchoolSummaryPage;
  sortedSchools: SortedSchools;
  order: SchoolOrder;
  onChangeOrder: (order: SchoolOrder) => void;
  search: string;
  onChangeSearch: (search: string) => void;
}

export function SchoolComparison({
  comparison,
  sortedSchools,
  order,
  onChangeOrder,
  search,
  onChangeSearch,
  ...periodProps
}: SchoolComparisonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);
  const { period } = periodProps.selection;
  const rates = comparison.overall_rates;
  const schools = sortedSchools.query.data?.items.filter(({ name, city, emis_code }) =>
    matchesSearch([name, city, emis_code].join(' '), search),
  );

  const header = (
    <View className="gap-3">
      <PeriodStepper {...periodProps} report={comparison} />
      <MetricRow>
        <Metric label={t('dashboard.attendance')} value={formatRate(rates.attendance_rate)} />
        <Metric label={t('analysis.gapPoints')} value={formatGap(rates.gender_gap)} />
        <Metric
          label={t('analysis.outcomes.atRisk')}
          value={formatNumber(comparison.at_risk_count)}
        />
      </MetricRow>
      <SearchField label={t('analysis.schools.search')} value={search} onChange={onChangeSearch} />
      <SectionHeader
        title={t(`analysis.schools.order.${order}`)}
        trailing={
          <IconButton
            isPlain
            icon="swap-vertical"
            label={t('analysis.schools.sort')}
            onPress={() => setIsOrderSheetOpen(true)}
          />
        }
      />
    </View>
  );

  return (
    <>
      {/* With a keyExtractor, FlashList moves sorted rows without reordering the view tree. */}
      <ScreenList
        data={schools ?? []}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryBoundary
            isInline
            query={sortedSchools.query}
            skeleton={<SkeletonCards cardCount={3} />}
          >
            {() => <NoSearchResults />}
          </QueryBoundary>
        }
        renderItem={({ item }) => (
          <SchoolCard
            summary={item}
            period={period}
            order={order}
            schoolReturn={sortedSchools.returnsBySchoolId.get(item.school_id)}
            onPress={() =>
              navigation.navigate('SchoolOverview', {
                schoolId: item.school_id,
                selection: { period, date: item.start_date ?? undefined },
              })
            }
          />
        )}
      />
      {isOrderSheetOpen && (
        <OptionSheet
          title={t('analysis.schools.sort')}
          options={SCHOOL_ORDERS.map((value) => ({
            value,
            label: t(`analysis.schools.order.${value}`),
          }))}
          value={order}
          onChange={onChangeOrder}
          onClose={() => setIsOrderSheetOpen(false)}
        />
      )}
    </>
  );
}
