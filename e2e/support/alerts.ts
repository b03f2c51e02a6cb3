import type { TestDevice } from './test-device';
import type { TestServer } from './test-server';

/** Gives Klitmøller a window from 13:00 to 17:00 on every day. */
export function setAfternoonWind(server: TestServer) {
  return server.setWeather('klitmoeller', {
    windKt: 8,
    gustKt: 10,
    periods: [{ startHour: 13, endHour: 17, windKt: 24, gustKt: 28 }],
  });
}

export async function enableAlerts(device: TestDevice, spot: { id: string }, grade = 'great') {
  await device.sendRequest('PUT', `/follows/${spot.id}`, { alertMinGrade: grade });
}
