import { useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { parseAlertUrl } from '@/services/alerts/alert-link';

import { useAppServices } from './use-app-services';

/** Opens the spot and day of a tapped alert. Must be mounted with the navigator, not before it. */
export function useAlertLinks(): void {
  const { pushGateway } = useAppServices();
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    function openAlertUrl(url: string): void {
      const target = parseAlertUrl(url);
      if (!target) return;
      const { spotId: id, date } = target;
      // On another spot's screen, `router.push` would switch that screen's tab and keep its id.
      navigation.dispatch(
        StackActions.push('spot/[id]', { id, screen: 'index', params: { id, date } }),
      );
    }

    return pushGateway.addTapListener(openAlertUrl);
  }, [navigation, pushGateway]);
}
