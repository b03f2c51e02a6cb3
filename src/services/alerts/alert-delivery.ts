import { z } from 'zod';

import { GRADES } from '@/domain/forecast/grade';

import { unwrapResponse, type ApiClient, type ApiSchemas } from '../api/api-client';
import { createPersistedStore } from '../storage/persisted-store';

type AlertPresenter = (alert: ApiSchemas['Alert']) => Promise<void>;

/** The alerts that this device has shown and that the server may not have recorded yet. */
export const unacknowledgedAlertStore = createPersistedStore({
  name: 'unacknowledged-alerts',
  schema: z.array(z.object({ id: z.uuid(), grade: z.enum(GRADES) })),
  getDefaultState: () => [],
});

let lastDelivery: Promise<unknown> = Promise.resolve();

/** A full disk must not stop delivery, and the store keeps `alerts` in memory. */
async function saveUnacknowledgedAlerts(
  alerts: ApiSchemas['AlertAcknowledgement'][],
): Promise<void> {
  await unacknowledgedAlertStore.saveState(alerts).catch((error: unknown) => {
    console.warn('Could not store the unacknowledged alerts', error);
  });
}

async function sendAcknowledgements(api: ApiClient): Promise<void> {
  const alerts = unacknowledgedAlertStore.getState();
  if (alerts.length === 0) return;
  await unwrapResponse(api.POST('/me/alerts/acknowledgements', { body: { alerts } }));
  await saveUnacknowledgedAlerts([]);
}

async function runDelivery(api: ApiClient, showAlert: AlertPresenter): Promise<void> {
  // The claim would otherwise return the alerts whose acknowledgement failed in an earlier run.
  await sendAcknowledgements(api);
  const { alerts } = await unwrapResponse(api.POST('/me/alerts/claims'));
  for (const alert of alerts) {
    await showAlert(alert);
    const { id, grade } = alert;
    await saveUnacknowledgedAlerts([...unacknowledgedAlertStore.getState(), { id, grade }]);
  }
  await sendAcknowledgements(api);
}

/**
 * Claims the due alerts and passes each to `showAlert` once. Calls run one after another, because
 * the server returns the same alerts to concurrent claims of one device.
 */
export function deliverAlerts(api: ApiClient, showAlert: AlertPresenter): Promise<void> {
  const delivery = lastDelivery.then(() => runDelivery(api, showAlert));
  lastDelivery = Promise.allSettled([delivery]);
  return delivery;
}
