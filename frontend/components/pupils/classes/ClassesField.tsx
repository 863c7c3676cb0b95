import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckRow, PickerField, Sheet } from '@/components/ui';
import { useClasses } from '@/hooks/pupils/classes/useClasses';
import type { FieldBinding } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { setIncluded } from '@/utils/domain/lists';

interface ClassesFieldProps extends FieldBinding<string[] | null> {
  label: string;
  /** Offers only the member's own classes, and not the whole school. */
  isLimitedToOwnClasses?: boolean;
}

/** The value is null while no class is selected, which stands for the whole school. */
export function ClassesField({
  label,
  isLimitedToOwnClasses,
  value,
  onChange,
  error,
}: ClassesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: classes = [] } = useClasses(useSchool().id);
  const selectedIds = value ?? [];
  const selectedNames = classes
    .filter(({ id }) => selectedIds.includes(id))
    .map(({ name }) => name);

  function setSelected(classId: string, isSelected: boolean): void {
    const classIds = setIncluded(selectedIds, classId, isSelected);
    onChange(classIds.length > 0 ? classIds : null);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={
          value || isLimitedToOwnClasses ? selectedNames.join(', ') : t('calendar.wholeSchool')
        }
        icon="chevron-down"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        >
          <View>
            {!isLimitedToOwnClasses && (
              <CheckRow
                title={t('calendar.wholeSchool')}
                value={value === null}
                onChange={() => onChange(null)}
              />
            )}
            {classes
              .filter(({ id, archived }) => !archived || selectedIds.includes(id))
              .filter(({ is_own_class }) => is_own_class || !isLimitedToOwnClasses)
              .map(({ id, name }) => (
                <CheckRow
                  key={id}
                  title={name}
                  value={selectedIds.includes(id)}
                  onChange={(isSelected) => setSelected(id, isSelected)}
                />
              ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
