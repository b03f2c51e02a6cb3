import type { WaterType } from '../enums.ts';

/** The properties of a spot that its forecast depends on. */
export interface ForecastSite {
  lat: number;
  lon: number;
  timeZone: string;
  /** Bearing from the beach to the open water. */
  seawardBearingDeg: number;
  waterType: WaterType;
  thermal: boolean;
}
