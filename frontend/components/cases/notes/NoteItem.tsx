import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Text, TimelineItem } from '@/components/ui';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useSchool } from '@/hooks/useMembership';
import { i18n } from '@/i18n';
import { deletePupilNote, type PupilNote } from '@/services/api/generated';
import { buildDeletionConfirmation } from '@/stores/confirmationStore';
import { describeCause, describePlannedStep } from '@/utils/formatting/cases';
import { formatInstant } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

import { ACTION_ICONS } from '../actionIcons';

function getTitle({ is_concern, action, text, cause }: PupilNote): string {
  if (is_concern) return i18n.t('cases.timeline.concern');
  if (action) return i18n.t(`alerts.note.actions.${action}`);
  return i18n.t(text || cause ? 'alerts.note.title' : 'cases.timeline.stepPlanned');
}

export function NoteItem({ note, schoolId }: { note: PupilNote; schoolId: string }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSchool(schoolId);
  const deletion = useConfirmedMutation(['cases'], {
    getConfirmation: () =>
      buildDeletionConfirmation(t('cases.note.deleteTitle'), t('cases.note.deleteMessage')),
    mutationFn: () => deletePupilNote({ path: { note_id: note.id } }),
    successMessage: t('cases.note.deleted'),
  });
  const { action, cause, next_follow_up_date: nextDate } = note;
  const defaultIcon = note.is_concern ? 'hand-left' : 'document-text';

  return (
    <TimelineItem
      icon={action ? ACTION_ICONS[action] : defaultIcon}
      tone={note.is_concern ? 'warning' : 'accent'}
      title={getTitle(note)}
      captions={[
        joinDetails(
          note.author_name ?? t('common.formerMember'),
          formatInstant(note.created_at, timezone),
        ),
        joinDetails(
          note.is_confidential && t('cases.note.confidential'),
          cause && describeCause(cause),
        ),
        nextDate && describePlannedStep(nextDate, note.next_action),
      ]}
      trailing={
        note.can_delete && (
          <IconButton
            isPlain
            icon="trash-outline"
            color="muted"
            label={t('cases.note.delete')}
            isDisabled={deletion.isPending}
            onPress={deletion.confirmAndMutate}
          />
        )
      }
    >
      {note.text && (
        <Text variant="secondary" color="foreground">
          {note.text}
        </Text>
      )}
    </TimelineItem>
  );
}
