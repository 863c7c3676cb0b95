import { act, screen } from '@testing-library/react-native';
import { processColor, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ScreenList, Sheet, Text } from '@/components/ui';
import { requestConfirmation } from '@/stores/confirmationStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { FONT_FAMILIES, GUTTER, PALETTES } from '@/theme/tokens';

import { renderScreen } from '../support/renderScreen';

async function findTextColor(text) {
  return processColor(StyleSheet.flatten((await screen.findByText(text)).props.style).color);
}

it('resolves a variant to its size and font', async () => {
  renderScreen(() => <Text variant="title">Awa</Text>);

  expect(await screen.findByText('Awa')).toHaveStyle({
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 28,
    lineHeight: 38,
  });
});

it('resolves px-5 to the gutter', async () => {
  renderScreen(() => <View testID="page" className="px-5" />);

  expect(await screen.findByTestId('page')).toHaveStyle({ paddingLeft: GUTTER });
});

describe.each(['light', 'dark'])('after a switch to the %s theme', (theme) => {
  const expectedColor = processColor(PALETTES[theme].foreground);

  function renderInTheme(content) {
    renderScreen(() => content);
    act(() => void usePreferencesStore.setState({ theme }));
  }

  it('colours a screen', async () => {
    renderInTheme(<Text>Awa</Text>);

    expect(await findTextColor('Awa')).toBe(expectedColor);
  });

  it('colours a sheet, which renders in a portal', async () => {
    renderInTheme(<Sheet title="Invite" onClose={() => {}} />);

    expect(await findTextColor('Invite')).toBe(expectedColor);
  });

  it('colours a dialog, which renders in a portal', async () => {
    renderInTheme(null);

    act(() => void requestConfirmation({ title: 'Sign out?', confirmLabel: 'Yes' }));

    expect(await findTextColor('Sign out?')).toBe(expectedColor);
  });
});

it('pads the end of a list by more than the keyboard’s height', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  renderScreen(() => <ScreenList testID="list" data={[]} renderItem={() => null} />);

  const { contentContainerStyle } = (await screen.findByTestId('list')).props;

  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(300);
});
