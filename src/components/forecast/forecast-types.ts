import type { ApiSchemas } from '@/services/api/api-client';

export type SpotForecast = ApiSchemas['SpotForecast'];
export type ForecastHour = ApiSchemas['ForecastHour'];
export type SessionWindow = ApiSchemas['SessionWindow'];
export type ForecastWarning = ApiSchemas['ForecastWarning'];
export type ForecastTide = ApiSchemas['ForecastTide'];
export type DayOverview = ApiSchemas['ForecastDay'];
