import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { FieldError } from '@/components/ui/controls/field-error';
import { convertToReportedKnots } from '@/domain/community/report-input';
import { dismissPrompt } from '@/domain/community/wind-prompt';
import { useSettings } from '@/hooks/app/use-settings';
import { createReport, useEnqueueMutation } from '@/hooks/reports/use-report-queue';
import type { PromptSpot } from '@/hooks/reports/use-wind-prompt';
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
