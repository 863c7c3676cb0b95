import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';

import { renderScreen } from '../support/renderScreen';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'IosSpinner',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function selectDate(mode, initialValue, date) {
  const onSelect = jest.fn();
  const { user } = renderScreen(() => (
    <NativeDateTimePicker label="When" {...{ mode, initialValue, onSelect }} onClose={() => {}} />
  ));
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  } else {
    const doneButton = await screen.findByRole('button', { name: 'Done' });
    fireEvent(screen.UNSAFE_getByType('IosSpinner'), 'valueChange', {}, date);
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
