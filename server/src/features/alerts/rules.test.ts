import { describe, expect, it } from 'vitest';

import {
  createFollowedSpot,
  createSubscriber,
  refreshWithWind,
  TODAY,
  TOMORROW,
  WINDS,
} from '../../../test/alert-factory.ts';
import { createDailyWind, createForecast } from '../../../test/fake-weather.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { executeStatement, selectRows } from '../../db/database.ts';
import { pruneAlertsJob, storeAlertsJob } from './jobs.ts';

const server = setUpTestServer();

const selectAlertDates = () => selectRows(server.database, 'SELECT local_date AS date FROM alerts');

describe('qualifying windows', () => {
  it("describes the window with the user's sport, unit and language", async () => {
    const profile = { sport: 'wingfoil', windUnit: 'bft', language: 'de' };
    const { spot, device } = await createSubscriber(server, { profile, alertMinGrade: 'fair' });

    await refreshWithWind(server, spot, { windKt: 13, gustKt: 15 });

    expect(await device.receiveAlerts()).toMatchObject([
      {
        ...profile,
        spotId: spot.id,
        spotName: 'Test Beach',
        date: TODAY,
        start: '2027-07-15T11:00:00.000Z',
        end: '2027-07-15T15:00:00.000Z',
        maxWindKt: 13,
      },
    ]);
  });

  it('alerts today and tomorrow, but not the day after', async () => {
    const { spot, device } = await createSubscriber(server);

    await refreshWithWind(server, spot, WINDS.good, [TODAY, TOMORROW, '2027-07-17']);

    expect(await device.receiveAlerts()).toMatchObject([{ date: TODAY }, { date: TOMORROW }]);
  });

  it("alerts the best of a day's windows", async () => {
    const { spot, device } = await createSubscriber(server);
    const windByHour = { 11: WINDS.good, 12: WINDS.good, 16: WINDS.epic, 17: WINDS.epic };
    await createForecast(server, spot, ({ date, hour }) =>
      date === TODAY ? windByHour[hour] : WINDS.none,
    );

    await server.runJob(storeAlertsJob);

    expect(await device.receiveAlerts()).toMatchObject([{ start: '2027-07-15T14:00:00.000Z' }]);
  });

  it.each([
    { grade: 'good', alertMinGrade: 'great', expectedCount: 0 },
    { grade: 'great', alertMinGrade: 'great', expectedCount: 1 },
    { grade: 'epic', alertMinGrade: 'great', expectedCount: 1 },
    { grade: 'epic', alertMinGrade: null, expectedCount: 0 },
  ])(
    'gives $expectedCount alerts for a $grade window and the minimum $alertMinGrade',
    async ({ grade, alertMinGrade, expectedCount }) => {
      const { spot, device } = await createSubscriber(server, { alertMinGrade });

      await refreshWithWind(server, spot, WINDS[grade]);

      expect(await device.receiveAlerts()).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['offshore wind at sea', { windKt: 23, dirDeg: 90 }],
    ['a thunderstorm', { windKt: 23, weatherCode: 95 }],
    ['storm gusts', { windKt: 38, gustKt: 52 }],
  ])('stores no alert for a window with %s', async (_name, wind) => {
    const { spot } = await createSubscriber(server, { alertMinGrade: 'fair' });

    await refreshWithWind(server, spot, wind);

    expect(await selectAlertDates()).toEqual([]);
  });

  it('gives no alert for a window that is wholly outside the usable tide range', async () => {
    const { spot, device } = await createSubscriber(server);
    await refreshWithWind(server, spot, WINDS.epic);

    await executeStatement(server.database, 'UPDATE session_windows SET tide_fit = 0');

    expect(await device.receiveAlerts()).toEqual([]);
  });

  it.each([
    { time: '2027-07-15T11:40:00Z', expectedCount: 1 },
    { time: '2027-07-15T11:50:00Z', expectedCount: 0 },
  ])(
    'gives $expectedCount alerts at $time when the usable tide ends at 11:50 UTC',
    async ({ time, expectedCount }) => {
      const { spot, device } = await createSubscriber(server, {
        slug: 'cuxhaven-sahlenburg',
        isTidal: true,
      });
      await createForecast(server, spot, (localTime) =>
        localTime.date === TODAY ? createDailyWind(8, 16, WINDS.epic)(localTime) : WINDS.none,
      );

      server.clock.setTime(time);
      await server.runJob(storeAlertsJob);

      expect(await device.receiveAlerts()).toHaveLength(expectedCount);
    },
  );

  it('gives no alert from a forecast that is more than 48 hours old', async () => {
    const { spot, device } = await createSubscriber(server);
    await refreshWithWind(server, spot, WINDS.epic, ['2027-07-18']);

    server.clock.setTime('2027-07-17T08:01:00Z');
    await server.runJob(storeAlertsJob);

    expect(await device.receiveAlerts()).toEqual([]);
  });

  it.each([
    { isPro: false, expectedNames: ['Third'] },
    { isPro: true, expectedNames: ['Third', 'Fourth'] },
  ])('alerts the follows $expectedNames when isPro=$isPro', async ({ isPro, expectedNames }) => {
    const { user, device } = await createSubscriber(server, { profile: { isPro } });
    await createFollowedSpot(server, user);

    for (const name of ['Third', 'Fourth']) {
      await refreshWithWind(server, await createFollowedSpot(server, user, { name }), WINDS.good);
    }

    const alerts = await device.receiveAlerts();
    expect(alerts.map(({ spotName }) => spotName)).toEqual(expectedNames);
  });
});

