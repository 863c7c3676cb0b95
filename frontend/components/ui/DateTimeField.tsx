import { type ReactElement, useState } from 'react';

import type { FieldBinding } from '@/hooks/useForm';
import { getDeviceServices } from '@/services/device/deviceServices';
import type { DateTimePickerProps } from '@/services/device/types';
import { formatDate } from '@/utils/formatting/dates';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** The device's picker, open while it is mounted. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const services = getDeviceServices();
  return <services.DateTimePicker {...props} />;
}

interface DateTimeFieldProps
  extends
    FieldProps,
    FieldBinding<string>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'startsOnYear'> {
  /** The value at which the picker opens while `value` is empty. */
  defaultValue: string;
}

export function DateTimeField({
  value,
  defaultValue,
  onChange,
  isOptional,
  hint,
  error,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';
  return (
    <>
      <PickerField
        label={pickerProps.label}
        isOptional={isOptional}
        hint={hint}
        error={error}
        valueLabel={isDate && value ? formatDate(value, 'full') : value}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          initialValue={value || defaultValue}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
