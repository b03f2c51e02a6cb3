import { beforeEach, expect, it } from 'vitest';

import { createUser, insertRow } from '../../../test/factories.ts';
import { createDailyWind, createForecast, fetchForecast } from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { generateSummariesJob } from './jobs.ts';

const AI_TEXT = 'Super Session!';
const RULE_TEXT = 'A steady southerly brings a good session in the afternoon.';
/** 7 days, 3 sports and 2 languages. */
const SUMMARIES_PER_SPOT = 42;

let prompts, getAnswer;

const server = setUpTestServer(() => ({
  ai: {
    async requestCompletion({ userPrompt }) {
      prompts.push(JSON.parse(userPrompt));
      return getAnswer(prompts.at(-1));
    },
  },
}));

beforeEach(() => {
  prompts = [];
  getAnswer = () => JSON.stringify({ text: AI_TEXT });
});

const generateSummaries = () => server.runJob(generateSummariesJob);
const setAfternoonWind = (spot, values) =>
  createForecast(server, spot, createDailyWind(13, 17, values));

async function createWindySpot(overrides) {
  const spot = await createSpot(server, overrides);
  await setAfternoonWind(spot, { windKt: 16 });
  return spot;
}

async function fetchTodaySummary(spot, query) {
  const { summaries } = await fetchForecast(server, spot, query);
  return summaries[0];
}

it('serves the rule-built text when no AI service is configured', async () => {
  await server.restartServer({ ai: null });
  const spot = await createWindySpot();

  await generateSummaries();

  expect(await fetchTodaySummary(spot)).toMatchObject({ text: RULE_TEXT, source: 'rules' });
});

it('replaces a cached rule-built text with the AI text', async () => {
  const spot = await createWindySpot();
  await fetchTodaySummary(spot);

  await generateSummaries();

  expect(await fetchTodaySummary(spot)).toMatchObject({ text: AI_TEXT, source: 'ai' });
});

it('serves the text of the requested sport and language', async () => {
  const spot = await createWindySpot();
  getAnswer = ({ sport, language }) => JSON.stringify({ text: `${sport} ${language}` });

  await generateSummaries();

  const summary = await fetchTodaySummary(spot, { sport: 'wingfoil', language: 'de' });
  expect(summary.text).toBe('wingfoil de');
});

it.each([
  ['is unreachable', () => Promise.reject(new Error('ECONNREFUSED'))],
  ['does not finish its answer', () => null],
  ['answers with invalid JSON', () => '{"text":'],
  ['answers with another field', () => '{"summary":"Windy."}'],
  ['writes three sentences', () => '{"text":"Windy. Sunny. Go."}'],
])('keeps the rule-built text when the service %s', async (_, getInvalidAnswer) => {
  const spot = await createWindySpot();
  getAnswer = getInvalidAnswer;

  await generateSummaries();

  expect(await fetchTodaySummary(spot)).toMatchObject({ text: RULE_TEXT, source: 'rules' });
});

it('discards an AI text as soon as a warning appears', async () => {
  const spot = await createWindySpot();
  await generateSummaries();

  await setAfternoonWind(spot, { windKt: 20, gustKt: 32 });

  expect(await fetchTodaySummary(spot)).toMatchObject({
    source: 'rules',
    warning: 'Watch out for strong gusts in the afternoon.',
  });
});

it('drops an answer whose facts changed while it was generated', async () => {
  const spot = await createWindySpot();
  let refresh;
  getAnswer = async () => {
    refresh ??= setAfternoonWind(spot, { windKt: 20, gustKt: 32 });
    await refresh;
    return JSON.stringify({ text: AI_TEXT });
  };

  await generateSummaries();

  expect((await fetchTodaySummary(spot)).source).toBe('rules');
});

it('requests nothing after a refresh that leaves the facts unchanged', async () => {
  const spot = await createWindySpot();
  await generateSummaries();
  await setAfternoonWind(spot, { windKt: 16.2 });

  await generateSummaries();

  expect(prompts).toHaveLength(SUMMARIES_PER_SPOT);
});

it('gives up on a summary after two invalid answers', async () => {
  await createWindySpot();
  getAnswer = () => null;

  await generateSummaries();
  await generateSummaries();

  expect(prompts).toHaveLength(2 * SUMMARIES_PER_SPOT);
});

it('generates the summaries once an unreachable service is back', async () => {
  const spot = await createWindySpot();
  getAnswer = () => Promise.reject(new Error('ECONNREFUSED'));
  await generateSummaries();
  await generateSummaries();
  getAnswer = () => JSON.stringify({ text: AI_TEXT });

  await generateSummaries();

  expect((await fetchTodaySummary(spot)).source).toBe('ai');
});

it('logs why the service failed', async () => {
  await createWindySpot();
  getAnswer = () => Promise.reject(new Error('401 Unauthorized'));

  await generateSummaries();

  expect(server.logLines.join()).toContain('401 Unauthorized');
});

it('finishes a followed spot before it starts another', async () => {
  await createWindySpot({ name: 'Other' });
  const followed = await createWindySpot({ name: 'Followed' });
  const user = await createUser(server);
  await insertRow(server, 'follows', { userId: user.id, spotId: followed.id });

  await generateSummaries();

  expect(prompts.findIndex(({ spotName }) => spotName === 'Other')).toBe(SUMMARIES_PER_SPOT);
});

it('skips a catalogue spot that nobody follows', async () => {
  await createWindySpot({ status: 'catalogue' });

  await generateSummaries();

  expect(prompts).toEqual([]);
});

it('drops the summaries of past days at the next refresh', async () => {
  const spot = await createWindySpot();
  server.clock.setTime('2027-07-16T08:00:00Z');

  await setAfternoonWind(spot, { windKt: 16 });

  expect((await fetchTodaySummary(spot)).date).toBe('2027-07-16');
});
