import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { hasActiveAlerts } from '@/domain/account/alert-settings';
import { showDueAlerts } from '@/services/alerts/alert-notifications';
import { getDeviceId } from '@/services/device-id';
import type { ServerEvent } from '@/services/events/event-connection';

import { useSession } from '../account/use-session';
import { useApi } from '../app/use-api';
import { useAppServices } from '../app/use-app-services';
import { useServerEvents } from '../app/use-server-events';
import { useFollows } from '../spots/use-follows';
import { useNotificationPermission } from './use-notification-permission';

/** After the last two, an `alertsDue` event may have been missed. */
const DELIVERY_EVENT_TYPES: ServerEvent['type'][] = ['alertsDue', 'authenticated', 'resynchronize'];

/** Keeps the device registered while the user has alerts on, and shows them while the app is open. */
export function useAlertDelivery(): void {
  const api = useApi();
  const { pushGateway } = useAppServices();
  const { user } = useSession();
  const permission = useNotificationPermission();
  const follows = useFollows().data?.follows;
  const isRegisteredRef = useRef(false);
  // Undefined while the follows load, which must not end a registration.
  const isEnabled = user !== null && follows?.some(hasActiveAlerts);

  async function startDelivery(): Promise<void> {
    if (!isRegisteredRef.current) await pushGateway.register(getDeviceId());
    isRegisteredRef.current = true;
    await showDueAlerts(api, pushGateway);
  }

  async function stopDelivery(): Promise<void> {
    if (!isRegisteredRef.current) return;
    isRegisteredRef.current = false;
    await pushGateway.unregister();
  }

  const { mutate: syncDelivery } = useMutation({
    // Keeps an unregistration from overtaking the registration that follows it.
    scope: { id: 'alert-delivery' },
    mutationFn: (shouldDeliver: boolean) => (shouldDeliver ? startDelivery() : stopDelivery()),
    retry: 2,
  });

  useEffect(() => {
    if (isEnabled !== undefined && permission) syncDelivery(isEnabled);
  }, [isEnabled, permission, syncDelivery]);

  useServerEvents(({ type }) => {
    if (isEnabled && DELIVERY_EVENT_TYPES.includes(type)) syncDelivery(true);
  });
}
