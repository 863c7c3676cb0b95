import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Linking, Platform } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';
import { openSmsComposer } from '@/services/phoneApps';

it('plays the platform’s selection haptic', async () => {
  await playSelectionHaptic();

  expect(
    Platform.select({ android: performAndroidHapticsAsync, ios: selectionAsync }),
  ).toHaveBeenCalledTimes(1);
});

it('opens the SMS app with the platform’s separator before the body', async () => {
  Linking.openURL.mockResolvedValue();

  await openSmsComposer('+221771234567', 'Bonjour,');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      android: 'sms:+221771234567?body=Bonjour%2C',
      ios: 'sms:+221771234567&body=Bonjour%2C',
    }),
  );
});
