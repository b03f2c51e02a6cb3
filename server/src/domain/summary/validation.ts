import type { Language } from '../enums.ts';
import type { WarningType } from '../forecast/enums.ts';
import type { SummarySubject } from './facts.ts';

export const MAX_SUMMARY_LENGTH = 280;
const MAX_SENTENCE_COUNT = 2;

interface LanguagePatterns {
  hazards: Record<WarningType, RegExp>;
  /** Matches the text before a hazard that it negates. */
  negation: RegExp;
  /** Function words of the other supported language. */
  foreignWords: RegExp;
}

const PATTERNS: Record<Language, LanguagePatterns> = {
  en: {
    hazards: {
      thunderstorm: /thunder|lightning/i,
      strong_gusts: /gusts|gusting/i,
      offshore: /off-?shore/i,
      rapid_rise: /rapid|sudden|quick|sharp|abrupt|\bfast\b/i,
    },
    negation: /\b(no|without) (\p{L}+ ){0,2}$/iu,
    foreignWords: /\b(und|der|mit|für)\b/i,
  },
  de: {
    hazards: {
      thunderstorm: /gewitter/i,
      strong_gusts: /böen/i,
      offshore: /ablandig/i,
      rapid_rise: /rasch|schnell|plötzlich|sprunghaft|abrupt/i,
    },
    negation: /\b(kein\p{L}*|ohne) (\p{L}+ )?$/iu,
    foreignWords: /\b(the|and|with|for)\b/i,
  },
};

const QUANTITY_PATTERN =
  /[\d°]|\b(knots?|knoten|kts?|kn|km\/h|m\/s|mph|bft|beaufort|windstärken?|degrees?|grad|celsius|fahrenheit)\b/i;
const MARKUP_PATTERN = /[<>{}*#`\n]|https?:|www\./i;

function countSentences(text: string): number {
  return text.split(/[.!?…]+/).filter((sentence) => /\p{L}/u.test(sentence)).length;
}

function isHazardMentioned(text: string, type: WarningType, patterns: LanguagePatterns): boolean {
  const index = text.search(patterns.hazards[type]);
  return index >= 0 && !patterns.negation.test(text.slice(0, index));
}

/** Returns the rule that `summaryText` violates, or `null` when it may be shown. */
export function findSummaryViolation(
  summaryText: string,
  { spotName, language, facts }: SummarySubject,
): string | null {
  if (summaryText.length > MAX_SUMMARY_LENGTH) return `length is ${summaryText.length}`;

  // A name such as "St. Peter-Ording" is neither a sentence boundary nor a foreign word.
  const text = summaryText.replaceAll(spotName, 'Spot');
  const patterns = PATTERNS[language];
  const sentenceCount = countSentences(text);
  if (sentenceCount === 0 || sentenceCount > MAX_SENTENCE_COUNT) {
    return `sentence count is ${sentenceCount}`;
  }
  if (QUANTITY_PATTERN.test(text)) return 'contains a number or unit';
  if (MARKUP_PATTERN.test(text)) return 'contains markup or a link';
  if (patterns.foreignWords.test(text)) return `language is not ${language}`;

  const omitted = facts.warnings.find(({ type }) => !isHazardMentioned(text, type, patterns));
  return omitted ? `omits the ${omitted.type} warning` : null;
}
