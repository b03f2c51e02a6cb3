import { useEffect } from 'react';

import { openSpotUrl } from '@/services/spot-links';

import { useAppServices } from '../app/use-app-services';

/** Opens the spot and day of a tapped alert. Must be mounted with the navigator, not before it. */
export function useAlertLinks(): void {
  const { pushGateway } = useAppServices();

  useEffect(() => pushGateway.addTapListener(openSpotUrl), [pushGateway]);
}
