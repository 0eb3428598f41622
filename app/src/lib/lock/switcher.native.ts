import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const KEY = 'app-switcher';

/**
 * The system may take its picture for the app switcher before a cover has been drawn. Android blanks
 * that picture only together with screenshots. Returns a function that ends the protection.
 */
export function hideFromSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    void enableAppSwitcherProtectionAsync(1);
    return () => void disableAppSwitcherProtectionAsync();
  }
  void preventScreenCaptureAsync(KEY);
  return () => void allowScreenCaptureAsync(KEY);
}
