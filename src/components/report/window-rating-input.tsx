import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradeBadge } from '@/components/ui/content/grade-badge';
import { RangeText } from '@/components/ui/content/range-text';
import { Text } from '@/components/ui/content/text';
import { FieldError } from '@/components/ui/controls/field-error';
import { StarInput } from '@/components/ui/controls/star-input';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useIsOnline } from '@/hooks/app/use-is-online';
import type { RatingMutation, WindowRating } from '@/hooks/reports/use-ratings';
import { getErrorText } from '@/services/error-text';

interface WindowRatingInputProps {
  rating: WindowRating;
  timeZone: string;
  /** Its pending stars and its error are shown when they concern this window. */
  mutation: RatingMutation;
  onRate: (stars: number) => void;
}

/** The content of a card: what was forecast for a window, and the stars to rate it. */
export function WindowRatingInput({
  rating: { window, stars },
  timeZone,
  mutation,
  onRate,
}: WindowRatingInputProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatHourRange, formatZoneLabel, formatWindRange, formatDirection } =
    useFormatters();
  const isOnline = useIsOnline();
  const ownMutation = mutation.variables?.window.start === window.start ? mutation : undefined;

  const title = `${formatDay(window.date, timeZone)}, ${formatHourRange(window.start, window.end, timeZone)}`;
  const wind = formatWindRange(window.minWindKt, window.maxWindKt);
  const forecastText =
    window.dirDeg === null
      ? t('report.rating.forecast', { wind })
      : t('report.rating.forecastFrom', { wind, direction: formatDirection(window.dirDeg) });

  return (
    <View style={styles.rating}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <RangeText variant="strong" text={title} />
          <Text variant="note" color="textSecondary">
            {[forecastText, formatZoneLabel(timeZone)].filter(Boolean).join('\n')}
          </Text>
        </View>
        <GradeBadge grade={window.grade} />
      </View>
      <StarInput
        label={title}
        value={ownMutation?.isPending ? ownMutation.variables.stars : stars}
        onChange={onRate}
        isDisabled={!isOnline}
      />
      {isOnline ? (
        <View style={styles.scale}>
          <Text variant="note" color="textSecondary">
            {t('report.rating.worst')}
          </Text>
          <Text variant="note" color="textSecondary">
            {t('report.rating.best')}
          </Text>
        </View>
      ) : (
        <Text variant="note" color="textSecondary" align="center">
          {t('report.rating.offline')}
        </Text>
      )}
      {ownMutation?.error && <FieldError message={getErrorText(ownMutation.error, t)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  scale: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
});
