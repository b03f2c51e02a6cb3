/**
 * Display name by Open-Meteo model id. The first four are global, so every location is covered and
 * every response key carries a model suffix. A model that is published on two grids is listed once.
 */
export const WEATHER_MODEL_NAMES: Readonly<Record<string, string>> = {
  ecmwf_ifs: 'ECMWF IFS',
  ncep_gfs_global: 'GFS',
  dwd_icon_global: 'ICON',
  cmc_gem_gdps: 'GEM',
  dwd_icon_eu: 'ICON-EU',
  meteofrance_arpege_europe: 'ARPEGE',
  dwd_icon_d2: 'ICON-D2',
  meteoswiss_icon_ch1: 'ICON-CH1',
  meteoswiss_icon_ch2: 'ICON-CH2',
  geosphere_claef_austria: 'C-LAEF',
  italia_meteo_arpae_icon_2i: 'ICON-2I',
  chmi_aladin_central_europe_2km: 'ALADIN',
  meteofrance_arome_france: 'AROME',
  dmi_harmonie_arome_europe: 'HARMONIE',
  metno_nordic: 'MET Nordic',
};

export const WEATHER_MODEL_IDS: readonly string[] = Object.keys(WEATHER_MODEL_NAMES);
