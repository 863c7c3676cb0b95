import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckRow, PickerField, Sheet } from '@/components/ui';
import type { FieldBinding } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getClassListOptions } from '@/services/queries/pupils';

/** A null value closes the whole school. */
export function ClosedClassesField({
  value,
  onChange,
  error,
}: FieldBinding<string[] | null>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: classes = [] } = useScreenQuery(getClassListOptions(useSchool().id));
  const selectedIds = value ?? [];
  const selectedNames = classes
    .filter(({ id }) => selectedIds.includes(id))
    .map(({ name }) => name);

  function setSelected(classId: string, isSelected: boolean): void {
    const classIds = isSelected
      ? [...selectedIds, classId]
      : selectedIds.filter((id) => id !== classId);
    onChange(classIds.length > 0 ? classIds : null);
  }

  return (
    <>
      <PickerField
        label={t('calendar.closedClasses')}
        valueLabel={value ? selectedNames.join(', ') : t('calendar.wholeSchool')}
        icon="chevron-down"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('calendar.closedClasses')} onClose={() => setIsOpen(false)}>
          <View>
            <CheckRow
              title={t('calendar.wholeSchool')}
              value={value === null}
              onChange={() => onChange(null)}
            />
            {classes
              .filter(({ id, archived }) => !archived || selectedIds.includes(id))
              .map(({ id, name }) => (
                <CheckRow
                  key={id}
                  title={name}
                  value={selectedIds.includes(id)}
                  onChange={(isSelected) => setSelected(id, isSelected)}
                />
              ))}
          </View>
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
