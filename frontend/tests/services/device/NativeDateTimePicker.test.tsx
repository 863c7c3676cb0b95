import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';

import { renderScreen } from '../../support/renderScreen';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'IosSpinner',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Without date, it confirms the value at which the picker opened. */
async function selectDate(mode, initialValue, date, bounds = {}) {
  const onSelect = jest.fn();
  const { user } = renderScreen(() => (
    <NativeDateTimePicker
      label="When"
      {...{ mode, initialValue, onSelect, ...bounds }}
      onClose={() => {}}
    />
  ));
  if (Platform.OS === 'android') {
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, date ?? value);
  } else {
    const doneButton = await screen.findByRole('button', { name: 'Done' });
    if (date) fireEvent(screen.UNSAFE_getByType('IosSpinner'), 'valueChange', {}, date);
    await user.press(doneButton);
  }
  return onSelect.mock.lastCall[0];
}

it('returns the local calendar date', async () => {
  expect(await selectDate('date', '2027-01-01', new Date(2027, 0, 27, 23, 59))).toBe('2027-01-27');
});

it('returns a 24-hour time', async () => {
  expect(await selectDate('time', '08:00', new Date(2000, 0, 1, 15, 5))).toBe('15:05');
});

it('opens on minimumDate when initialValue is earlier', async () => {
  const bounds = { minimumDate: '2027-03-01' };

  expect(await selectDate('date', '2027-01-01', undefined, bounds)).toBe('2027-03-01');
});
