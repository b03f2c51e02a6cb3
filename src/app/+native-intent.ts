import { openSpotUrl } from '@/services/spot-links';

/** By default, a link to the running app would reuse an open Spot screen with its tab and day. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (initial) return path;
  const isHandled = openSpotUrl(path);
  return isHandled ? null : path;
}
