import { screen } from '@testing-library/react-native';

import { SelectField } from '@/components/ui';

import { renderScreen } from '../support/renderScreen';

it('reports the option that is selected in the sheet', async () => {
  const onChange = jest.fn();
  const options = [{ value: 'class-1', label: '6e A' }];
  const { user } = renderScreen(() => (
    <SelectField label="Class" options={options} value="" onChange={onChange} />
  ));

  await user.press(screen.getByRole('button', { name: 'Class: Choose' }));
  await user.press(await screen.findByRole('radio', { name: /6e A/ }));

  expect(onChange).toHaveBeenCalledWith('class-1');
});
