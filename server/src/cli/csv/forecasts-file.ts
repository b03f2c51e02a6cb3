import { sortBy } from 'es-toolkit';

import type { ModelHour, ModelValues } from '../../domain/forecast/model-hour.ts';
import { floorToHourMs } from '../../domain/time.ts';
import { createNumberParser, parseSpeedKt, parseTimeMs } from './cell-parsers.ts';
import { CellError, type CellReader, readCsvFile } from './csv-file.ts';

function parseModelId(text: string): string {
  if (text === '') throw new CellError('is empty; expected a model id');
  return text;
}

function readModelValues(readCell: CellReader): ModelValues {
  // Interpolated model output can lie slightly outside the physical range.
  return {
    windKt: readCell('windKt', parseSpeedKt),
    gustKt: readCell('gustKt', parseSpeedKt),
    dirDeg: readCell('dirDeg', createNumberParser(0, 360)),
    tempC: readCell('tempC', createNumberParser(-90, 60)),
    cloudCoverPct: readCell('cloudCoverPct', createNumberParser(-10, 110)),
    shortwaveWm2: readCell('shortwaveWm2', createNumberParser(-50, 1500)),
    precipitationMm: readCell('precipitationMm', createNumberParser(-1, 500)),
    weatherCode: readCell('weatherCode', createNumberParser(0, 99)),
  };
}

/** Returns the hours in time order. Of several rows for one model and hour, the last one counts. */
export async function readForecastsFile(filePath: string, timeZone?: string): Promise<ModelHour[]> {
  const rows = await readCsvFile(filePath, ['time', 'model', 'windKt'], (readCell) => ({
    timeMs: floorToHourMs(readCell('time', (text) => parseTimeMs(text, timeZone))),
    modelId: readCell('model', parseModelId),
    values: readModelValues(readCell),
  }));
  const hourByTime = new Map<number, ModelHour>();
  for (const { timeMs, modelId, values } of rows) {
    const valuesByModel = { ...hourByTime.get(timeMs)?.valuesByModel, [modelId]: values };
    hourByTime.set(timeMs, { timeMs, valuesByModel });
  }
  return sortBy([...hourByTime.values()], ['timeMs']);
}
