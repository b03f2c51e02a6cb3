import type { Grade } from '../enums.ts';
import type { ExclusionReason, WarningType } from '../forecast/enums.ts';
import type { CompassPoint, DayPeriod } from './facts.ts';

/** The vocabulary and sentence patterns of the rule-built summary in one language. */
export interface SummaryPhrases {
  periods: Record<DayPeriod, string>;
  grades: Record<Grade, string>;
  winds: Record<CompassPoint | 'unknown', string>;
  hazards: Record<WarningType, string>;
  noWindowSentences: Record<ExclusionReason, string>;
  describeSession: (parts: {
    grade: string;
    period: string;
    wind: string;
    isSteady: boolean;
    otherPeriod: string | undefined;
  }) => string;
  describeUnsafeWind: (period: string) => string;
  describeWarnings: (warnings: { hazard: string; period: string }[]) => string;
}
