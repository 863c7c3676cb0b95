import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef } from 'react';

import { NoteSheet } from '@/components/cases/notes/NoteSheet';
import type { AlertActions } from '@/hooks/alerts/useAlertActions';
import { i18n } from '@/i18n';
import type { Alert, PupilNoteCreate } from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';

function describeAlerts([firstAlert, ...otherAlerts]: Alert[]): string {
  return firstAlert && otherAlerts.length === 0
    ? formatFullName(firstAlert.pupil)
    : i18n.t('alerts.alertCount', { count: otherAlerts.length + 1 });
}

export function AlertNoteSheet({ actions }: { actions: AlertActions }): ReactElement {
  const clientIdsByNote = useRef<Record<string, string>>({});

  /** A note that is sent again after a lost response keeps its client id. */
  function saveNote(note: PupilNoteCreate): Promise<void> {
    const { text, ...fields } = note;
    const client_id = (clientIdsByNote.current[hashKey([note])] ??= randomUUID());
    return actions.saveNote({ ...fields, note: text, client_id });
  }

  return (
    <NoteSheet
      subtitle={describeAlerts(actions.noteAlerts)}
      onSave={saveNote}
      onClose={actions.closeNoteSheet}
    />
  );
}
