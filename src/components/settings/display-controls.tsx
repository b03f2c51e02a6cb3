import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/controls/segmented-control';
import { SIZES, SPACING } from '@/constants/theme';
import { THEME_SETTINGS } from '@/domain/account/settings';
import { TEMP_UNITS, WIND_UNITS } from '@/domain/format/units';
import { useSettings } from '@/hooks/app/use-settings';
import { useUpdateSettings } from '@/hooks/app/use-update-settings';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';

/** The controls for wind unit, temperature unit and theme. */
export function DisplayControls(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={[styles.units, !isLargeText && styles.unitRow]}>
        <SegmentedControl
          label={t('settings.windUnit')}
          options={WIND_UNITS.map((unit) => ({
            value: unit,
            label: t(`common.windUnits.${unit}`),
            accessibilityLabel: t(`common.windUnitNames.${unit}`),
          }))}
          value={settings.windUnit}
          onChange={(windUnit) => {
            updateSettings({ windUnit });
          }}
          style={styles.windUnit}
        />
        <SegmentedControl
          label={t('settings.tempUnit')}
          options={TEMP_UNITS.map((unit) => ({
            value: unit,
            label: t(`common.tempUnits.${unit}`),
          }))}
          value={settings.tempUnit}
          onChange={(tempUnit) => {
            updateSettings({ tempUnit });
          }}
          style={styles.tempUnit}
        />
      </View>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_SETTINGS.map((theme) => ({
          value: theme,
          label: t(`settings.themes.${theme}`),
        }))}
        value={settings.theme}
        onChange={(theme) => {
          updateSettings({ theme });
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  units: { rowGap: SPACING.xl, columnGap: SPACING.md },
  // The row wraps before a segment becomes narrower than a touch target.
  unitRow: { flexDirection: 'row', flexWrap: 'wrap' },
  windUnit: { flexGrow: 4, minWidth: WIND_UNITS.length * SIZES.touchTarget + SPACING.section },
  tempUnit: { flexGrow: 1, minWidth: TEMP_UNITS.length * SIZES.touchTarget + SPACING.lg },
});
