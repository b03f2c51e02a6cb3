import { createURL, parse } from 'expo-linking';

interface AlertTarget {
  spotId: string;
  date: string;
}

export function createAlertUrl({ spotId, date }: AlertTarget): string {
  return createURL(`/spot/${spotId}?date=${date}`);
}

/** Returns null unless `url` names a spot and a date. */
export function parseAlertUrl(url: string): AlertTarget | null {
  const { path, queryParams } = parse(url);
  const spotId = path?.match(/spot\/([\w-]+)$/)?.[1];
  const date = queryParams?.date;
  return spotId && typeof date === 'string' ? { spotId, date } : null;
}
