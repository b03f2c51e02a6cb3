import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { insertRow } from '../../../test/factories.ts';
import { createDailyWind, createForecast } from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = setUpTestServer();
const DEFAULT_QUERY = { lat: 54.4, lon: 11, radiusKm: 50, date: '2027-07-15', sport: 'windsurf' };
const getAfternoonWind = createDailyWind(13, 17, { windKt: 22, gustKt: 25 });

async function createForecastSpot(fields = {}, getValues = getAfternoonWind) {
  await createForecast(server, await createSpot(server, fields), getValues);
}

async function createTidalSpot(slug, tideRange, getValues = getAfternoonWind) {
  const spot = await createSpot(server, { slug, isTidal: true });
  const revision = { field: 'tide', value: JSON.stringify(tideRange), editedAt: new Date(0) };
  await insertRow(server, 'spot_detail_revisions', { spotId: spot.id, ...revision });
  await createForecast(server, spot, getValues);
}

const createSingleDayWind = (windyDate) => (localTime) =>
  localTime.date === windyDate ? getAfternoonWind(localTime) : { windKt: 5 };

async function fetchList(query = {}) {
  return (await server.api.get('/recommendations').query({ ...DEFAULT_QUERY, ...query })).body;
}

async function fetchSlugs(query = {}) {
  return (await fetchList(query)).recommendations.map(({ spot }) => spot.slug);
}

describe('ranking', () => {
  it('returns the window, distance, reason and weather source', async () => {
    await createForecastSpot({ lat: 54.5 });

    expect(await fetchList()).toMatchObject({
      recommendations: [
        {
          window: { start: '2027-07-15T11:00:00.000Z', end: '2027-07-15T15:00:00.000Z' },
          distanceKm: 11.1,
          reason: { type: 'wind', isSteady: true, shoreAngle: 'side_shore' },
          isEstimate: false,
        },
      ],
      emptyReason: null,
      nextRideableDate: null,
      source: server.weather.source,
    });
  });

  it('ranks better wind above a shorter distance', async () => {
    await createForecastSpot({ slug: 'near' }, createDailyWind(13, 17, { windKt: 15 }));
    await createForecastSpot({ slug: 'far', lat: 54.7 }, createDailyWind(13, 17, { windKt: 22 }));

    expect(await fetchSlugs()).toEqual(['far', 'near']);
  });

  it('includes a spot 48 km east and excludes one 55 km north-east', async () => {
    await createForecastSpot({ slug: 'east', lon: 11.74 });
    await createForecastSpot({ slug: 'north-east', lat: 54.75, lon: 11.6 });

    expect(await fetchSlugs({ radiusKm: 50 })).toEqual(['east']);
  });

  it('applies the threshold of the requested sport', async () => {
    await createForecastSpot({ slug: 'light' }, createDailyWind(13, 17, { windKt: 12.5 }));

    expect(await fetchSlugs({ sport: 'wingfoil' })).toEqual(['light']);
    expect(await fetchSlugs({ sport: 'windsurf' })).toEqual([]);
  });

  it('marks a catalogue spot as an estimate', async () => {
    await createForecastSpot({ status: 'catalogue' });

    expect((await fetchList()).recommendations).toMatchObject([{ isEstimate: true }]);
  });

  it("lists the day's warning types", async () => {
    await createForecastSpot({}, () => ({ windKt: 25, gustKt: 32 }));

    expect((await fetchList()).recommendations[0].warningTypes).toEqual(['strong_gusts']);
  });

  it('returns at most 20 spots', async () => {
    await Promise.all(range(21).map(() => createForecastSpot()));

    expect(await fetchSlugs()).toHaveLength(20);
  });

  it('omits an offshore window', async () => {
    await createForecastSpot({}, createDailyWind(13, 17, { windKt: 22, dirDeg: 90 }));

    expect(await fetchSlugs()).toEqual([]);
  });

  it('omits a window that has ended', async () => {
    await createForecastSpot();
    server.clock.setTime('2027-07-15T15:00:00Z');

    expect(await fetchSlugs()).toEqual([]);
  });

  it("reads the date in the spot's time zone", async () => {
    server.clock.setTime('2027-07-10T21:30:00Z');
    await createForecastSpot({ timeZone: 'Europe/Athens' });

    const { recommendations } = await fetchList({ date: '2027-07-11' });

    expect(recommendations[0].window.start).toBe('2027-07-11T10:00:00.000Z');
  });
});

