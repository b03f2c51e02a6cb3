import { describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../test/test-server.ts';
import { runJobIfDue } from './job.ts';

const server = setUpTestServer();
const { signal } = new AbortController();

function buildNightlyJob() {
  return { name: 'nightly', schedule: '0 2 * * *', run: vi.fn().mockResolvedValue() };
}

describe('runJobIfDue', () => {
  it('does not run a job again before its next scheduled time', async () => {
    const job = buildNightlyJob();
    await runJobIfDue(server, job, signal);

    server.clock.setTime('2027-07-16T01:59:00Z');
    await runJobIfDue(server, job, signal);

    expect(job.run).toHaveBeenCalledTimes(1);
  });

  it('makes up for a scheduled time that was missed', async () => {
    const job = buildNightlyJob();
    await runJobIfDue(server, job, signal);

    server.clock.setTime('2027-07-16T09:00:00Z');
    await runJobIfDue(server, job, signal);

    expect(job.run).toHaveBeenCalledTimes(2);
  });

  it('skips a job that another instance is running', async () => {
    const otherInstance = await server.addInstance();
    const job = buildNightlyJob();
    job.run.mockImplementationOnce(() => runJobIfDue(otherInstance, job, signal));

    await runJobIfDue(server, job, signal);

    expect(job.run).toHaveBeenCalledTimes(1);
  });

  it('keeps a failed job due', async () => {
    const job = buildNightlyJob();
    job.run.mockRejectedValueOnce(new Error('Job failed'));
    await expect(runJobIfDue(server, job, signal)).rejects.toThrow('Job failed');

    await runJobIfDue(server, job, signal);

    expect(job.run).toHaveBeenCalledTimes(2);
  });

  it('aborts the remaining work of a failed job', async () => {
    const job = buildNightlyJob();
    job.run.mockRejectedValueOnce(new Error('Job failed'));

    await expect(runJobIfDue(server, job, signal)).rejects.toThrow('Job failed');

    const [, jobSignal] = job.run.mock.lastCall;
    expect(jobSignal.aborted).toBe(true);
  });

  it('keeps an aborted job due', async () => {
    const job = buildNightlyJob();
    await runJobIfDue(server, job, AbortSignal.abort());

    await runJobIfDue(server, job, signal);

    expect(job.run).toHaveBeenCalledTimes(2);
  });
});
