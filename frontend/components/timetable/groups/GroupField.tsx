import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet, QueryBoundary, SelectField, TextField, TextLink } from '@/components/ui';
import { useGroupForm } from '@/hooks/timetable/groups/useGroupForm';
import type { FieldBinding } from '@/hooks/useForm';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getGroupListOptions } from '@/services/queries/timetable';

interface GroupFieldProps extends FieldBinding<string | null> {
  classId: string;
  /** The name that a new group starts with. */
  defaultName: string;
}

function NewGroupSheet({
  classId,
  defaultName,
  onChange,
  onClose,
}: GroupFieldProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useGroupForm({
    classId,
    defaultName,
    onSaved({ id }) {
      onChange(id);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('groups.newTitle')}
      subtitle={t('groups.emptyHint')}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('groups.name')} onSubmit={form.submit} {...form.bindField('name')} />
    </FormSheet>
  );
}

/** Selects the whole class or one of its groups, or creates an empty group. */
export function GroupField(props: GroupFieldProps): ReactElement {
  const { t } = useTranslation();
  const { classId, value, error, onChange } = props;
  const query = useScreenQuery(getGroupListOptions(classId));
  const [isCreating, setIsCreating] = useState(false);
  const groups = query.data;
  if (!groups) return <QueryBoundary isInline query={query} skeleton={null} />;
  const hasGroups = groups.length > 0;

  return (
    <View className="-mb-3">
      {hasGroups && (
        <SelectField
          label={t('groups.field')}
          options={[
            { value: '', label: t('groups.wholeClass') },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={value ?? ''}
          error={error}
          onChange={(groupId) => onChange(groupId || null)}
        />
      )}
      <View className="items-start">
        <TextLink
          label={t(hasGroups ? 'groups.add' : 'groups.addFirst')}
          onPress={() => setIsCreating(true)}
        />
      </View>
      {isCreating && <NewGroupSheet {...props} onClose={() => setIsCreating(false)} />}
    </View>
  );
}
