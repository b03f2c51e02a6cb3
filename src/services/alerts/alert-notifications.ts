import { getCalendars, getLocales } from 'expo-localization';

import { selectClockSettings } from '@/domain/time/clock-settings';

import type { ApiClient, ApiSchemas } from '../api/api-client';
import { i18n } from '../i18n';
import { createSpotUrl } from '../spot-links';
import { deliverAlerts } from './alert-delivery';
import { formatAlert } from './alert-text';
import type { AlertNotification, PushGateway } from './push-gateway';

function buildNotification(alert: ApiSchemas['Alert']): AlertNotification {
  const locale = getLocales().find(({ languageCode }) => languageCode === alert.language);
  const text = formatAlert(alert, {
    ...selectClockSettings(getCalendars()),
    t: i18n.getFixedT(alert.language),
    languageTag: locale?.languageTag ?? alert.language,
    nowMs: Date.now(),
  });
  return { id: alert.id, ...text, url: createSpotUrl(alert.spotId, alert.date) };
}

/** Without the permission it claims nothing, so the alerts remain for the user's other devices. */
export async function showDueAlerts(api: ApiClient, pushGateway: PushGateway): Promise<void> {
  if ((await pushGateway.getPermission()) !== 'granted') return;
  await deliverAlerts(api, (alert) => pushGateway.showNotification(buildNotification(alert)));
}
