import createClient from 'openapi-fetch';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildAlert } from '../../../dev/stub-server/alert-stub';
import { createStubSession } from '../../../dev/stub-server/core';
import { startStubServer } from '../../../dev/stub-server/stub-server';
import { limitStorageToCurrentSize } from '../../../test/memory-async-storage';
import { restorePersistedStores } from '../storage/persisted-store';
import { deliverAlerts } from './alert-delivery';

/** A registered device with one due alert. Requests to `network.failingPath` get no response. */
async function setUpDelivery() {
  const { url, state, close } = await startStubServer();
  onTestFinished(close);
  const { token, user } = createStubSession(state, 'rider');
  state.deviceTokensByUserId.set(user.id, 'device-token');
  state.dueAlerts.push(buildAlert());
  const network = { failingPath: '' };
  const api = createClient({
    baseUrl: url,
    headers: { Authorization: `Bearer ${token}` },
    fetch: (request) =>
      request.url === url + network.failingPath
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(request),
  });
  return { api, network, dueAlerts: state.dueAlerts, showAlert: vi.fn() };
}

beforeEach(restorePersistedStores);

describe('deliverAlerts', () => {
  it('acknowledges an alert that it has shown', async () => {
    const { api, dueAlerts, showAlert } = await setUpDelivery();
    const [alert] = dueAlerts;

    await deliverAlerts(api, showAlert);

    expect(showAlert).toHaveBeenCalledExactlyOnceWith(alert);
    expect(dueAlerts).toEqual([]);
  });

  it('shows an alert once for two concurrent calls', async () => {
    const { api, showAlert } = await setUpDelivery();

    await Promise.all([deliverAlerts(api, showAlert), deliverAlerts(api, showAlert)]);

    expect(showAlert).toHaveBeenCalledOnce();
  });

  it('does not repeat an alert after a failed acknowledgement and a restart', async () => {
    const { api, network, showAlert } = await setUpDelivery();
    network.failingPath = '/me/alerts/acknowledgements';
    await expect(deliverAlerts(api, showAlert)).rejects.toMatchObject({ code: 'network_error' });
    network.failingPath = '';

    await restorePersistedStores();
    await deliverAlerts(api, showAlert);

    expect(showAlert).toHaveBeenCalledOnce();
  });

  it('retries an alert that the phone failed to show', async () => {
    const { api, showAlert } = await setUpDelivery();
    const rejectAlert = () => Promise.reject(new Error('Scheduling failed'));
    await expect(deliverAlerts(api, rejectAlert)).rejects.toThrow('Scheduling failed');

    await deliverAlerts(api, showAlert);

    expect(showAlert).toHaveBeenCalledOnce();
  });

  it('acknowledges an alert when the storage is full', async () => {
    const { api, dueAlerts, showAlert } = await setUpDelivery();
    vi.spyOn(console, 'warn').mockReturnValue();
    limitStorageToCurrentSize();

    await deliverAlerts(api, showAlert);

    expect(dueAlerts).toEqual([]);
  });
});
