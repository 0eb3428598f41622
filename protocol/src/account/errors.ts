export const accountErrors = {
  wrong_credentials: 403,
  email_taken: 409,
} as const;

export type AccountDeviceErrorCode = 'weak_password' | 'unsafe_key_settings';
