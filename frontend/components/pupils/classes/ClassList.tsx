import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Card,
  Chip,
  ChipRow,
  RateRing,
  ScreenList,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { ClassSummary } from '@/services/api/generated';
import { getRateColor } from '@/utils/formatting/reports';
import { formatSchoolYear } from '@/utils/formatting/schoolYears';
import { joinDetails } from '@/utils/formatting/text';

const MIN_FILTERABLE_CLASS_COUNT = 12;

function ClassCard({ classGroup }: { classGroup: ClassSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSchool();
  const { id, name, year, pupil_count, at_risk_count, attendance_rate: rate } = classGroup;
  const pupilCount = t('common.pupilCount', { count: pupil_count ?? 0 });
  return (
    <Card
      shape="row"
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('ClassDetail', { classId: id })}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="section" className="shrink">
            {name}
          </Text>
          {at_risk_count ? (
            <Badge tone="warning" label={t('classes.atRiskCount', { count: at_risk_count })} />
          ) : null}
        </View>
        <Text variant="secondary">
          {joinDetails(pupilCount, formatSchoolYear(year, school.country))}
        </Text>
      </View>
      <RateRing
        label={t('history.termRate')}
        rate={rate}
        color={getRateColor(rate, school)}
        size={64}
      />
    </Card>
  );
}

/** Returns each level's name followed by its classes. */
function groupByLevel(classes: ClassSummary[], levels: string[]): (string | ClassSummary)[] {
  return levels.flatMap((level) => [level, ...classes.filter((item) => item.level === level)]);
}

interface ClassListProps {
  classes: ClassSummary[];
  emptyState: ReactElement;
}

export function ClassList({ classes, emptyState }: ClassListProps): ReactElement {
  const [selectedLevel, setSelectedLevel] = useState('');
  const levels = [...new Set(classes.map(({ level }) => level))];
  const isFilterable = classes.length >= MIN_FILTERABLE_CLASS_COUNT && levels.length > 1;
  const isFiltered = isFilterable && levels.includes(selectedLevel);
  const levelChips = (
    <ChipRow>
      {levels.map((level) => (
        <Chip
          key={level}
          label={level}
          isSelected={level === selectedLevel}
          onPress={() => setSelectedLevel(level === selectedLevel ? '' : level)}
        />
      ))}
    </ChipRow>
  );

  return (
    <ScreenList
      data={groupByLevel(classes, isFiltered ? [selectedLevel] : levels)}
      ListHeaderComponent={isFilterable ? levelChips : null}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionHeader title={item} /> : <ClassCard classGroup={item} />
      }
      ListEmptyComponent={emptyState}
    />
  );
}
