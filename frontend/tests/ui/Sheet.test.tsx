import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Sheet } from '@/components/ui';

import { renderScreen } from '../support/renderScreen';

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Sheet title="Invite" onClose={() => setIsOpen(false)} />;
}

// Jest fires no layout event, so the sheet's opening animation never starts.
it('removes a sheet that is closed before its opening animation starts', async () => {
  const { user } = renderScreen(ScreenWithSheet);

  await user.press(await screen.findByRole('button', { name: 'Close' }));

  await waitFor(() => expect(screen.queryByText('Invite')).toBeNull());
});
