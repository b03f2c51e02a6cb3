import type { Language } from '../enums.ts';
import type { SummarySubject } from './facts.ts';
import { buildRuleSummary } from './rule-summary.ts';
import { MAX_SUMMARY_LENGTH } from './validation.ts';

const LANGUAGE_INSTRUCTIONS: Record<Language, string> = {
  en: 'Write in English.',
  de: 'Write in German and address the reader as "du".',
};

export function buildSummaryPrompts({ spotName, sport, language, facts }: SummarySubject): {
  systemPrompt: string;
  userPrompt: string;
} {
  const instructions = [
    "You summarise one day's wind forecast for a water sports app, like a knowledgeable local.",
    'The input is JSON: the session windows (best first), the warnings and a plain draft.',
    LANGUAGE_INSTRUCTIONS[language],
    `Write at most two sentences and ${MAX_SUMMARY_LENGTH} characters of plain text.`,
    'State only what the input says. Do not name the day.',
    'Use no numbers, clock times, speeds, temperatures or units.',
    "Mention every warning with the draft's word for it, and no other hazard.",
    'Never recommend a window whose isSafe or isTideUsable is false.',
    'If the draft says that it is not safe, say so too. Rate no window above its grade.',
    'Answer with a JSON object whose only field, "text", is the summary.',
  ];
  const draft = buildRuleSummary(facts, language).text;
  return {
    systemPrompt: instructions.join('\n'),
    userPrompt: JSON.stringify({ spotName, sport, language, ...facts, draft }),
  };
}
