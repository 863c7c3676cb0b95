import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoClassesState } from '@/components/reports/dashboard/NoClassesState';
import { QueryBoundary, SectionHeader, SkeletonRows, Text, TextLink } from '@/components/ui';
import { useGenderAnalysis } from '@/hooks/reports/analysis/useGenderAnalysis';
import type { PeriodSelection } from '@/utils/domain/reports';
import { formatPeriod } from '@/utils/formatting/reports';

import { ClassGapTable } from './ClassGapTable';

interface ClassGapSectionProps {
  schoolId: string;
  selection: PeriodSelection;
}

export function ClassGapSection({ schoolId, selection }: ClassGapSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGenderAnalysis(schoolId, selection);

  return (
    <View>
      <SectionHeader
        title={t('common.tabs.Classes')}
        trailing={
          <TextLink
            label={t('analysis.schools.openAnalysis')}
            onPress={() => navigation.navigate('SchoolAnalysis', { schoolId, selection })}
          />
        }
      />
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(analysis) =>
          analysis.classes.length === 0 ? (
            <NoClassesState />
          ) : (
            <>
              <Text variant="secondary" className="-mt-2.5 mb-3 self-start">
                {formatPeriod(selection.period, analysis)}
              </Text>
              <ClassGapTable classes={analysis.classes} selection={selection} />
            </>
          )
        }
      </QueryBoundary>
    </View>
  );
}
