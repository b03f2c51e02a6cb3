import type { ComponentType } from 'react';
import type { SvgProps } from 'react-native-svg';

import BackdropCoast from '@/assets/scene/backdrop-coast.svg';
import BackdropLake from '@/assets/scene/backdrop-lake.svg';
import CloudsClear from '@/assets/scene/clouds-clear.svg';
import CloudsCloudy from '@/assets/scene/clouds-cloudy.svg';
import OtterAshore from '@/assets/scene/otter-ashore.svg';
import OtterFloating from '@/assets/scene/otter-floating.svg';
import OtterKitesurf from '@/assets/scene/otter-kitesurf.svg';
import OtterWindsurf from '@/assets/scene/otter-windsurf.svg';
import OtterWingfoil from '@/assets/scene/otter-wingfoil.svg';
import OverlayNight from '@/assets/scene/overlay-night.svg';
import OverlayStorm from '@/assets/scene/overlay-storm.svg';
import Shore from '@/assets/scene/shore.svg';
import SkyClear from '@/assets/scene/sky-clear.svg';
import SkyCloudy from '@/assets/scene/sky-cloudy.svg';
import WaterCalm from '@/assets/scene/water-calm.svg';
import WaterWindy from '@/assets/scene/water-windy.svg';
import { SKY_TINTS } from '@/constants/theme';
import type { SceneSky, SceneSpec } from '@/domain/forecast/scene';

export type Artwork = ComponentType<SvgProps>;

/** The view box that all scene files share. */
export const ARTWORK_WIDTH = 390;
export const ARTWORK_HEIGHT = 170;

interface SkyArtwork {
  background?: Artwork;
  clouds?: Artwork;
  dimming?: { base: string; tint: string };
  overlay?: Artwork;
}

export const SKY_ARTWORK: Record<SceneSky, SkyArtwork> = {
  clear: { background: SkyClear, clouds: CloudsClear },
  cloudy: { background: SkyCloudy, clouds: CloudsCloudy },
  storm: { dimming: SKY_TINTS.storm, overlay: OverlayStorm },
  night: { dimming: SKY_TINTS.night, overlay: OverlayNight },
};

export const BACKDROP_ARTWORK: Record<SceneSpec['waterType'], Artwork> = {
  lake: BackdropLake,
  sea: BackdropCoast,
};

interface OtterArtwork {
  otter: Artwork;
  water: Artwork;
  /** Time in which the water drifts by the artwork's width. */
  driftPeriodMs: number;
  /** An otter that stands on the shore does not bob. */
  shore?: Artwork;
}

const WINDY_WATER = { water: WaterWindy, driftPeriodMs: 14_000 };

export const OTTER_ARTWORK: Record<SceneSpec['otter'], OtterArtwork> = {
  windsurf: { ...WINDY_WATER, otter: OtterWindsurf },
  kitesurf: { ...WINDY_WATER, otter: OtterKitesurf },
  wingfoil: { ...WINDY_WATER, otter: OtterWingfoil },
  ashore: { ...WINDY_WATER, otter: OtterAshore, shore: Shore },
  floating: { water: WaterCalm, driftPeriodMs: 70_000, otter: OtterFloating },
};
