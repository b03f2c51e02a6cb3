import { router } from 'expo-router';
import { useEffect } from 'react';

import { parseAlertUrl } from '@/services/alerts/alert-link';

import { useAppServices } from './use-app-services';

function openAlertUrl(url: string): void {
  const target = parseAlertUrl(url);
  if (!target) return;
  // A new screen, so that text typed on the current one is kept.
  router.push({ pathname: '/spot/[id]', params: { id: target.spotId, date: target.date } });
}

/** Opens the spot and day of a tapped alert. Must be mounted with the navigator, not before it. */
export function useAlertLinks(): void {
  const { pushGateway } = useAppServices();
  useEffect(() => pushGateway.addTapListener(openAlertUrl), [pushGateway]);
}
