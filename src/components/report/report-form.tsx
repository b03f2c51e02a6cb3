import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { SectionHeader } from '@/components/ui/section-header';
import { parseDecimalInput } from '@/domain/decimal-input';
import { MAX_WIND_KT } from '@/domain/report-input';
import { useReportForm } from '@/hooks/use-report-form';
import { getErrorText } from '@/services/error-text';

import { OptionalFields } from './optional-fields';
import { getSpeedErrorText } from './speed-error-text';
import { SpeedPresets } from './speed-presets';
import { SpeedStepper } from './speed-stepper';

export function ReportForm({ spotId }: { spotId: string }): ReactNode {
  const { t } = useTranslation();
  const form = useReportForm(spotId);
  const { unit, windText, errors, storageError } = form;

  return (
    <>
      <SectionHeader isFirst title={t('report.form.title')} />
      <Card>
        <SpeedStepper
          text={windText}
          unit={unit}
          isInvalid={errors.wind !== undefined}
          onChangeText={(text) => {
            form.updateFields({ windText: text });
          }}
        />
        {errors.wind && (
          <FieldError message={getSpeedErrorText(errors.wind, { maxKt: MAX_WIND_KT, unit }, t)} />
        )}
        <SpeedPresets
          unit={unit}
          selectedSpeed={parseDecimalInput(windText)}
          onSelect={(speed) => {
            form.updateFields({ windText: String(speed) });
          }}
        />
        <OptionalFields form={form} />
      </Card>
      {storageError && <FieldError message={getErrorText(storageError, t)} />}
      <ButtonRow>
        <Button variant="secondary" label={t('report.noWind')} onPress={form.submitNoWind} />
        <Button icon={Send} label={t('report.form.send')} onPress={form.submitReport} />
      </ButtonRow>
    </>
  );
}
