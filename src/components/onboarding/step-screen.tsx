import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { StepProgress } from '@/components/ui/feedback/progress';
import { Screen } from '@/components/ui/layout/screen';
import { SIZES, SPACING } from '@/constants/theme';
import { useHasElapsed } from '@/hooks/ui/use-has-elapsed';
import { goBack } from '@/services/navigation';

const STEP_COUNT = 4;
/** Every step has its button in the same position, so a double tap would otherwise skip a step. */
const FOOTER_INPUT_DELAY_MS = 500;

interface StepScreenProps {
  /** Counted from 1. */
  stepNumber: number;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  stepNumber,
  title,
  message,
  footer,
  children,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const isFooterEnabled = useHasElapsed(FOOTER_INPUT_DELAY_MS);
  const isFirstStep = stepNumber === 1;

  return (
    <Screen
      onBack={isFirstStep ? undefined : goBack}
      headerContent={
        <View style={isFirstStep && styles.backButtonSpace}>
          <StepProgress stepNumber={stepNumber} stepCount={STEP_COUNT} />
        </View>
      }
      headerAction={
        <Text variant="note" color="textSecondary" align="right" style={styles.counter}>
          {t('onboarding.progress', { stepNumber, stepCount: STEP_COUNT })}
        </Text>
      }
      footer={<View style={[styles.footer, !isFooterEnabled && styles.inert]}>{footer}</View>}
    >
      <View style={styles.texts}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButtonSpace: { marginLeft: SIZES.touchTarget + SPACING.xl },
  footer: { gap: SPACING.xs },
  inert: { pointerEvents: 'none' },
  counter: { minWidth: SIZES.touchTarget },
  texts: { gap: SPACING.xs, marginVertical: SPACING.xs },
});
