import { InvalidArgumentError, Option } from 'commander';
import { Info } from 'luxon';

function parseTimeZone(name: string): string {
  if (Info.normalizeZone(name).isValid) return name;
  throw new InvalidArgumentError('Expected a time zone such as Europe/Rome, UTC or UTC+1.');
}

export function createTimeZoneOption(): Option {
  const description = 'zone of the CSV times without a UTC offset, such as Europe/Rome or UTC';
  return new Option('--time-zone <zone>', description).argParser(parseTimeZone);
}
