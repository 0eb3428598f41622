export const planErrors = {
  purchase_refused: 403,
  paid_plan_required: 403,
  unknown_plan: 404,
  invitation_gone: 404,
  family_full: 409,
  family_lapsed: 409,
  family_storage_full: 409,
  already_in_family: 409,
  already_a_member: 409,
} as const;
