import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupPupilRow, GroupPupilsHeader } from '@/components/timetable/groups/GroupPupilFields';
import { Notice, ScreenFooter, ScreenList } from '@/components/ui';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { showErrorToast } from '@/services/errorReporting';
import { deleteDraft, saveDraft } from '@/services/offline/rollQueue';
import { selectDraftStatuses } from '@/services/offline/selectors';
import type { GroupCandidate } from '@/utils/domain/groups';
import type { Lesson } from '@/utils/domain/rolls';

interface GroupPickerProps {
  lesson: Lesson;
  candidates: GroupCandidate[];
  pupilIds: string[];
  /** The footer's buttons. */
  children: ReactNode;
}

/** The first step of an empty group's roll. The selection is stored in the lesson's draft. */
export function GroupPicker({
  lesson,
  candidates,
  pupilIds,
  children,
}: GroupPickerProps): ReactElement {
  const { t } = useTranslation();
  const statuses = useOfflineStore((store) => selectDraftStatuses(store, lesson)) ?? {};

  function savePupilIds(pickedPupilIds: string[]): void {
    const draft = { ...lesson, statuses, pickedPupilIds };
    (pickedPupilIds.length > 0 ? saveDraft(draft) : deleteDraft(lesson)).catch(showErrorToast);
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
      <ScreenFooter>{children}</ScreenFooter>
    </>
  );
}
