import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { ButtonRow } from '@/components/ui/controls/button-row';
import { FieldError } from '@/components/ui/controls/field-error';
import { Card } from '@/components/ui/layout/card';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { MAX_WIND_KT } from '@/domain/community/report-input';
import { parseDecimalInput } from '@/domain/format/decimal-input';
import { useReportForm } from '@/hooks/reports/use-report-form';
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
