import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SmsSetupButton } from '@/components/members/SmsSetupButton';
import { PupilRow } from '@/components/pupils/PupilRow';
import { SupervisorsRow } from '@/components/pupils/supervisors/SupervisorsRow';
import {
  Button,
  Chip,
  Divider,
  EmptyState,
  IconButton,
  Metric,
  NoSearchResults,
  Notice,
  RateRing,
  ScreenList,
  SearchField,
  Touchable,
} from '@/components/ui';
import { useClassPermissions } from '@/hooks/pupils/classes/useClassPermissions';
import type { ClassWithPupils } from '@/hooks/pupils/classes/useClassWithPupils';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSchool } from '@/hooks/useMembership';
import type { ClassSummary } from '@/services/api/generated';
import { formatFullName, matchesSearch } from '@/utils/formatting/names';
import { formatNumber } from '@/utils/formatting/numbers';
import { getRateColor } from '@/utils/formatting/reports';

import { ClassShortcuts } from './ClassShortcuts';
import { UndoPromotionButton } from './UndoPromotionButton';

interface ClassFiguresProps {
  classGroup: ClassSummary;
  onRiskFilterChange: (isRiskFiltered: boolean) => void;
}

function ClassFigures({ classGroup, onRiskFilterChange }: ClassFiguresProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSchool(classGroup.school_id);
  const atRiskCount = classGroup.at_risk_count ?? 0;
  return (
    <View className="flex-row items-center gap-2.5">
      <Metric
        value={formatNumber(classGroup.pupil_count ?? 0)}
        label={t('classes.detail.pupils')}
        onPress={() => onRiskFilterChange(false)}
      />
      <Metric
        value={formatNumber(atRiskCount)}
        label={t('classes.detail.atRisk')}
        color={atRiskCount > 0 ? 'warning' : 'foreground'}
        onPress={atRiskCount > 0 ? () => onRiskFilterChange(true) : undefined}
      />
      <Touchable
        className="flex-1 items-center"
        onPress={() =>
          navigation.navigate('ClassAbsences', {
            classId: classGroup.id,
            selection: { period: 'term' },
          })
        }
      >
        <RateRing
          label={t('history.termRate')}
          rate={classGroup.attendance_rate}
          color={getRateColor(classGroup.attendance_rate, school)}
        />
      </Touchable>
    </View>
  );
}

export function ClassPupilList({
  classGroup,
  enrolledPupils,
  withdrawnPupils,
}: ClassWithPupils): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canAddPupils, canManage } = useClassPermissions(classGroup);
  const isNarrow = useIsNarrowLayout();
  const [search, setSearch] = useState('');
  const [isRiskFiltered, setIsRiskFiltered] = useState(false);

  const pupils = [...enrolledPupils, ...withdrawnPupils];
  const visiblePupils = pupils
    .filter((pupil) => !isRiskFiltered || pupil.risk !== 'none')
    .filter((pupil) => matchesSearch(formatFullName(pupil), search));
  const addAction = {
    icon: 'add',
    label: t('classes.detail.addPupil'),
    onPress: () => navigation.navigate('PupilForm', { classId: classGroup.id }),
  } as const;

  const header = (
    <View className="gap-3.5 pb-2">
      {classGroup.archived && (
        <Notice icon="archive" tone="muted" message={t('classes.detail.archivedNotice')} />
      )}
      {canManage && enrolledPupils.length === 0 && <UndoPromotionButton classGroup={classGroup} />}
      <ClassFigures classGroup={classGroup} onRiskFilterChange={setIsRiskFiltered} />
      <ClassShortcuts classGroup={classGroup} />
      <SupervisorsRow classGroup={classGroup} />
      {canAddPupils && (
        <SmsSetupButton
          variant="secondary"
          scope={{ school_id: classGroup.school_id, class_id: classGroup.id }}
          formatLabel={(count) => t('members.unreachable.setUp', { count })}
        />
      )}
      {pupils.length > 0 && (
        <View className="flex-row gap-2.5">
          <SearchField
            label={t('pupils.find')}
            value={search}
            onChange={setSearch}
            className="flex-1"
          />
          {canAddPupils && isNarrow && <IconButton {...addAction} />}
          {canAddPupils && !isNarrow && (
            <Button
              {...addAction}
              isCompact
              label={t('common.add')}
              accessibilityLabel={addAction.label}
            />
          )}
        </View>
      )}
      {isRiskFiltered && (
        <View className="-my-2 flex-row">
          <Chip
            label={t('classes.detail.atRisk')}
            isSelected
            trailingIcon="close"
            onPress={() => setIsRiskFiltered(false)}
          />
        </View>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="people"
      title={t('classes.detail.emptyTitle')}
      message={t(`classes.detail.${canAddPupils ? 'emptyMessage' : 'readOnlyEmptyMessage'}`)}
      action={canAddPupils ? addAction : undefined}
    />
  );

  return (
    <ScreenList
      data={visiblePupils}
      keyExtractor={(pupil) => pupil.id}
      renderItem={({ item }) => <PupilRow pupil={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={pupils.length === 0 ? emptyState : <NoSearchResults />}
    />
  );
}
