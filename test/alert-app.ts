import type { Grade } from '@/domain/forecast/grade';

import type { FakePushGateway } from '../dev/fake-push-gateway';
import { STUB_SPOTS } from '../dev/stub-server/spots';
import { installApp } from './render-app';

/** Installs the app with follows, given as their minimum alert grade by spot, oldest first. */
export async function installAlertApp(
  gradeBySpot: Partial<Record<keyof typeof STUB_SPOTS, Grade | null>>,
  options: Parameters<typeof installApp>[0] = { login: 'rider' },
) {
  const app = await installApp(options);
  for (const [name, grade] of Object.entries(gradeBySpot)) {
    app.state.follows.set(STUB_SPOTS[name as keyof typeof STUB_SPOTS].id, grade);
  }
  return { ...app, pushGateway: app.services.pushGateway as FakePushGateway };
}
