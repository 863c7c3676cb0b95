import { SelectField } from '@/components/ui';

import { pressButton, selectRadio } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

it('reports the option that is selected in the sheet', async () => {
  const onChange = jest.fn();
  const options = [{ value: 'class-1', label: '6e A' }];
  const { user } = renderScreen(() => (
    <SelectField label="Class" options={options} value="" onChange={onChange} />
  ));

  await pressButton(user, 'Class: Choose');
  await selectRadio(user, /6e A/);

  expect(onChange).toHaveBeenCalledWith('class-1');
});
