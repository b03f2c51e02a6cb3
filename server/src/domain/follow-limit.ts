export const FREE_FOLLOW_LIMIT = 3;

/** Returns null when there is no limit. A `user` of null is a guest. */
export function getFollowLimit(user: { isPro: boolean } | null): number | null {
  return user?.isPro ? null : FREE_FOLLOW_LIMIT;
}
