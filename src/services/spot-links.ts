import { createURL } from 'expo-linking';
import { router, type Href } from 'expo-router';

export function createSpotUrl(spotId: string, date: string): string {
  return createURL(`/spot/${spotId}?date=${date}`);
}

/** Opens the spot above the current screen. Returns false when `url` names no spot. */
export function openSpotUrl(url: string): boolean {
  const route = /\/spot\/.+/.exec(url)?.[0];
  if (route) router.push(route as Href);
  return route !== undefined;
}
