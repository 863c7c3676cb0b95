import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen } from '@/components/ui';
import { useClassName } from '@/hooks/pupils/classes/useClasses';
import { usePupilForm } from '@/hooks/pupils/usePupilForm';
import type { Pupil } from '@/services/api/generated';

import { PupilFields } from './PupilFields';

interface CreatePupilFormProps {
  classId: string;
  /** The pupil entered just before, whose class and birth date are the next one's defaults. */
  previousPupil?: Pupil;
  onAddAnother: (savedPupil: Pupil) => void;
}

export function CreatePupilForm({
  classId,
  previousPupil,
  onAddAnother,
}: CreatePupilFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addsAnotherRef = useRef(false);
  const form = usePupilForm({
    classId: previousPupil?.class_id ?? classId,
    onSaved: (pupil) => (addsAnotherRef.current ? onAddAnother(pupil) : navigation.goBack()),
  });
  const className = useClassName(form.values.class_id);

  function submitForm({ addsAnother }: { addsAnother: boolean }): void {
    addsAnotherRef.current = addsAnother;
    form.submit();
  }

  return (
    <FormScreen
      title={t('pupils.form.createTitle')}
      subtitle={className}
      form={{ ...form, submit: () => submitForm({ addsAnother: false }) }}
    >
      <PupilFields form={form} defaultBirthDate={previousPupil?.birth_date} />
      <Button
        label={t('pupils.form.saveAndAddAnother')}
        variant="secondary"
        icon="person-add"
        isCompact
        isDisabled={form.isSubmitting}
        onPress={() => submitForm({ addsAnother: true })}
      />
    </FormScreen>
  );
}
