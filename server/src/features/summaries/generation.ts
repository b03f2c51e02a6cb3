import pMap from 'p-map';
import { z } from 'zod';

import type { AiClient } from '../../clients/ai-client.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildSummaryPrompts } from '../../domain/summary/prompt.ts';
import { findSummaryViolation } from '../../domain/summary/validation.ts';
import { parseJson } from '../../parse-json.ts';
import { renewForecastVersion } from '../forecasts/state-queries.ts';
import {
  incrementRejectionCount,
  type PendingSummary,
  selectPendingSummaries,
  updateAiText,
} from './queries.ts';

/** Priorities are read again after each batch, so a newly followed spot soon gets its turn. */
const BATCH_SIZE = 12;
const REQUEST_CONCURRENCY = 3;

const answerSchema = z.object({ text: z.string().trim() });
const jsonSchema = z.toJSONSchema(answerSchema);

async function generateSummary(
  { database, clock, logger }: Dependencies,
  ai: AiClient,
  summary: PendingSummary,
  signal: AbortSignal,
): Promise<void> {
  const answer = await ai.requestCompletion({
    ...buildSummaryPrompts(summary),
    jsonSchema,
    signal,
  });
  const text = answerSchema.safeParse(parseJson(answer ?? '')).data?.text;
  const violation = text ? findSummaryViolation(text, summary) : 'answer has no text field';
  if (!text || violation) {
    const { spotId, date, sport, language } = summary;
    logger.info({ spotId, date, sport, language, violation }, 'AI summary rejected');
    await incrementRejectionCount(database, summary);
    return;
  }

  await runInTransaction(database, async (transaction) => {
    await renewForecastVersion(transaction, summary.spotId);
    await updateAiText(transaction, summary, text, clock.getTime());
  });
}

/** Stops after a batch in which the service failed; the next run tries those summaries again. */
export async function generatePendingSummaries(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const { ai, database, logger } = dependencies;
  if (!ai) return;

  try {
    while (!signal.aborted) {
      const summaries = await selectPendingSummaries(database, BATCH_SIZE);
      if (summaries.length === 0) return;
      await pMap(summaries, (summary) => generateSummary(dependencies, ai, summary, signal), {
        concurrency: REQUEST_CONCURRENCY,
        stopOnError: false,
      });
    }
  } catch (error) {
    if (!signal.aborted) logger.warn({ err: error }, 'AI summary generation failed');
  }
}
