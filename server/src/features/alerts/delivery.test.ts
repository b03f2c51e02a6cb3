import { describe, expect, it } from 'vitest';

import {
  createAlertDevice,
  createSubscriber,
  refreshWithWind,
  WINDS,
} from '../../../test/alert-factory.ts';
import { connectEventClient } from '../../../test/event-client.ts';
import { createUser } from '../../../test/factories.ts';
import { createDailyWind, createForecast } from '../../../test/fake-weather.ts';
import { addRedisInstance, TEST_REDIS_URL } from '../../../test/redis.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { storeAlertsJob } from './jobs.ts';

const CLAIM_EXPIRY_TIME = '2027-07-15T08:30:00Z';

const server = setUpTestServer();

/** A stored alert of the grade good, for a user with two devices. */
async function createDueAlert() {
  const { user, spot, device } = await createSubscriber(server);
  await refreshWithWind(server, spot, WINDS.good);
  return { spot, device, secondDevice: await createAlertDevice(server, user) };
}

async function connectUserClient(instance, session) {
  const client = await connectEventClient(instance);
  await client.authenticateUser(session);
  return client;
}

describe('claims', () => {
  it('gives an alert to one of two devices that claim it on two instances at once', async () => {
    const { device, secondDevice } = await createDueAlert();
    const secondInstance = await server.addInstance();

    const results = await Promise.all([
      device.claimAlerts(),
      secondDevice.claimAlerts(secondInstance),
    ]);

    expect(results.flat()).toHaveLength(1);
  });

  it('returns an alert again to the device that lost the response', async () => {
    const { device } = await createDueAlert();
    const [alert] = await device.claimAlerts();

    expect(await device.claimAlerts()).toEqual([alert]);
  });

  it('gives an unacknowledged alert to another device after 30 minutes', async () => {
    const { device, secondDevice } = await createDueAlert();
    const [alert] = await device.claimAlerts();

    server.clock.setTime(CLAIM_EXPIRY_TIME);

    expect(await secondDevice.claimAlerts()).toEqual([alert]);
  });

  it('never gives an acknowledged alert to another device', async () => {
    const { device, secondDevice } = await createDueAlert();
    await device.receiveAlerts();

    server.clock.setTime(CLAIM_EXPIRY_TIME);

    expect(await secondDevice.claimAlerts()).toEqual([]);
  });

  it('keeps the delivered grade when a lower one is acknowledged late', async () => {
    const { spot, device } = await createDueAlert();
    const goodAlerts = await device.claimAlerts();
    await refreshWithWind(server, spot, WINDS.epic);
    await device.receiveAlerts();

    await device.acknowledgeAlerts(goodAlerts);

    expect(await device.claimAlerts()).toEqual([]);
  });

  it("ignores the acknowledgement of another user's alert", async () => {
    const { device } = await createDueAlert();
    const foreignDevice = await createAlertDevice(server, await createUser(server));

    await foreignDevice.acknowledgeAlerts(await device.claimAlerts());

    expect(await device.claimAlerts()).toHaveLength(1);
  });
});

describe('the alertsDue event', () => {
  it('reaches only the user who has the alert', async () => {
    const { spot, device } = await createSubscriber(server);
    const client = await connectUserClient(server, device);
    const foreignClient = await connectUserClient(server, await createUser(server));

    await refreshWithWind(server, spot, WINDS.good);

    expect(await client.waitForEvent('alertsDue')).toEqual({ type: 'alertsDue' });
    expect(await foreignClient.collectEvents('alertsDue')).toEqual([]);
  });

  it('is published once while the alert is unclaimed', async () => {
    const { user, spot } = await createSubscriber(server);
    const payloads = [];
    server.eventBus.addListener(`user:${user.id}`, (payload) => payloads.push(payload));

    await refreshWithWind(server, spot, WINDS.good);
    await server.runJob(storeAlertsJob);

    expect(payloads).toHaveLength(1);
  });

  it('is published again when the window of a dropped alert returns', async () => {
    const { spot, device } = await createDueAlert();
    await refreshWithWind(server, spot, WINDS.none);
    await device.receiveAlerts();
    const client = await connectUserClient(server, device);

    await refreshWithWind(server, spot, WINDS.good);

    await client.waitForEvent('alertsDue');
    expect(await device.claimAlerts()).toHaveLength(1);
  });

  it('is published again when a claim expires', async () => {
    const { device, secondDevice } = await createDueAlert();
    await device.claimAlerts();
    const client = await connectUserClient(server, secondDevice);

    server.clock.setTime(CLAIM_EXPIRY_TIME);
    await server.runJob(storeAlertsJob);

    expect(await client.waitForEvent('alertsDue')).toEqual({ type: 'alertsDue' });
  });

  it.skipIf(!TEST_REDIS_URL)('reaches a device on another instance', async () => {
    const { spot, device } = await createSubscriber(server);
    const jobInstance = await addRedisInstance(server);
    const socketInstance = await addRedisInstance(server);
    const client = await connectUserClient(socketInstance, device);
    await createForecast(server, spot, createDailyWind(13, 17, WINDS.good));

    await storeAlertsJob.run(jobInstance, new AbortController().signal);

    await client.waitForEvent('alertsDue');
    expect(await device.claimAlerts(socketInstance)).toHaveLength(2);
  });
});
