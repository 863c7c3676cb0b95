import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';
import type { QueueEntry } from '@/hooks/rolls/sync/useQueueEntries';
import { useTeacherSchedule } from '@/hooks/rolls/useTeacherSchedule';
import { useRollVersions } from '@/hooks/timetable/useRollVersions';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { showErrorToast } from '@/services/errorReporting';
import {
  deleteDraft,
  deleteSubmission,
  queueSubmission,
  saveDraft,
} from '@/services/offline/rollQueue';
import { requestSync } from '@/services/offline/syncScheduler';
import { buildDeletionConfirmation, requestConfirmation } from '@/stores/confirmationStore';
import type { Lesson } from '@/utils/domain/rolls';
import { findSuccessorLesson } from '@/utils/domain/slotVersions';
import { isUnsaved } from '@/utils/domain/submissions';
import { formatLessonTime, formatLessonTitle } from '@/utils/formatting/rolls';

interface QueueEntrySheetProps {
  entry: QueueEntry;
  onClose: () => void;
}

export function QueueEntrySheet({ entry, onClose }: QueueEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday();
  const { data: schedule } = useTeacherSchedule();
  const versions = useRollVersions(entry.slot);
  const openRoll = ({ slot, date }: Lesson): void =>
    navigation.navigate('TakeRoll', { slotId: slot.id, date });
  const actions: SheetAction[] = [];

  function addAction(action: Omit<SheetAction, 'onPress'>, run: () => Promise<void>): void {
    actions.push({ ...action, onPress: () => void run().catch(showErrorToast) });
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const confirmation = buildDeletionConfirmation(t('sync.deleteTitle'), t('sync.deleteMessage'));
    if (!(await requestConfirmation(confirmation))) return;
    await (entry.state === 'draft' ? deleteDraft(entry) : deleteSubmission(entry));
  }

  const canOpenRoll = usePermissions(entry.slot.school_id).can('takeRoll');
  if (canOpenRoll) {
    actions.push({ icon: 'list', label: t('sync.openRoll'), onPress: () => openRoll(entry) });
  }
  if (entry.state === 'refused') {
    addAction({ icon: 'refresh', label: t('sync.resend') }, async () => {
      await queueSubmission(entry);
      void requestSync();
    });
  }
  const isAheadOfServer = entry.state === 'queued' && entry.isAheadOfServer;
  if (entry.state === 'refused' || entry.state === 'draft' || isAheadOfServer) {
    const successor = schedule && findSuccessorLesson(versions, entry, schedule.closures);
    if (successor && Object.keys(entry.statuses).length > 0) {
      const label = t('sync.copyToLesson', { time: successor.slot.start });
      addAction({ icon: 'copy', label }, async () => {
        // A copied Present would overwrite what a colleague has saved in the successor's roll.
        const marks = Object.entries(entry.statuses).filter(([, status]) => status !== 'present');
        await saveDraft({ ...successor, statuses: Object.fromEntries(marks) });
        if (entry.state === 'draft') await deleteDraft(entry);
        openRoll(successor);
      });
    }
    const label = t('common.delete');
    addAction({ icon: 'trash', label, isDestructive: true }, deleteAfterConfirmation);
  } else if (!isUnsaved(entry)) {
    addAction({ icon: 'checkmark', label: t('sync.dismiss') }, () => deleteSubmission(entry));
  }

  return (
    <ActionSheet
      title={formatLessonTitle(entry.slot)}
      subtitle={canOpenRoll ? formatLessonTime(entry, today) : t('sync.otherMembership')}
      actions={actions}
      onClose={onClose}
    />
  );
}
