import type { Language } from '../enums.ts';
import { isWindowRideable, type SummaryFacts } from './facts.ts';
import { GERMAN_PHRASES } from './phrases-de.ts';
import { ENGLISH_PHRASES } from './phrases-en.ts';
import type { SummaryPhrases } from './phrases.ts';

interface RuleSummary {
  /** One sentence about the wind, followed by `warning` if there is one. */
  text: string;
  warning: string | null;
}

const PHRASES: Record<Language, SummaryPhrases> = { en: ENGLISH_PHRASES, de: GERMAN_PHRASES };

function describeWind({ windows, noWindowReason }: SummaryFacts, phrases: SummaryPhrases): string {
  const [best, ...others] = windows;
  if (!best) return phrases.noWindowSentences[noWindowReason ?? 'no_data'];
  if (!best.isSafe) return phrases.describeUnsafeWind(phrases.periods[best.period]);
  if (!best.isTideUsable) return phrases.describeUnusableTide(phrases.periods[best.period]);

  const other = others.find((window) => isWindowRideable(window) && window.period !== best.period);
  return phrases.describeSession({
    grade: phrases.grades[best.grade],
    period: phrases.periods[best.period],
    wind: phrases.winds[best.compassPoint ?? 'unknown'],
    isSteady: best.isSteady,
    otherPeriod: other && phrases.periods[other.period],
  });
}

export function buildRuleSummary(facts: SummaryFacts, language: Language): RuleSummary {
  const phrases = PHRASES[language];
  const windSentence = describeWind(facts, phrases);
  if (facts.warnings.length === 0) return { text: windSentence, warning: null };

  const warning = phrases.describeWarnings(
    facts.warnings.map(({ type, period }) => ({
      hazard: phrases.hazards[type],
      period: phrases.periods[period],
    })),
  );
  return { text: `${windSentence} ${warning}`, warning };
}
