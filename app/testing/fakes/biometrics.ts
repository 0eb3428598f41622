import { fakeExpoModule, nativeTurn, onNewPhone } from '../native-modules';

const BIOMETRIC_STRONG = 3;

/** The phone's face or fingerprint sensor, with its owner enrolled. */
export const sensor = { recognises: true, prompts: 0 };
onNewPhone(() => void Object.assign(sensor, { recognises: true, prompts: 0 }));

fakeExpoModule('ExpoLocalAuthentication', {
  getEnrolledLevelAsync: async () => BIOMETRIC_STRONG,
  async authenticateAsync() {
    sensor.prompts += 1;
    await nativeTurn();
    return sensor.recognises ? { success: true } : { success: false, error: 'user_fallback' };
  },
});
