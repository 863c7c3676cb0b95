import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { useColorScheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/device/types';
import { ISO_DATE_FORMAT } from '@/utils/domain/dates';

import { Button } from './Button';
import { Sheet } from './Sheet';

type Mode = DateTimePickerProps['mode'];

// Values are parsed and formatted in the device's time zone, which the native pickers display.
function parseValue(value: string, mode: Mode): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`).toDate();
}

function formatValue(date: Date, mode: Mode): string {
  return dayjs(date).format(mode === 'date' ? ISO_DATE_FORMAT : 'HH:mm');
}

function getDateBounds(props: DateTimePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  const { minimumDate, maximumDate } = props;
  // A wrong device clock can cross the bounds, and the native pickers would throw.
  if (minimumDate && maximumDate && minimumDate > maximumDate) return {};
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

/** The iOS spinner displays the nearest allowed date without reporting it as a change. */
function getInitialDate({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): Date {
  if (minimumDate && initialValue < minimumDate) return parseValue(minimumDate, mode);
  if (maximumDate && initialValue > maximumDate) return parseValue(maximumDate, mode);
  return parseValue(initialValue, mode);
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, startsOnYear, onSelect, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateBounds(props),
      mode,
      value: getInitialDate(props),
      is24Hour: true,
      startOnYearSelection: startsOnYear,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onSelect(formatValue(date, mode));
      },
    }),
  );
  useEffect(() => {
    Keyboard.dismiss();
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, onSelect, onClose } = props;
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => getInitialDate(props));
  return (
    <Sheet title={label} onClose={onClose} isDismissible={false}>
      <RNDateTimePicker
        {...getDateBounds(props)}
        mode={mode}
        display="spinner"
        locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
        themeVariant={useColorScheme()}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={{ alignSelf: 'center' }}
      />
      <Button
        label={t('common.done')}
        onPress={() => {
          onClose();
          onSelect(formatValue(date, mode));
        }}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
