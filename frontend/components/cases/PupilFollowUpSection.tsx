import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listPupilNotesOptions, type Pupil } from '@/services/api/generated';

import { ConcernSheet } from './notes/ConcernSheet';
import { NoteItem } from './notes/NoteItem';

function ConcernSection({ pupil }: { pupil: Pupil }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: ownNotes } = useScreenQuery(
    listPupilNotesOptions({ path: { pupil_id: pupil.id } }),
  );
  return (
    <>
      <ListRow
        isOutlined
        title={t('cases.concern.title')}
        subtitle={t('cases.concern.description')}
        leading={<IconCircle name="hand-left" tone="warning" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {ownNotes?.items.map((note) => (
        <NoteItem key={note.id} note={note} schoolId={pupil.school_id} />
      ))}
      {isSheetOpen && <ConcernSheet pupil={pupil} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** On a pupil's page: the way to the timeline or, for another teacher, to report a concern. */
export function PupilFollowUpSection({ pupil }: { pupil: Pupil }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions(pupil.school_id);
  if (!can('workOnCases', pupil.class_id))
    return can('reportConcern') ? <ConcernSection pupil={pupil} /> : null;

  return (
    <ListRow
      isOutlined
      title={t('cases.timeline.title')}
      subtitle={t('cases.timeline.description')}
      leading={<IconCircle name="flag" />}
      onPress={() => navigation.navigate('PupilTimeline', { pupilId: pupil.id }, { pop: true })}
    />
  );
}
