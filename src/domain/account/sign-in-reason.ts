/** The values of the sign-in route's `reason` parameter. */
export const SIGN_IN_REASONS = [
  'addSpot',
  'alerts',
  'chat',
  'checkIn',
  'details',
  'expired',
  'moderation',
  'purchase',
  'rating',
  'report',
] as const;
export type SignInReason = (typeof SIGN_IN_REASONS)[number];