describe('repetition', () => {
  it('gives one alert for three refreshes and a restart with the same window', async () => {
    const { spot, device } = await createSubscriber(server);
    async function countAlertsAfterRefresh(time) {
      server.clock.setTime(time);
      await refreshWithWind(server, spot, WINDS.great);
      return (await device.receiveAlerts()).length;
    }

    expect(await countAlertsAfterRefresh('2027-07-15T08:00:00Z')).toBe(1);
    expect(await countAlertsAfterRefresh('2027-07-15T09:00:00Z')).toBe(0);
    await server.restartServer();
    expect(await countAlertsAfterRefresh('2027-07-15T10:00:00Z')).toBe(0);
  });

  it('alerts again only for a grade above every delivered one', async () => {
    const { spot, device } = await createSubscriber(server);
    const alerts = [];

    for (const grade of ['great', 'good', 'great', 'epic']) {
      await refreshWithWind(server, spot, WINDS[grade]);
      alerts.push(...(await device.receiveAlerts()));
    }

    expect(alerts).toMatchObject([{ grade: 'great' }, { grade: 'epic' }]);
  });
});

describe('quiet hours', () => {
  it.each([
    { localTime: '21:59', time: '2027-07-15T18:59:00Z', expectedCount: 1 },
    { localTime: '22:00', time: '2027-07-15T19:00:00Z', expectedCount: 0 },
    { localTime: '06:59', time: '2027-07-16T03:59:00Z', expectedCount: 0 },
    { localTime: '07:00', time: '2027-07-16T04:00:00Z', expectedCount: 1 },
  ])('delivers $expectedCount alerts at $localTime in Athens', async ({ time, expectedCount }) => {
    const { spot, device } = await createSubscriber(server, { timeZone: 'Europe/Athens' });
    await refreshWithWind(server, spot, WINDS.good, [TOMORROW]);

    server.clock.setTime(time);

    expect(await device.receiveAlerts()).toHaveLength(expectedCount);
  });

  it('alerts a window from a refresh at 23:00 at 07:00, without another refresh', async () => {
    const { spot, device } = await createSubscriber(server);
    server.clock.setTime('2027-07-15T21:00:00Z');
    await refreshWithWind(server, spot, WINDS.good, [TOMORROW]);
    expect(await device.receiveAlerts()).toEqual([]);

    server.clock.setTime('2027-07-16T05:00:00Z');
    await server.runJob(storeAlertsJob);

    expect(await device.receiveAlerts()).toMatchObject([{ date: TOMORROW }]);
  });
});

describe('the check at delivery', () => {
  it.each([
    ['has disappeared', WINDS.none],
    ['has become unsafe', { ...WINDS.epic, weatherCode: 95 }],
  ])('drops a stored alert whose window %s', async (_name, wind) => {
    const { spot, device } = await createSubscriber(server, { alertMinGrade: 'fair' });
    await refreshWithWind(server, spot, WINDS.epic);

    await refreshWithWind(server, spot, wind);

    expect(await device.receiveAlerts()).toEqual([]);
  });

  it('drops a stored alert whose window has ended', async () => {
    const { spot, device } = await createSubscriber(server);
    await refreshWithWind(server, spot, WINDS.epic);

    server.clock.setTime('2027-07-15T15:00:00Z');

    expect(await device.receiveAlerts()).toEqual([]);
  });

  it('drops a stored alert of a spot that the user has unfollowed', async () => {
    const { spot, device } = await createSubscriber(server);
    await refreshWithWind(server, spot, WINDS.epic);

    await server.api.delete(`/follows/${spot.id}`).set(device.headers).expect(204);

    expect(await device.receiveAlerts()).toEqual([]);
  });

  it('delivers a good alert after an epic one that was never delivered', async () => {
    const { spot, device } = await createSubscriber(server);
    await refreshWithWind(server, spot, WINDS.epic);

    await refreshWithWind(server, spot, WINDS.good);

    expect(await device.receiveAlerts()).toMatchObject([{ grade: 'good' }]);
  });
});

describe('pruning', () => {
  it('deletes the alerts of dates more than two days ago', async () => {
    const { spot } = await createSubscriber(server);
    await refreshWithWind(server, spot, WINDS.good, [TODAY, TOMORROW]);

    server.clock.setTime('2027-07-18T02:50:00Z');
    await server.runJob(pruneAlertsJob);

    expect(await selectAlertDates()).toEqual([{ date: TOMORROW }]);
  });
});
