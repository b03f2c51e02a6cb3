import { minBy } from 'es-toolkit';

/** The typical winds and temperatures of a region. The values are plausible, not measured. */
export interface Climate {
  /** Position of the region in the weekly cycle of regimes, so that regions differ on one day. */
  cycleOffsetDays: number;
  synopticDirDeg: number;
  thermalDirDeg: number;
  /** Afternoon peak of the thermal on the best summer day. */
  thermalKt: number;
  annualMeanTempC: number;
}

type ClimateRow = [
  lat: number,
  lon: number,
  cycleOffsetDays: number,
  synopticDirDeg: number,
  thermalDirDeg: number,
  thermalKt: number,
  annualMeanTempC: number,
];

const CLIMATE_ROWS: [ClimateRow, ...ClimateRow[]] = [
  [54.8, 8.3, 2, 252, 300, 8, 10], // North Sea
  [54.6, 12.0, 2, 290, 60, 8, 9], // Baltic Sea
  [51.8, 10.5, 2, 250, 280, 7, 10], // German lowlands
  [47.7, 11.3, 6, 25, 35, 23, 9], // Bavarian lakes
  [47.7, 13.6, 6, 350, 5, 23, 9], // Salzkammergut
  [47.8, 16.8, 5, 320, 150, 9, 11], // Neusiedler See
  [46.8, 6.8, 1, 235, 50, 12, 11], // Jura lakes
  [46.9, 8.6, 1, 345, 355, 23, 10], // Urnersee
  [46.4, 9.8, 1, 215, 220, 24, 4], // Engadin
  [46.1, 9.2, 0, 195, 205, 24, 13], // Lake Como
  [45.8, 10.8, 0, 190, 200, 27, 14], // Lake Garda
  [45.0, 13.9, 4, 120, 290, 17, 15], // Istria
  [43.2, 16.7, 2, 125, 270, 24, 16], // Dalmatia
  [43.0, 10.2, 4, 230, 280, 16, 16], // Ligurian and Tyrrhenian Sea
  [40.6, 9.0, 5, 285, 290, 16, 17], // Sardinia
  [37.8, 13.0, 3, 315, 320, 20, 18], // Sicily
  [40.3, 17.3, 2, 340, 345, 18, 17], // Apulia and Calabria
  [38.6, 20.6, 0, 250, 265, 27, 18], // Ionian Islands
  [37.3, 25.0, 3, 345, 340, 14, 18], // Aegean Sea
  [36.2, 27.7, 3, 300, 290, 18, 19], // Dodecanese
  [34.8, 33.2, 5, 245, 240, 23, 20], // Cyprus
  [39.5, -9.2, 2, 325, 340, 23, 16], // Portugal
];

export function findNearestClimate(position: { lat: number; lon: number }): Climate {
  const [, , cycleOffsetDays, synopticDirDeg, thermalDirDeg, thermalKt, annualMeanTempC] = minBy(
    CLIMATE_ROWS,
    ([lat, lon]) => Math.hypot(lat - position.lat, lon - position.lon),
  );
  return { cycleOffsetDays, synopticDirDeg, thermalDirDeg, thermalKt, annualMeanTempC };
}
