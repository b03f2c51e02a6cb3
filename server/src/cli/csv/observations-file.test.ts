import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { writeTemporaryFiles } from '../../../test/temporary-files.ts';
import { readObservationsFile } from './observations-file.ts';

const NOON = '2026-07-01T12:00:00Z';

function readContent(content, timeZone) {
  const directory = writeTemporaryFiles({ 'station.csv': content });
  return readObservationsFile(join(directory, 'station.csv'), timeZone);
}

describe('readObservationsFile', () => {
  it.each([
    ['a plain file', `time,windKt\n${NOON},7.5\n`],
    ['a byte order mark and CRLF', `\uFEFFtime,windKt\r\n${NOON},7.5\r\n`],
    ['semicolons and a decimal comma', `time;windKt\n${NOON};7,5`],
    ['a quoted decimal comma', `"time","windKt"\n"${NOON}","7,5"`],
    ['tabs', `time\twindKt\tgustKt\n${NOON}\t7.5\t`],
    ['title rows', `sep=;\nStation "Torbole", July\n\ntime;windKt\n${NOON};7.5`],
    ['blank rows', `time,windKt\n,\n\n${NOON},7.5\n,\n`],
    ['other header spelling and order', ` Wind (kt) , TIME\n7.5, ${NOON}`],
    ['a row without wind', `time,windKt\n${NOON},7.5\n2026-07-01T13:00Z,N/A`],
    ['a UTC offset', 'time,windKt\n2026-07-01 14:00 +02:00,7.5'],
  ])('reads %s', async (_title, content) => {
    expect(await readContent(content)).toEqual([
      { timeMs: Date.parse(NOON), windKt: 7.5, gustKt: null, source: 'station', userId: null },
    ]);
  });

  it('reads a local time in the given zone', async () => {
    const [observation] = await readContent('time;windKt\n1.7.2026 14:00;7', 'Europe/Rome');

    expect(observation.timeMs).toBe(Date.parse(NOON));
  });

  it('merges the readings of one hour into the mean wind and the highest gust', async () => {
    const content = 'time,windKt,gustKt\n2026-07-01T12:10Z,10,19\n2026-07-01T12:40Z,14,17';

    expect(await readContent(content)).toMatchObject([
      { timeMs: Date.parse(NOON), windKt: 12, gustKt: 19 },
    ]);
  });

  it.each([
    ['a missing column', `time,speed\n${NOON},7`, 'line 1: the header has no column windKt'],
    ['a repeated column', `time,windKt,windKt\n${NOON},7,8`, 'line 1, column windKt'],
    [
      'text for a number',
      `time,windKt\n\n${NOON},calm`,
      'line 3, column windKt: "calm" is not a number',
    ],
    ['a sentinel value', `time,windKt\n${NOON},-999`, 'line 2, column windKt: "-999" is outside'],
    ['an unquoted decimal comma', `time,windKt\n${NOON},7,5`, 'line 2, column 3: found 3 cells'],
    [
      'an ambiguous date',
      'time,windKt\n01/07/2026 12:00Z,7',
      'line 2, column time: "01/07/2026 12:00Z" has an ambiguous',
    ],
    [
      'a time without a zone',
      'time,windKt\n2026-07-01 12:00,7',
      'line 2, column time: "2026-07-01 12:00" has no UTC offset',
    ],
  ])('names the file and position of %s', async (_title, content, expectedMessage) => {
    await expect(readContent(content)).rejects.toThrow(`station.csv: ${expectedMessage}`);
  });

  it.each(['2026-03-29 02:30', '2026-10-25 02:30'])(
    'rejects the local time %s of a daylight-saving transition',
    async (time) => {
      await expect(readContent(`time,windKt\n${time},7`, 'Europe/Rome')).rejects.toThrow(
        'skipped or repeated',
      );
    },
  );
});
