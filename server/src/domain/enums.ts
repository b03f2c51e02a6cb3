export const SPORTS = ['windsurf', 'kitesurf', 'wingfoil'] as const;
export type Sport = (typeof SPORTS)[number];

/** In ascending order of quality. */
export const GRADES = ['fair', 'good', 'great', 'epic'] as const;
export type Grade = (typeof GRADES)[number];

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const WATER_TYPES = ['sea', 'lake'] as const;
export type WaterType = (typeof WATER_TYPES)[number];

export const SPOT_STATUSES = ['catalogue', 'estimating', 'learning', 'ready'] as const;
export type SpotStatus = (typeof SPOT_STATUSES)[number];

/** Model variants in ascending order of complexity. */
export const VARIANT_IDS = ['prior', 'weighted', 'linear', 'nonlinear'] as const;
export type VariantId = (typeof VARIANT_IDS)[number];
