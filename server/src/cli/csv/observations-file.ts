import {
  aggregateStationHours,
  type Observation,
  OBSERVATION_SOURCES,
  type ObservationSource,
} from '../../domain/learning/observations.ts';
import { parseSpeedKt, parseTimeMs } from './cell-parsers.ts';
import { CellError, readCsvFile } from './csv-file.ts';

function parseSource(text: string): ObservationSource {
  if (text === '') return 'station';
  const source = OBSERVATION_SOURCES.find((candidate) => candidate === text.toLowerCase());
  if (!source) throw new CellError(`is not one of ${OBSERVATION_SOURCES.join(', ')}`);
  return source;
}

/** Returns the rows that have a wind speed, in time order, with station readings merged by hour. */
export async function readObservationsFile(
  filePath: string,
  timeZone?: string,
): Promise<Observation[]> {
  const rows = await readCsvFile(filePath, ['time', 'windKt'], (readCell) => ({
    timeMs: readCell('time', (text) => parseTimeMs(text, timeZone)),
    windKt: readCell('windKt', parseSpeedKt),
    gustKt: readCell('gustKt', parseSpeedKt),
    source: readCell('source', parseSource),
    userId: readCell('userId', (text) => (text === '' ? null : text)),
  }));
  return aggregateStationHours(rows.filter((row): row is Observation => row.windKt !== null));
}
