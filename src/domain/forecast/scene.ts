import type { Sport } from '../account/sport';

export type SceneSky = 'clear' | 'cloudy' | 'storm' | 'night';

export interface SceneSpec {
  sky: SceneSky;
  waterType: 'lake' | 'sea';
  /** The water is calm while the otter floats, and has whitecaps otherwise. */
  otter: Sport | 'floating' | 'ashore';
}

export const CALM_SCENE: SceneSpec = { sky: 'clear', waterType: 'lake', otter: 'floating' };
export const NIGHT_SCENE: SceneSpec = { sky: 'night', waterType: 'lake', otter: 'floating' };
export const ERROR_SCENE: SceneSpec = { sky: 'cloudy', waterType: 'sea', otter: 'ashore' };

const SCENE_SKIES = {
  clear: 'clear',
  partly_cloudy: 'clear',
  cloudy: 'cloudy',
  rain: 'cloudy',
  thunderstorm: 'storm',
} as const;

type ForecastSky = keyof typeof SCENE_SKIES | null;

interface SceneConditions {
  waterType: SceneSpec['waterType'];
  /** The window that the card describes. */
  window?: { sport: Sport; isSafe: boolean; sky: ForecastSky } | null;
  /** Decides the scene when there is no window. */
  day?: { sky: ForecastSky; noWindowReason: string | null; warningTypes: string[] } | null;
}

export function deriveScene({ waterType, window, day }: SceneConditions): SceneSpec {
  const sky = SCENE_SKIES[(window ?? day)?.sky ?? 'clear'];

  if (window) return { sky, waterType, otter: window.isSafe ? window.sport : 'ashore' };
  if (day?.warningTypes.includes('thunderstorm'))
    return { sky: 'storm', waterType, otter: 'ashore' };
  if (day?.warningTypes.includes('strong_gusts') || day?.noWindowReason === 'too_gusty') {
    return { sky, waterType, otter: 'ashore' };
  }
  return {
    sky: day?.noWindowReason === 'after_dark' ? 'night' : sky,
    waterType,
    otter: 'floating',
  };
}
