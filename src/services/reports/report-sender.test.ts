import { focusManager, onlineManager } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { buildQueuedReport } from '../../../test/report-builders';
import { sessionStore } from '../account/session-store';
import { ApiError, createNetworkError } from '../api/api-error';
import { restorePersistedStores } from '../storage/persisted-store';
import { enqueueReport, reportQueueStore } from './report-queue';
import { startReportSender } from './report-sender';

let sendReport, onOutcome, stopSender;

const signInAs = (id) => sessionStore.setState({ session: { token: id, user: { id } } });
const listAttemptedIds = () => sendReport.mock.calls.map(([{ report }]) => report.id);

async function submitReport(id, userId) {
  await enqueueReport(buildQueuedReport(id, userId));
  await vi.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  vi.useFakeTimers({ now: 0 });
  await restorePersistedStores();
  signInAs('nina');
  sendReport = vi.fn();
  onOutcome = vi.fn();
  stopSender = startReportSender({ sendReport, onOutcome });
});

afterEach(() => {
  stopSender();
  vi.useRealTimers();
});

it('removes a report once it is sent', async () => {
  await submitReport('a');

  expect(listAttemptedIds()).toEqual(['a']);
  expect(reportQueueStore.getState()).toEqual([]);
});

it.each([
  [0, 'network_error'],
  [401, 'unauthenticated'],
  [404, 'unexpected_response'],
  [429, 'rate_limited'],
  [503, 'unexpected_response'],
])('retries with the same id after %i %s', async (status, code) => {
  sendReport.mockRejectedValueOnce(new ApiError(status, { code }));

  await submitReport('a');
  await vi.runAllTimersAsync();

  expect(listAttemptedIds()).toEqual(['a', 'a']);
});

it.each([
  [422, 'report_too_old', 'tooOld'],
  [422, 'report_in_future', 'inFuture'],
  [429, 'report_limit_reached', 'limitReached'],
  [400, 'invalid_request', 'refused'],
])('keeps a report after %i %s with the reason %s', async (status, code, rejectionReason) => {
  sendReport.mockRejectedValueOnce(new ApiError(status, { code }));

  await submitReport('a');
  await vi.runAllTimersAsync();

  expect(reportQueueStore.getState()).toMatchObject([{ rejectionReason }]);
});

it('continues after a rejected report', async () => {
  sendReport.mockRejectedValueOnce(new ApiError(422, { code: 'report_too_old' }));

  await Promise.all([submitReport('a'), submitReport('b')]);

  expect(listAttemptedIds()).toEqual(['a', 'b']);
});

it('doubles the retry delay from 2 seconds up to a minute', async () => {
  const attemptSeconds = [];
  sendReport.mockImplementation(() => {
    attemptSeconds.push(Date.now() / 1000);
    throw createNetworkError();
  });

  await submitReport('a');
  await vi.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

it('announces a deferral once', async () => {
  sendReport.mockRejectedValue(createNetworkError());

  await submitReport('a');
  await vi.advanceTimersByTimeAsync(200_000);

  expect(onOutcome.mock.calls).toEqual([['deferred']]);
});

it.each([
  ['reconnecting', (isOnline) => onlineManager.setOnline(isOnline)],
  ['returning to the foreground', (isFocused) => focusManager.setFocused(isFocused)],
])('retries at once on %s', async (_name, setAvailability) => {
  setAvailability(false);
  sendReport.mockRejectedValueOnce(createNetworkError());
  await submitReport('a');

  setAvailability(true);

  expect(listAttemptedIds()).toEqual(['a', 'a']);
});

it('sends one report at a time', async () => {
  sendReport.mockReturnValue(new Promise(() => undefined));

  await submitReport('a');
  await submitReport('b');

  expect(listAttemptedIds()).toEqual(['a']);
});

it("holds another user's report until that user signs in", async () => {
  await submitReport('a', 'paolo');
  await submitReport('b', 'nina');

  signInAs('paolo');

  expect(listAttemptedIds()).toEqual(['b', 'a']);
});
