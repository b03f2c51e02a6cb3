export const WARNING_TYPES = ['thunderstorm', 'strong_gusts', 'offshore', 'rapid_rise'] as const;
export type WarningType = (typeof WARNING_TYPES)[number];

/** Why an hour is in no window, or a day has none. */
export const EXCLUSION_REASONS = [
  'too_light',
  'too_gusty',
  'too_short',
  'after_dark',
  'no_data',
] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export const SHORE_ANGLES = [
  'onshore',
  'side_onshore',
  'side_shore',
  'side_offshore',
  'offshore',
] as const;
export type ShoreAngle = (typeof SHORE_ANGLES)[number];

export const SKY_TYPES = ['clear', 'partly_cloudy', 'cloudy', 'rain', 'thunderstorm'] as const;
export type SkyType = (typeof SKY_TYPES)[number];

export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;
export type ConfidenceLevel = (typeof CONFIDENCE_LEVELS)[number];
