import type { TFunction } from 'i18next';

import type { TestDevice } from './test-device';
import type { TestServer } from './test-server';

interface BillingFixtures {
  device: TestDevice;
  server: TestServer;
  t: TFunction;
}

/** Opens the app on St. Peter-Ording with three other spots followed, and taps its heart. */
export async function followFourthSpot({ device, server, t }: BillingFixtures) {
  await device.followSpots('torbole', 'walchensee', 'silvaplana');
  const { id, name } = await server.getSpot('st-peter-ording');
  await device.openApp(`/spot/${id}`);
  await device.page.getByRole('button', { name: t('billing.ad.remove') }).waitFor();
  await device.page.getByRole('button', { name: t('home.follow', { name }), exact: true }).click();
}
