import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmissionNotice } from '@/components/rolls/sync/SubmissionNotice';
import {
  EmptyState,
  NoSearchResults,
  Notice,
  ScreenList,
  SearchField,
  TextLink,
} from '@/components/ui';
import type { RollLesson } from '@/hooks/rolls/useRollLesson';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePermissions } from '@/hooks/usePermissions';
import type { RosterPupil } from '@/services/api/generated';
import type { EditableRoll } from '@/utils/domain/editableRoll';
import { listPresentPupilIds } from '@/utils/domain/rollPupils';
import { formatFullName, matchesSearch } from '@/utils/formatting/names';

import { LaterEnrollments } from './LaterEnrollments';
import { RollCounts } from './RollCounts';
import { RollPupilRow } from './RollPupilRow';
import { SameAbsencesChip } from './SameAbsencesChip';
import { UngroupedPupilsNotice } from './UngroupedPupilsNotice';

interface RollPupilListProps {
  rollLesson: RollLesson;
  roll: EditableRoll;
  onEditGroup: () => void;
}

interface NoPupilsStateProps {
  classId: string;
  isEmptyGroup: boolean;
}

function NoPupilsState({ classId, isEmptyGroup }: NoPupilsStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people"
      title={t(isEmptyGroup ? 'groups.noPupils' : 'rolls.noPupilsTitle')}
      message={t(isEmptyGroup ? 'groups.emptyHint' : 'rolls.noPupilsMessage')}
      action={{
        label: t('rolls.openClass'),
        onPress: () => navigation.navigate('ClassDetail', { classId }),
      }}
    />
  );
}

export function RollPupilList({ rollLesson, roll, onEditGroup }: RollPupilListProps): ReactElement {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { lesson, refusalMessage, exceedsMaxRollAge, hasReassignedDraft } = rollLesson;
  const isReadOnly = refusalMessage !== undefined;
  const [search, setSearch] = useState('');
  const isMatch = (pupil: RosterPupil): boolean =>
    search === '' || matchesSearch(formatFullName(pupil), search);
  const laterEnrollments = roll.laterEnrollments.filter(isMatch);
  const hasPupils = roll.pupils.length > 0;
  const showsPresence = roll.isTaken || !isReadOnly;
  const keepsEmptyDraft = hasReassignedDraft || (exceedsMaxRollAge && !roll.unsavedSubmission);
  const draftOptions = useMemo(
    () => ({ keepsEmptyDraft, presentPupilIds: listPresentPupilIds(roll.pupils) }),
    [keepsEmptyDraft, roll.pupils],
  );
  // In a narrow layout, a fixed toolbar would leave room for two rows.
  const isToolbarFixed = !useIsNarrowLayout();
  const toolbar = hasPupils && (
    <View className={clsx('gap-3 pb-3', isToolbarFixed && 'px-5')}>
      {showsPresence && <RollCounts lesson={lesson} pupils={roll.pupils} />}
      <SearchField label={t('pupils.find')} value={search} onChange={setSearch} />
    </View>
  );

  return (
    <>
      {isToolbarFixed && toolbar}
      <ScreenList
        data={roll.pupils.filter(isMatch)}
        keyExtractor={({ pupil_id }) => pupil_id}
        renderItem={({ item }) => (
          <RollPupilRow
            lesson={lesson}
            pupil={item}
            isReadOnly={isReadOnly}
            draftOptions={draftOptions}
            showsPresence={showsPresence}
          />
        )}
        ListHeaderComponent={
          <>
            {!isToolbarFixed && toolbar}
            {roll.unsavedSubmission && (
              <SubmissionNotice submission={roll.unsavedSubmission} className="mb-3" />
            )}
            {roll.isSavedRollUnknown && !isReadOnly && (
              <Notice
                icon="warning"
                tone="warning"
                message={t('rolls.savedRollUnknown')}
                className="mb-3"
              />
            )}
            {roll.groupCandidates && !isReadOnly && (
              <TextLink label={t('groups.picker.edit')} onPress={onEditGroup} />
            )}
            {!roll.isTaken && !isReadOnly && (
              <SameAbsencesChip lesson={lesson} pupils={roll.pupils} draftOptions={draftOptions} />
            )}
          </>
        }
        ListEmptyComponent={
          <>
            {!hasPupils && (
              <NoPupilsState
                classId={lesson.slot.class_id}
                isEmptyGroup={roll.groupCandidates !== undefined}
              />
            )}
            {hasPupils && laterEnrollments.length === 0 && <NoSearchResults />}
          </>
        }
        ListFooterComponent={
          <>
            <UngroupedPupilsNotice
              slot={lesson.slot}
              pupils={roll.ungroupedPupils.filter(isMatch)}
            />
            <LaterEnrollments
              classId={lesson.slot.class_id}
              enrollments={laterEnrollments}
              date={lesson.date}
              canCorrect={can('managePupils') && !isReadOnly}
            />
          </>
        }
      />
    </>
  );
}
