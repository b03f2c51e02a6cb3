import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { GradeBadge } from '@/components/ui/content/grade-badge';
import { Icon } from '@/components/ui/content/icon';
import { RangeText } from '@/components/ui/content/range-text';
import { StatusTag } from '@/components/ui/content/status-tag';
import { Text } from '@/components/ui/content/text';
import { SPACING, type ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';
import type { Recommendation } from '@/hooks/spots/use-recommendations';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useTheme } from '@/hooks/ui/use-theme';

interface RecommendationRowProps {
  recommendation: Recommendation;
  rank: number;
  onPress: () => void;
}

const REASON_STYLES = {
  wind: { color: 'textSecondary' },
  tide_usable: { color: 'link', icon: Waves },
  tide_partial: { color: 'text', icon: Waves },
  tide_unusable: { color: 'warning', icon: Waves },
} as const;

function useReasonText({ reason, spot }: Recommendation): string {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();

  switch (reason.type) {
    case 'wind': {
      const steadiness = t(`forecast.steadiness.${reason.isSteady ? 'steady' : 'gusty'}`);
      return reason.shoreAngle
        ? `${steadiness} · ${t(`forecast.shoreAngles.${reason.shoreAngle}`)}`
        : steadiness;
    }
    case 'tide_usable':
      return t('recommend.reasons.tide_usable');
    case 'tide_partial': {
      const spans = reason.usableSpans.map(({ start, end }) =>
        formatTimeRange(start, end, spot.timeZone),
      );
      return t('recommend.reasons.tide_partial', { times: spans.join(', ') });
    }
    case 'tide_unusable':
      return t('forecast.tide.noFit');
  }
}

export function RecommendationRow({
  recommendation,
  rank,
  onPress,
}: RecommendationRowProps): ReactNode {
  const { spot, window, distanceKm, isEstimate, warningTypes } = recommendation;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { formatHourRange, formatWindRange, formatZoneLabel } = useFormatters();
  // In the order in which a screen reader speaks them.
  const texts = {
    title: `${rank}. ${spot.name}`,
    grade: t(`ui.grades.${window.grade}`),
    hours: formatHourRange(window.start, window.end, spot.timeZone),
    zone: formatZoneLabel(spot.timeZone),
    wind: formatWindRange(window.minWindKt, window.maxWindKt),
    distance: t('recommend.distance', { distance: Math.round(distanceKm) }),
    reason: useReasonText(recommendation),
    warnings: warningTypes.map((type) => t(`forecast.warnings.${type}`)).join(', '),
    estimate: isEstimate ? t('recommend.estimate') : null,
  };

  return (
    <Pressable
      role="button"
      aria-label={Object.values(texts).filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.inset }]}
    >
      <Text variant="heading" align="center" style={styles.rank}>
        {rank}
      </Text>
      <View style={styles.body}>
        <View style={isLargeText ? styles.stackedHeader : styles.header}>
          <Text variant="subheading" style={!isLargeText && styles.name}>
            {spot.name}
          </Text>
          <GradeBadge grade={window.grade} />
        </View>
        <Text color="textSecondary">
          <Text variant="strong">{texts.hours}</Text>
          {` · ${texts.wind} · ${texts.distance}`}
        </Text>
        <View style={styles.footer}>
          <View style={styles.notes}>
            <RowNote text={texts.zone} color="textSecondary" />
            <RowNote text={texts.reason} {...REASON_STYLES[recommendation.reason.type]} />
            <RowNote text={texts.warnings} color="warning" icon={TriangleAlert} />
          </View>
          {texts.estimate !== null && <StatusTag label={texts.estimate} isDashed />}
        </View>
      </View>
    </Pressable>
  );
}

interface RowNoteProps {
  text: string | null;
  color: ColorName;
  icon?: LucideIcon;
}

function RowNote({ text, color, icon }: RowNoteProps): ReactNode {
  if (!text) return null;

  return (
    <View style={styles.note}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <View style={styles.noteText}>
        <RangeText variant={icon ? 'noteStrong' : 'note'} color={color} text={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: SPACING.xl,
  },
  rank: { minWidth: 26 },
  body: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedHeader: { alignItems: 'flex-start' },
  name: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  notes: { maxWidth: '100%' },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  noteText: { flexShrink: 1 },
});
