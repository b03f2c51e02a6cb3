import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createJsonHandler,
  stallResponse,
  startLocalHttpServer,
} from '../../test/local-http-server.ts';
import { HOUR_MS } from '../domain/time.ts';
import { createOpenMeteoClient } from './open-meteo-client.ts';

const NOON_MS = Date.parse('2027-07-10T12:00Z');
const LAKE = { lat: 45.87, lon: 10.87, waterType: 'lake' };
const COAST = { lat: 54.33, lon: 8.59, waterType: 'sea' };

function buildLocationBody(columns = { wind_speed_10m_ecmwf_ifs: [18] }) {
  const hourCount = Object.values(columns)[0].length;
  const time = range(hourCount).map((index) => NOON_MS / 1000 + index * 3600);
  return { hourly: { time, ...columns } };
}

function buildRange(start, end) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

async function startClient(handlers, options = {}) {
  const { baseUrl, requests } = await startLocalHttpServer(...handlers);
  const clock = { getTime: () => new Date(NOON_MS) };
  const client = createOpenMeteoClient({ baseUrl, clock, maxRetryDelayMs: 1, ...options });
  const fetchHours = (request = {}) =>
    client.fetchModelHours({
      locations: [LAKE],
      range: { startMs: NOON_MS, endMs: NOON_MS + 6 * HOUR_MS },
      ...request,
    });
  const getQueries = () => requests.map(({ url }) => Object.fromEntries(url.searchParams));
  return { fetchHours, getQueries };
}

async function parseColumns(columns, request) {
  const { fetchHours } = await startClient([createJsonHandler(buildLocationBody(columns))]);
  const [hours] = await fetchHours(request);
  return hours;
}

async function captureQuery(request) {
  const { fetchHours, getQueries } = await startClient([createJsonHandler(buildLocationBody())]);
  await fetchHours(request);
  return getQueries()[0];
}

const getFirstWindKt = (hours) => hours[0].valuesByModel.ecmwf_ifs.windKt;

describe('request', () => {
  it('asks for knots and epoch times in GMT', async () => {
    expect(await captureQuery()).toMatchObject({
      wind_speed_unit: 'kn',
      timeformat: 'unixtime',
      timezone: 'GMT',
    });
  });

  it.each([
    [LAKE, 'nearest'],
    [COAST, 'sea'],
  ])('selects the grid cell of %j as "%s"', async (location, expected) => {
    const query = await captureQuery({ locations: [location] });

    expect(query.cell_selection).toBe(expected);
  });

  it.each([
    ['seven days in Athens', '2027-07-09T21:00Z', '2027-07-16T21:00Z', '1', '7'],
    [
      'the gusts of a last hour that ends at 00:00 UTC',
      '2027-07-10T00:00Z',
      '2027-07-17T00:00Z',
      '0',
      '8',
    ],
    ['a range in the past', '2027-07-01T06:00Z', '2027-07-03T18:00Z', '9', '0'],
  ])('covers %s', async (_, start, end, pastDays, forecastDays) => {
    const query = await captureQuery({ range: buildRange(start, end) });

    expect(query).toMatchObject({ past_days: pastDays, forecast_days: forecastDays });
  });

  it('returns mixed lake and coast locations in request order', async () => {
    const buildBody = (windKt) => buildLocationBody({ wind_speed_10m_ecmwf_ifs: [windKt] });
    const { fetchHours } = await startClient([
      createJsonHandler(buildBody(20)),
      createJsonHandler([buildBody(10), buildBody(30)]),
    ]);

    const series = await fetchHours({ locations: [LAKE, COAST, { ...LAKE, lat: 46 }] });

    expect(series.map(getFirstWindKt)).toEqual([10, 20, 30]);
  });
});

