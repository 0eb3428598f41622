export const linkErrors = {
  link_password_required: 403,
  wrong_link_password: 403,
  /** Expired, disabled or never made. A visitor cannot tell which. */
  link_inactive: 410,
} as const;

export type LinkDeviceErrorCode = 'link_incomplete' | 'invalid_expiry' | 'not_media';