describe('after an earlier request', () => {
  it.each([
    ['calm', () => ({ windKt: 5 })],
    ['offshore', createDailyWind(13, 17, { windKt: 22, dirDeg: 90 })],
  ])('omits a window at once when another instance stores %s wind', async (_title, getValues) => {
    const spot = await createSpot(server);
    await createForecast(server, spot, getAfternoonWind);
    await createForecastSpot({ slug: 'unchanged' });
    await fetchList();

    await createForecast(await server.addInstance(), spot, getValues);

    expect(await fetchSlugs()).toEqual(['unchanged']);
  });

  it('includes a new spot at once', async () => {
    await createForecastSpot({ slug: 'near' });
    await fetchList();

    await createForecastSpot({ slug: 'new', lat: 54.5 });

    expect(await fetchSlugs()).toEqual(['near', 'new']);
  });

  it('omits a window that has ended since', async () => {
    await createForecastSpot();
    await fetchList();

    server.clock.setTime('2027-07-15T15:00:00Z');

    expect(await fetchSlugs()).toEqual([]);
  });
});

describe('tide', () => {
  it('ranks the spot outside its tide range below one with equal wind', async () => {
    await createTidalSpot('buesum', { minM: 5.5, maxM: null });
    await createTidalSpot('cuxhaven-sahlenburg', { minM: null, maxM: 5.5 });

    const [first, second] = (await fetchList()).recommendations;

    expect(first.window.score).toBe(second.window.score);
    expect([first.spot.slug, first.reason.type]).toEqual(['cuxhaven-sahlenburg', 'tide_usable']);
    expect([second.spot.slug, second.reason.type]).toEqual(['buesum', 'tide_unusable']);
  });

  it('names the part of a window in which the tide is usable', async () => {
    const getValues = createDailyWind(8, 20, { windKt: 22 });
    await createTidalSpot('cuxhaven-sahlenburg', { minM: 2.8, maxM: null }, getValues);

    expect((await fetchList()).recommendations[0].reason).toEqual({
      type: 'tide_partial',
      usableSpans: [{ start: '2027-07-15T07:00:00.000Z', end: '2027-07-15T11:50:00.000Z' }],
    });
  });

  it('ranks a spot whose usable tide has passed below one with less wind', async () => {
    const getValues = createDailyWind(8, 16, { windKt: 22 });
    await createTidalSpot('cuxhaven-sahlenburg', { minM: 2.8, maxM: null }, getValues);
    await createForecastSpot({ slug: 'lighter' }, createDailyWind(13, 17, { windKt: 14 }));

    server.clock.setTime('2027-07-15T12:00:00Z');

    expect(await fetchSlugs()).toEqual(['lighter', 'cuxhaven-sahlenburg']);
  });

  it("prefers a spot's later window once the usable tide of the running one has passed", async () => {
    const getValues = ({ hour }) => ({ windKt: hour >= 8 && hour !== 16 ? 22 : 5 });
    await createTidalSpot('cuxhaven-sahlenburg', { minM: 2.8, maxM: null }, getValues);

    server.clock.setTime('2027-07-15T12:00:00Z');

    expect((await fetchList()).recommendations).toMatchObject([
      { window: { start: '2027-07-15T15:00:00.000Z' }, reason: { type: 'tide_partial' } },
    ]);
  });

  it('offers no date on which the tide is never usable', async () => {
    await createTidalSpot('buesum', { minM: 5.5, maxM: null });

    expect((await fetchList()).nextRideableDate).toBeNull();
  });
});

describe('without a result', () => {
  it('reports an area without spots', async () => {
    await createForecastSpot();

    expect(await fetchList({ lat: 90 })).toMatchObject({ emptyReason: 'no_spots' });
  });

  it('reports forecasts that are older than 48 hours', async () => {
    await createForecastSpot();
    server.clock.setTime('2027-07-17T08:01:00Z');

    expect(await fetchList({ date: '2027-07-17' })).toMatchObject({
      recommendations: [],
      emptyReason: 'no_forecast',
      nextRideableDate: null,
    });
  });

  it('offers the next rideable date', async () => {
    await createForecastSpot({}, createSingleDayWind('2027-07-15'));
    await createForecastSpot({}, createSingleDayWind('2027-07-18'));

    expect(await fetchList({ date: '2027-07-16' })).toMatchObject({
      emptyReason: 'no_window',
      nextRideableDate: '2027-07-18',
    });
  });

  it('offers an earlier date when no later one is rideable', async () => {
    await createForecastSpot({}, createSingleDayWind('2027-07-16'));

    expect((await fetchList({ date: '2027-07-20' })).nextRideableDate).toBe('2027-07-16');
  });
});

it.each([
  ['radiusKm', 501],
  ['radiusKm', 0],
  ['lat', ''],
  ['lat', 91],
  ['lon', 'east'],
  ['date', '2027-02-30'],
  ['date', '0000-02-29'],
  ['sport', 'sailing'],
])('names the parameter in the error for %s=%s', async (field, value) => {
  expect(await fetchList({ [field]: value })).toMatchObject({ status: 400, errors: [{ field }] });
});
