import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/controls/field';
import { TextLink } from '@/components/ui/controls/text-link';
import { BottomSheet } from '@/components/ui/layout/bottom-sheet';
import { ListRow } from '@/components/ui/layout/list';
import {
  MAX_BODY_WEIGHT_KG,
  MIN_BODY_WEIGHT_KG,
  parseBodyWeightKg,
} from '@/domain/account/settings';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useSettings } from '@/hooks/app/use-settings';
import { useUpdateSettings } from '@/hooks/app/use-update-settings';

export function BodyWeightRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { bodyWeightKg } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isEditing, setIsEditing] = useState(false);
  const weightText = bodyWeightKg === null ? null : formatDecimal(bodyWeightKg);

  function saveWeight(weightKg: number | null): void {
    updateSettings({ bodyWeightKg: weightKg });
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        title={t('settings.bodyWeight.title')}
        subtitle={t('settings.bodyWeight.subtitle')}
        value={
          weightText
            ? t('settings.bodyWeight.value', { weight: weightText })
            : t('settings.bodyWeight.notSet')
        }
        onPress={() => {
          setIsEditing(true);
        }}
      />
      <BottomSheet
        isVisible={isEditing}
        onClose={() => {
          setIsEditing(false);
        }}
        title={t('settings.bodyWeight.title')}
        message={t('settings.bodyWeight.message')}
      >
        <BodyWeightForm savedText={weightText} onSave={saveWeight} />
      </BottomSheet>
    </>
  );
}

interface BodyWeightFormProps {
  savedText: string | null;
  onSave: (weightKg: number | null) => void;
}

function BodyWeightForm({ savedText, onSave }: BodyWeightFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(savedText ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const weightKg = parseBodyWeightKg(text);
  const errorText = t('settings.bodyWeight.invalid', {
    minKg: MIN_BODY_WEIGHT_KG,
    maxKg: MAX_BODY_WEIGHT_KG,
  });

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (weightKg !== null) onSave(weightKg);
  }

  return (
    <>
      <Field
        label={t('settings.bodyWeight.label')}
        suffix={t('settings.bodyWeight.unit')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        error={isSubmitted && weightKg === null ? errorText : null}
        inputMode="decimal"
        autoFocus
      />
      <Button label={t('common.actions.save')} onPress={handleSubmit} />
      <TextLink
        label={savedText ? t('settings.bodyWeight.remove') : t('common.actions.cancel')}
        onPress={() => {
          onSave(null);
        }}
      />
    </>
  );
}
