import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ScreenFooter } from '@/components/ui';
import { useCreateCase, useCreateNote } from '@/hooks/cases/useCaseMutations';
import type { PupilTimeline } from '@/services/api/generated';
import { canHaveOpenCase } from '@/utils/domain/pupilValues';
import { formatFullName } from '@/utils/formatting/names';

import { CloseCaseSheet } from './CloseCaseSheet';
import { NoteSheet } from '../notes/NoteSheet';

export function CaseFooter({ timeline }: { timeline: PupilTimeline }): ReactElement {
  const { t } = useTranslation();
  const { pupil, case: pupilCase } = timeline;
  const [sheetName, setSheetName] = useState<'note' | 'closing' | null>(null);
  const createCase = useCreateCase(t('cases.timeline.caseOpened'));
  const createNote = useCreateNote(pupil.id, t('alerts.actions.noted', { count: 1 }));
  const isOpen = pupilCase?.state === 'open';
  const closeSheet = (): void => setSheetName(null);

  return (
    <ScreenFooter>
      <View className="flex-row gap-2">
        {(isOpen || canHaveOpenCase(timeline.withdrawal)) && (
          <Button
            variant="secondary"
            label={t(isOpen ? 'cases.close.action' : 'cases.open.action')}
            isBusy={createCase.isPending}
            onPress={() =>
              isOpen ? setSheetName('closing') : createCase.mutate({ pupil_id: pupil.id })
            }
            className="flex-1"
          />
        )}
        <Button
          label={t('alerts.actions.addNote')}
          onPress={() => setSheetName('note')}
          className="flex-1"
        />
      </View>
      {sheetName === 'note' && (
        <NoteSheet
          subtitle={formatFullName(pupil)}
          onSave={createNote.mutateAsync}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'closing' && pupilCase && (
        <CloseCaseSheet caseId={pupilCase.id} timeline={timeline} onClose={closeSheet} />
      )}
    </ScreenFooter>
  );
}