describe('response', () => {
  it('takes gusts, rain and radiation from the label at the end of the hour', async () => {
    const hours = await parseColumns({
      wind_speed_10m_ecmwf_ifs: [10, 11],
      wind_direction_10m_ecmwf_ifs: [200, 210],
      temperature_2m_ecmwf_ifs: [24, 25],
      cloud_cover_ecmwf_ifs: [30, 40],
      weather_code_ecmwf_ifs: [1, 2],
      wind_gusts_10m_ecmwf_ifs: [14, 16],
      precipitation_ecmwf_ifs: [0, 0.4],
      shortwave_radiation_ecmwf_ifs: [700, 800],
    });

    expect(hours[0].valuesByModel.ecmwf_ifs).toEqual({
      windKt: 10,
      dirDeg: 200,
      tempC: 24,
      cloudCoverPct: 30,
      weatherCode: 1,
      gustKt: 16,
      precipitationMm: 0.4,
      shortwaveWm2: 800,
    });
  });

  it('omits a model from the hours in which its wind is null', async () => {
    const hours = await parseColumns({
      wind_speed_10m_ecmwf_ifs: [10, 11],
      wind_speed_10m_dwd_icon_d2: [12, null],
    });

    expect(hours.map(({ valuesByModel }) => Object.keys(valuesByModel))).toEqual([
      ['ecmwf_ifs', 'dwd_icon_d2'],
      ['ecmwf_ifs'],
    ]);
  });

  it('keeps an absent variable null', async () => {
    const hours = await parseColumns({ wind_speed_10m_ecmwf_ifs: [10] });

    expect(hours[0].valuesByModel.ecmwf_ifs.tempC).toBeNull();
  });

  it('returns no hours when every value is null', async () => {
    expect(await parseColumns({ wind_speed_10m_ecmwf_ifs: [null, null] })).toEqual([]);
  });

  it('drops the hours outside the requested range', async () => {
    const hours = await parseColumns(
      { wind_speed_10m_ecmwf_ifs: [10, 11, 12] },
      { range: buildRange('2027-07-10T13:00Z', '2027-07-10T14:00Z') },
    );

    expect(hours.map(({ timeMs }) => timeMs)).toEqual([Date.parse('2027-07-10T13:00Z')]);
  });

  it('rejects a body that is not a forecast', async () => {
    const { fetchHours } = await startClient([createJsonHandler({ status: 'ok' })]);

    await expect(fetchHours()).rejects.toThrow('Invalid weather response at 0.hourly');
  });

  it('rejects a body with fewer locations than requested', async () => {
    const { fetchHours } = await startClient([createJsonHandler(buildLocationBody())]);

    await expect(fetchHours({ locations: [LAKE, { ...LAKE, lat: 46 }] })).rejects.toThrow(
      'expected 2 locations, received 1',
    );
  });
});

describe('failures', () => {
  const errorBody = { error: true, reason: 'Unavailable' };

  it.each([
    ['status 429', createJsonHandler(errorBody, 429)],
    ['status 500', createJsonHandler(errorBody, 500)],
    ['status 503', createJsonHandler(errorBody, 503)],
    ['a truncated body', (response) => response.end('{"hourly":{"time":[1 read failure')],
    ['an aborted stream', (response) => response.write('{"hourly":', () => response.destroy())],
    ['a stalled body', stallResponse],
    ['a connection without a response', () => undefined],
  ])('retries after %s', async (_, handleFailure) => {
    const handlers = [handleFailure, createJsonHandler(buildLocationBody())];
    const { fetchHours } = await startClient(handlers, { timeoutMs: 500 });

    const series = await fetchHours();

    expect(series.map(getFirstWindKt)).toEqual([18]);
  });

  it.each([
    [503, 3],
    [400, 1],
  ])('gives up on status %i after %i attempts', async (status, attemptCount) => {
    const { fetchHours, getQueries } = await startClient([createJsonHandler(errorBody, status)]);

    await expect(fetchHours()).rejects.toThrow(String(status));
    expect(getQueries()).toHaveLength(attemptCount);
  });

  it("includes the server's reason in the error", async () => {
    const body = { error: true, reason: 'No data is available for this location' };
    const { fetchHours } = await startClient([createJsonHandler(body, 400)]);

    await expect(fetchHours()).rejects.toThrow('No data is available for this location');
  });

  it('stops a running request when the signal aborts', async () => {
    const controller = new AbortController();
    const { fetchHours } = await startClient([() => controller.abort()]);

    await expect(fetchHours({ signal: controller.signal })).rejects.toThrow('aborted');
  });
});
