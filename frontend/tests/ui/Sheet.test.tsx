import { StackActions } from '@react-navigation/native';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { navigationRef } from '@/app/navigation/stack';
import { Button, SearchField, Sheet } from '@/components/ui';

import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Sheet title="Invite" onClose={() => setIsOpen(false)} />;
}

// Jest fires no layout event, so the sheet's opening animation never starts.
it('removes a sheet that is closed before its opening animation starts', async () => {
  const { user } = renderScreen(ScreenWithSheet);

  await pressButton(user, 'Close');

  await waitFor(() => expect(screen.queryByText('Invite', INCLUDE_HIDDEN)).toBeNull());
});

it('hides a sheet while another screen covers its own', async () => {
  renderScreen(({ route }) => !route.params && <ScreenWithSheet />);
  await screen.findByText('Invite');

  act(() => navigationRef.dispatch(StackActions.push('ScreenUnderTest', {})));

  await waitFor(() => expect(screen.queryByText('Invite', INCLUDE_HIDDEN)).toBeNull());
});

it('hides a sheet from screen readers while another sheet covers it', async () => {
  renderScreen(() => (
    <Sheet title="Members" onClose={() => {}}>
      <ScreenWithSheet />
    </Sheet>
  ));

  await screen.findByText('Invite');

  expect(isHiddenFromAccessibility(screen.getByText('Members', INCLUDE_HIDDEN))).toBe(true);
});

it('shows typed text before its owner’s value arrives through the portal', async () => {
  const { user } = renderScreen(() => (
    <Sheet title="Pupils" onClose={() => {}}>
      <SearchField label="Search" value="" onChange={() => {}} />
    </Sheet>
  ));

  await user.type(await screen.findByLabelText('Search'), 'Awa');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('Awa');
});

it.each([
  ['after content that fits', 300, 1],
  ['outside content that scrolls', 3000, 0],
])('shows the footer %s', async (_, contentHeight, expectedScrollingCount) => {
  renderScreen(() => (
    <Sheet title="Columns" footer={<Button label="Done" onPress={() => {}} />} onClose={() => {}} />
  ));

  fireEvent(await screen.findByText('Columns'), 'contentSizeChange', 390, contentHeight);

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryAllByText('Done')).toHaveLength(
    expectedScrollingCount,
  );
});
