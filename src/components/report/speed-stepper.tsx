import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { IconButton } from '@/components/ui/controls/icon-button';
import { TEXT_STYLES } from '@/constants/theme';
import { stepWindText } from '@/domain/community/report-input';
import type { WindUnit } from '@/domain/format/units';
import { useTheme } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

/** A longer text does not fit between the buttons of a small phone at the full font size. */
const MAX_FULL_SIZE_LENGTH = 2;

interface SpeedStepperProps {
  text: string;
  unit: WindUnit;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function SpeedStepper({
  text,
  unit,
  isInvalid,
  onChangeText,
}: SpeedStepperProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const unitName = t(`common.windUnitNames.${unit}`);
  const { fontSize } = TEXT_STYLES[text.length > MAX_FULL_SIZE_LENGTH ? 'display' : 'stepper'];

  function stepSpeed(step: 1 | -1): void {
    const nextText = stepWindText(text, step, unit);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(`${nextText} ${unitName}`);
    onChangeText(nextText);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="stepper"
        icon={Minus}
        label={t('report.form.decrease')}
        onPress={() => {
          stepSpeed(-1);
        }}
      />
      <View style={styles.value}>
        <TextInput
          aria-label={t('report.form.wind', { unit: unitName })}
          value={text}
          onChangeText={onChangeText}
          placeholder="?"
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          allowFontScaling={false}
          keyboardAppearance={scheme}
          placeholderTextColor={isInvalid ? colors.warning : colors.textSecondary}
          cursorColor={colors.link}
          style={[styles.input, { fontSize, color: isInvalid ? colors.warning : colors.text }]}
        />
        <Text aria-hidden variant="noteStrong" color="textSecondary" align="center">
          {t(`common.windUnits.${unit}`)}
        </Text>
      </View>
      <IconButton
        variant="stepper"
        icon={Plus}
        label={t('report.form.increase')}
        onPress={() => {
          stepSpeed(1);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  input: {
    width: '100%',
    height: TEXT_STYLES.stepper.lineHeight,
    padding: 0,
    fontFamily: TEXT_STYLES.stepper.fontFamily,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
