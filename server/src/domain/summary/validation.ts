import { type Grade, GRADES, type Language } from '../enums.ts';
import type { WarningType } from '../forecast/enums.ts';
import { isWindowRideable, type SummaryFacts, type SummarySubject } from './facts.ts';

export const MAX_SUMMARY_LENGTH = 280;
const MAX_SENTENCE_COUNT = 2;

interface LanguagePatterns {
  hazards: Record<WarningType, RegExp>;
  /** Words that promise a session of this grade. */
  grades: Record<Grade, RegExp>;
  unsafeStatement: RegExp;
  /** Matches the text before a word that it negates. */
  precedingNegation: RegExp;
  /** Matches the text after a word that it negates. */
  followingNegation: RegExp;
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
    grades: {
      fair: /\b(fair|decent|enjoy)\b/i,
      good: /\bgood\b/i,
      great: /\b(great|excellent|fantastic|ideal|perfect|superb)\b/i,
      epic: /\bepic\b/i,
    },
    unsafeStatement: /unsafe|(not|n['’]t) safe|danger|stay (ashore|on land|off the water)/i,
    precedingNegation: /\b(no|not|without) (\p{L}+ ){0,2}$/iu,
    followingNegation: /^\p{L}* (\p{L}+ ){0,2}(unlikely|not (expected|forecast|likely))\b/iu,
    foreignWords: /\b(und|der|mit|für)\b/i,
  },
  de: {
    hazards: {
      thunderstorm: /gewitter/i,
      strong_gusts: /böen/i,
      offshore: /ablandig/i,
      rapid_rise: /rasch|schnell|plötzlich|sprunghaft|abrupt/i,
    },
    grades: {
      fair: /\b(passabe?l|genieß)/i,
      good: /\bgut(e[mnrs]?)?\b/i,
      great: /\b(sehr gut|hervorragend|fantastisch|ideal|perfekt)/i,
      epic: /\bepisch/i,
    },
    unsafeStatement:
      /unsicher|nicht sicher|\bgefährlich|\bgefahr\b|bleib\p{L}* (\p{L}+ )?an land/iu,
    precedingNegation: /\b(kein\p{L}*|nicht|ohne) (\p{L}+ )?$/iu,
    followingNegation:
      /^\p{L}* (\p{L}+ ){0,2}(unwahrscheinlich|bleib(t|en) aus|nicht (zu erwarten|erwartet|in sicht))\b/iu,
    foreignWords: /\b(the|and|with|for)\b/i,
  },
};

const QUANTITY_PATTERN =
  /[\d°]|\b(knots?|knoten|kts?|kn|km\/h|m\/s|mph|bft|beaufort|windstärken?|degrees?|grad|celsius|fahrenheit)\b/i;
const MARKUP_PATTERN = /[<>{}*#`\n]|https?:|www\./i;

function countSentences(text: string): number {
  return text.split(/[.!?…]+/).filter((sentence) => /\p{L}/u.test(sentence)).length;
}

/** True when `text` contains `word` at least once without a negation. */
function isAffirmed(text: string, word: RegExp, patterns: LanguagePatterns): boolean {
  return [...text.matchAll(new RegExp(word, 'giu'))].some(
    (match) =>
      !patterns.precedingNegation.test(text.slice(0, match.index)) &&
      !patterns.followingNegation.test(text.slice(match.index + match[0].length)),
  );
}

function findContradiction(
  text: string,
  { windows, warnings }: SummaryFacts,
  patterns: LanguagePatterns,
): string | null {
  const omitted = warnings.find(({ type }) => !isAffirmed(text, patterns.hazards[type], patterns));
  if (omitted) return `omits the ${omitted.type} warning`;

  const [bestWindow] = windows;
  if (bestWindow?.isSafe === false && !isAffirmed(text, patterns.unsafeStatement, patterns)) {
    return 'omits that the window is unsafe';
  }

  const bestGrade = windows.find(isWindowRideable)?.grade;
  const higherGrades = bestGrade ? GRADES.slice(GRADES.indexOf(bestGrade) + 1) : GRADES;
  const promised = higherGrades.findLast((grade) =>
    isAffirmed(text, patterns.grades[grade], patterns),
  );
  return promised ? `promises grade=${promised}, which no rideable window has` : null;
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

  return findContradiction(text, facts, patterns);
}
