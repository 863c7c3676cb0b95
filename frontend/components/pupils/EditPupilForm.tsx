import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  IconButton,
  QueryBoundary,
  SkeletonFields,
  StackScreen,
} from '@/components/ui';
import { usePupil } from '@/hooks/pupils/usePupil';
import { usePupilForm } from '@/hooks/pupils/usePupilForm';
import type { Pupil } from '@/services/api/generated';

import { DeletePupilSheet } from './DeletePupilSheet';
import { PupilFields } from './PupilFields';

function LoadedPupilForm({ pupil }: { pupil: Pupil }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = usePupilForm({ classId: pupil.class_id, pupil, onSaved: navigation.goBack });
  return (
    <FormScreen
      title={t('pupils.form.editTitle')}
      subtitle={pupil.class_name}
      form={form}
      confirmsDiscard={!isDeleting}
      action={
        <IconButton
          icon="trash-outline"
          label={t('pupils.deletion.action')}
          onPress={() => setIsDeleting(true)}
        />
      }
    >
      <PupilFields form={form} pupil={pupil} />
      {isDeleting && (
        <DeletePupilSheet
          pupil={pupil}
          onClose={() => setIsDeleting(false)}

          // Also closes the deleted pupil's detail screen.
          onDeleted={() => navigation.dispatch(StackActions.pop(2))}
        />
      )}
    </FormScreen>
  );
}

export function EditPupilForm({ pupilId }: { pupilId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePupil(pupilId);
  if (query.data) return <LoadedPupilForm pupil={query.data} />;
  return (
    <StackScreen title={t('pupils.form.editTitle')}>
      <QueryBoundary query={query} skeleton={<SkeletonFields fieldCount={6} />} />
    </StackScreen>
  );
}
