import { randomUUID } from 'node:crypto';

import { storeAlertsJob } from '../src/features/alerts/jobs.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { createUser, insertRow } from './factories.ts';
import { createDailyWind, createForecast } from './fake-weather.ts';
import { createSpot } from './spot-factory.ts';

export const TODAY = '2027-07-15';
export const TOMORROW = '2027-07-16';

/** Model values by the windsurf window that they give at the default test spot. */
export const WINDS = {
  none: { windKt: 8 },
  good: { windKt: 16, gustKt: 20 },
  great: { windKt: 19, gustKt: 23 },
  epic: { windKt: 23, gustKt: 27 },
};

/** Registers a new device, with a session of its own, for `user`. */
export async function createAlertDevice(server, user) {
  const token = await createSession(server, user.id);
  const headers = { Authorization: `Bearer ${token}` };
  await server.api.put('/me/alerts/device').set(headers).send({ token: randomUUID() }).expect(204);

  async function claimAlerts({ api } = server) {
    const response = await api.post('/me/alerts/claims').set(headers).expect(200);
    return response.body.alerts;
  }

  async function acknowledgeAlerts(alerts) {
    await server.api.post('/me/alerts/acknowledgements').set(headers).send({ alerts }).expect(204);
  }

  /** Claims and acknowledges, as the app does. */
  async function receiveAlerts() {
    const alerts = await claimAlerts();
    await acknowledgeAlerts(alerts);
    return alerts;
  }

  return { token, headers, claimAlerts, acknowledgeAlerts, receiveAlerts };
}

export async function createFollowedSpot(server, user, { alertMinGrade = 'good', ...fields } = {}) {
  const spot = await createSpot(server, fields);
  await insertRow(server, 'follows', { userId: user.id, spotId: spot.id, alertMinGrade });
  return spot;
}

/** A user with one device who follows one spot with alerts. */
export async function createSubscriber(server, { profile, ...followOptions } = {}) {
  const user = await createUser(server, profile);
  const spot = await createFollowedSpot(server, user, followOptions);
  return { user, spot, device: await createAlertDevice(server, user) };
}

/** Publishes a forecast with `wind` from 13:00 to 17:00 on `dates`, then runs the alert job. */
export async function refreshWithWind(server, spot, wind, dates = [TODAY]) {
  const getWind = createDailyWind(13, 17, wind);
  await createForecast(server, spot, (time) =>
    dates.includes(time.date) ? getWind(time) : WINDS.none,
  );
  await server.runJob(storeAlertsJob);
}
