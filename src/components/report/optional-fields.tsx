import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/controls/field';
import { Separator } from '@/components/ui/layout/separator';
import { SPACING } from '@/constants/theme';
import { MAX_GUST_KT, MAX_NOTE_LENGTH } from '@/domain/community/report-input';
import type { ReportFormState } from '@/hooks/reports/use-report-form';

import { DirectionPicker } from './direction-picker';
import { getSpeedErrorText } from './speed-error-text';

export function OptionalFields({ form }: { form: ReportFormState }): ReactNode {
  const { t } = useTranslation();
  // A note that is restored from a draft must not open the keyboard.
  const [shouldFocusNote, setShouldFocusNote] = useState(false);
  const { unit, dirDeg, gustText, note, errors, updateFields, updateNote } = form;

  function renderAddButton(name: 'direction' | 'gusts' | 'note', addField: () => void): ReactNode {
    return (
      <Button
        variant="quiet"
        icon={Plus}
        label={t(`report.form.${name}`)}
        aria-label={t(`report.form.add.${name}`)}
        onPress={addField}
        style={styles.addButton}
      />
    );
  }

  return (
    <>
      {dirDeg !== undefined && (
        <>
          <Separator />
          <DirectionPicker
            dirDeg={dirDeg}
            onChange={(nextDirDeg) => {
              updateFields({ dirDeg: nextDirDeg });
            }}
          />
        </>
      )}
      {gustText !== undefined && (
        <Field
          label={t('report.form.gusts')}
          value={gustText}
          onChangeText={(text) => {
            updateFields({ gustText: text });
          }}
          suffix={t(`common.windUnits.${unit}`)}
          error={errors.gust && getSpeedErrorText(errors.gust, { maxKt: MAX_GUST_KT, unit }, t)}
          inputMode="decimal"
          returnKeyType="done"
          autoFocus
        />
      )}
      {note !== undefined && (
        <Field
          label={t('report.form.note')}
          value={note}
          onChangeText={updateNote}
          placeholder={t('report.form.notePlaceholder')}
          characterLimit={MAX_NOTE_LENGTH}
          error={errors.note && t('report.form.errors.tooLong', { limit: MAX_NOTE_LENGTH })}
          multiline
          autoFocus={shouldFocusNote}
        />
      )}
      {[dirDeg, gustText, note].includes(undefined) && (
        <View style={styles.addButtons}>
          {dirDeg === undefined &&
            renderAddButton('direction', () => {
              updateFields({ dirDeg: null });
            })}
          {gustText === undefined &&
            renderAddButton('gusts', () => {
              updateFields({ gustText: '' });
            })}
          {note === undefined &&
            renderAddButton('note', () => {
              setShouldFocusNote(true);
              updateNote('');
            })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  addButton: { flexGrow: 1, gap: SPACING.xxs, paddingHorizontal: SPACING.sm },
});
