import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, selectionAsync runs the motor for 50 ms and ignores the touch feedback setting. */
export function playSelectionHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync();
}
