import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupPupilRow, GroupPupilsHeader } from '@/components/timetable/groups/GroupPupilFields';
import { Notice, ScreenFooter, ScreenList } from '@/components/ui';
import type { RollLesson } from '@/hooks/rolls/useRollLesson';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { showErrorToast } from '@/services/errorReporting';
import { deleteDraft, saveDraft } from '@/services/offline/rollQueue';
import { selectDraftStatuses } from '@/services/offline/selectors';
import { startTapGuard } from '@/stores/tapGuardStore';
import type { EditableRoll } from '@/utils/domain/editableRoll';
import type { GroupCandidate } from '@/utils/domain/groups';

import { RollButtons } from './RollButtons';

interface GroupPickerProps {
  rollLesson: RollLesson;
  roll: EditableRoll;
  candidates: GroupCandidate[];
  onContinue: () => void;
}

/** The first step of an empty group's roll. The selection is stored in the lesson's draft. */
export function GroupPicker({
  rollLesson,
  roll,
  candidates,
  onContinue,
}: GroupPickerProps): ReactElement {
  const { t } = useTranslation();
  const { lesson } = rollLesson;
  const pupilIds = roll.pupils.map(({ pupil_id }) => pupil_id);
  const statuses = useOfflineStore((store) => selectDraftStatuses(store, lesson)) ?? {};

  function savePupilIds(pickedPupilIds: string[]): void {
    const draft = { ...lesson, statuses, pickedPupilIds };
    const needsDraft = pickedPupilIds.length > 0 || roll.hasProposedPupils;
    (needsDraft ? saveDraft(draft) : deleteDraft(lesson)).catch(showErrorToast);
  }

  function confirmPupils(): void {
    // Another lesson's roll stops proposing its pupils when an admin decides it.
    if (!roll.isTaken) savePupilIds(pupilIds);
    startTapGuard();
    onContinue();
  }

  const selection = { pupilIds, onChange: savePupilIds };
  return (
    <>
      <View className="flex-1 overflow-hidden">
        <ScreenList
          data={candidates}
          keyExtractor={({ pupil_id }) => pupil_id}
          ItemSeparatorComponent={null}
          renderItem={({ item }) => <GroupPupilRow candidate={item} {...selection} />}
          ListHeaderComponent={
            <View className="gap-2">
              <Notice
                icon="people"
                title={t('groups.picker.title', { name: lesson.slot.group_name })}
                message={t('groups.picker.message')}
              />
              <GroupPupilsHeader candidates={candidates} {...selection} />
            </View>
          }
        />
      </View>
      <ScreenFooter>
        <RollButtons rollLesson={rollLesson} roll={roll} onContinue={confirmPupils} />
      </ScreenFooter>
    </>
  );
}
