import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type ColorName } from '@/constants/theme';
import type { Grade } from '@/domain/forecast/grade';
import { useTheme } from '@/hooks/ui/use-theme';

import { Card, PressableCard } from '../layout/card';
import { GradeDots, ON_GRADE_COLORS } from './grade-badge';
import { Icon } from './icon';
import { RangeText } from './range-text';
import { Text } from './text';

export type Answer = Grade | 'noWindow' | 'ungraded' | 'unsafe';

interface AnswerCardProps {
  answer: Answer;
  /** At the end of the band, such as the sport. */
  tag: string;
  title: string;
  /** Text under the title. */
  message?: ReactNode;
  /** Further content under the message, inside the padding. */
  children?: ReactNode;
  /** Content that reaches the card's outline. */
  footer?: ReactNode;
  onPress?: () => void;
}

/** The card that lies on a scene and says whether and when to ride. */
export function AnswerCard({
  answer,
  tag,
  title,
  message,
  children,
  footer,
  onPress,
}: AnswerCardProps): ReactNode {
  const content = (
    <>
      <AnswerBand answer={answer} tag={tag} />
      <View style={styles.body}>
        <View style={styles.headline}>
          <View style={styles.texts}>
            <RangeText role="heading" variant="display" text={title} />
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </View>
          {onPress && <Icon icon={ChevronRight} color="textSecondary" />}
        </View>
        {children}
      </View>
      {footer}
    </>
  );

  return onPress ? (
    <PressableCard isFlush onPress={onPress}>
      {content}
    </PressableCard>
  ) : (
    <Card isFlush>{content}</Card>
  );
}

function getBandColors(answer: Answer): { fill: ColorName; text: ColorName } {
  if (answer === 'noWindow' || answer === 'ungraded') return { fill: 'inset', text: 'text' };
  if (answer === 'unsafe') return { fill: 'warning', text: 'onWarning' };
  return { fill: answer, text: ON_GRADE_COLORS[answer] };
}

function AnswerBand({ answer, tag }: Pick<AnswerCardProps, 'answer' | 'tag'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, text } = getBandColors(answer);
  const isGrade = answer !== 'noWindow' && answer !== 'ungraded' && answer !== 'unsafe';

  return (
    <View style={[styles.band, { backgroundColor: colors[fill], borderColor: colors.outline }]}>
      <View style={styles.grade}>
        {answer === 'unsafe' && <Icon icon={TriangleAlert} color={text} />}
        <Text variant="heading" color={text}>
          {isGrade ? t(`ui.grades.${answer}`) : t(`ui.answers.${answer}`)}
        </Text>
        {isGrade && <GradeDots grade={answer} />}
      </View>
      <Text variant="label" color={text}>
        {tag}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderBottomWidth: SIZES.outline,
  },
  grade: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xxs },
});
