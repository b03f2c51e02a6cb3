import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { convertToReportedKnots } from '@/domain/report-input';
import { dismissPrompt } from '@/domain/wind-prompt';
import { createReport, useEnqueueMutation } from '@/hooks/use-report-queue';
import { useSettings } from '@/hooks/use-settings';
import type { PromptSpot } from '@/hooks/use-wind-prompt';
import { getErrorText } from '@/services/error-text';
import { promptScheduleStore, savePromptSchedule } from '@/services/reports/prompt-schedule-store';

import { PromptCard } from './prompt-card';
import { SpeedPresets } from './speed-presets';

function handleDismiss(): void {
  savePromptSchedule(dismissPrompt(promptScheduleStore.getState()));
}

export function WindPrompt({ spot, userId }: { spot: PromptSpot; userId: string }): ReactNode {
  const { t } = useTranslation();
  const { windUnit } = useSettings();
  const { mutate: enqueueReport, isPending, error } = useEnqueueMutation();

  function submitSpeed(speed: number): void {
    if (isPending) return;
    const windKt = convertToReportedKnots(speed, windUnit);
    const report = createReport({ windKt, gustKt: null, dirDeg: null, note: '' }, 'prompted');
    enqueueReport({ userId, spotId: spot.id, report });
  }

  return (
    <PromptCard spotName={spot.name} question={t('report.prompt.title')} onDismiss={handleDismiss}>
      <Text variant="note" color="textSecondary">
        {t('report.prompt.message', { unit: t(`common.windUnits.${windUnit}`) })}
      </Text>
      <Button
        variant="secondary"
        label={t('report.noWind')}
        onPress={() => {
          submitSpeed(0);
        }}
      />
      <SpeedPresets unit={windUnit} onSelect={submitSpeed} />
      {error && <FieldError message={getErrorText(error, t)} />}
    </PromptCard>
  );
}
