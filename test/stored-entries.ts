import type { Settings } from '@/domain/account/settings';
import type { UserProfile } from '@/services/account/session-store';

const ONBOARDED_SETTINGS: Settings = {
  sport: 'windsurf',
  windUnit: 'kt',
  tempUnit: 'c',
  theme: 'system',
  bodyWeightKg: null,
  isOnboarded: true,
};

interface Installation {
  deviceId: string;
  settings?: Partial<Settings>;
  user?: UserProfile;
}

/** The storage keys and values of an installation that has completed onboarding. */
export function buildStoredEntries({ deviceId, settings, user }: Installation) {
  return {
    'store:device-id': JSON.stringify(deviceId),
    'store:settings': JSON.stringify({ ...ONBOARDED_SETTINGS, ...settings }),
    'store:profile': JSON.stringify(user ?? null),
  };
}
