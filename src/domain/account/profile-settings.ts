import type { Settings } from './settings';

const PROFILE_SETTING_NAMES = ['sport', 'windUnit', 'tempUnit', 'theme'] as const;

/** The settings that an account shares between its devices. */
export type ProfileSettings = Pick<Settings, (typeof PROFILE_SETTING_NAMES)[number]>;

export function pickProfileSettings({
  sport,
  windUnit,
  tempUnit,
  theme,
}: ProfileSettings): ProfileSettings {
  return { sport, windUnit, tempUnit, theme };
}

/** Returns the values of `current` that differ from `base`, or null when none does. */
export function findChangedSettings(
  base: ProfileSettings,
  current: ProfileSettings,
): Partial<ProfileSettings> | null {
  const changedNames = PROFILE_SETTING_NAMES.filter((name) => current[name] !== base[name]);
  if (changedNames.length === 0) return null;
  return Object.fromEntries(changedNames.map((name) => [name, current[name]]));
}
