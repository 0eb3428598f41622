export const sharingErrors = {
  own_address: 400,
  address_unconfirmed: 403,
  wrong_address_code: 403,
  partner_taken: 409,
} as const;

export type SharingDeviceErrorCode = 'keys_changed' | 'invalid_comment';
