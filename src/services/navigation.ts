import { router } from 'expo-router';

/** Goes to Home when a deep link left no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens the Forecast tab, on `date` if one is given. */
export function openSpot(id: string, date?: string): void {
  router.navigate({ pathname: '/spot/[id]', params: { id, date } });
}

export function openPaywall(): void {
  router.navigate('/paywall');
}

export function openSearch(): void {
  router.navigate('/search');
}
