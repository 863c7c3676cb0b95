import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Appearance, Dimensions, TextInput } from 'react-native';

export async function prepareBrowser(): Promise<void> {
  // The bottom sheet's input calls this React Native function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // react-native-web has no native dialog or system bar to theme.
  Object.assign(Appearance, { setColorScheme: () => {} });
  // react-native-web always reports a fontScale of 1. The screenshots set another.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
  // A phone draws neither of these.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>input, textarea { outline: none } * { scrollbar-width: none }</style>',
  );
  // A browser scrolls a clipping view to reveal a focused control; a phone does not.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
}
