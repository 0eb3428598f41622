/** Failures of the app lock and the hidden vault, all of which a device finds by itself. */
export type LockErrorCode =
  'vault_shut' | 'invalid_pin' | 'wrong_pin' | 'pin_wait' | 'no_pin' | 'biometrics_failed';
