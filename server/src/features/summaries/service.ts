import type { Queryable } from '../../db/database.ts';
import { buildRuleSummary } from '../../domain/summary/rule-summary.ts';
import type { SpotForecast } from '../forecasts/schemas.ts';
import { selectSummaries, type SummaryFilter } from './queries.ts';

/** Returns one summary per day: the AI text for the current facts, or else the rule-built text. */
export async function listSummaries(
  queryable: Queryable,
  filter: SummaryFilter,
): Promise<SpotForecast['summaries']> {
  const rows = await selectSummaries(queryable, filter);
  return rows.map(({ date, facts, aiText, generatedAt }) => {
    const { text, warning } = buildRuleSummary(facts, filter.language);
    return {
      spotId: filter.spotId,
      date,
      sport: filter.sport,
      text: aiText ?? text,
      warning,
      generatedAt: generatedAt.toISOString(),
      source: aiText === null ? 'rules' : 'ai',
    };
  });
}
