import type { Grade } from '../enums.ts';
import type { WarningType } from '../forecast/enums.ts';
import type { CompassPoint, DayPeriod, NoWindowReason } from './facts.ts';

/** The vocabulary and sentence patterns of the rule-built summary in one language. */
export interface SummaryPhrases {
  periods: Record<DayPeriod, string>;
  grades: Record<Grade, string>;
  winds: Record<CompassPoint | 'unknown', string>;
  hazards: Record<WarningType, string>;
  noWindowSentences: Record<NoWindowReason, string>;
  describeSession: (parts: {
    grade: string;
    period: string;
    wind: string;
    isSteady: boolean;
    otherPeriod: string | undefined;
  }) => string;
  describeUnsafeWind: (period: string) => string;
  describeUnusableTide: (period: string) => string;
  describeWarnings: (warnings: { hazard: string; period: string }[]) => string;
}
