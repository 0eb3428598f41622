import type { Biometrics } from '@keepsake/core';
import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import words from '../../locales/en/lock.json';

export const biometrics: Biometrics = {
  // Android's weak class includes face unlock that a photograph can pass.
  available: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async recognise() {
    const { success } = await authenticateAsync({
      promptMessage: words.prompt.title,
      cancelLabel: words.prompt.usePin,
      fallbackLabel: words.prompt.usePin,
      biometricsSecurityLevel: 'strong',
      // Whoever holds the unlocked phone may well know its passcode.
      disableDeviceFallback: true,
    });
    return success;
  },
};
