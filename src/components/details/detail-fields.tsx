import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { Field } from '@/components/ui/controls/field';
import {
  MAX_DETAIL_LENGTH,
  MAX_TIDE_HEIGHT_M,
  TIDE_BOUNDS,
  type DetailErrors,
  type DetailInput,
} from '@/domain/community/spot-details';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useSpotForecast } from '@/hooks/spots/use-spot-forecast';

import type { DetailScreenProps } from './detail-route';

const ERROR_VALUES = { limit: MAX_DETAIL_LENGTH, maxHeight: MAX_TIDE_HEIGHT_M };

interface DetailFieldsProps extends DetailScreenProps {
  input: DetailInput;
  errors: DetailErrors | null;
  isReadOnly: boolean;
  onChange: (input: DetailInput) => void;
}

export function DetailFields({
  params,
  input,
  errors,
  isReadOnly,
  onChange,
}: DetailFieldsProps): ReactNode {
  const { t } = useTranslation();

  function getInputErrorText(name: keyof DetailErrors): string | undefined {
    const error = errors?.[name];
    return error && t(`details.editor.errors.${error}`, ERROR_VALUES);
  }

  return (
    <>
      <Text variant="subheading">{t(`details.fields.${params.field}.prompt`)}</Text>
      {typeof input === 'string' ? (
        <Field
          label={t(`details.fields.${params.field}.title`)}
          value={input}
          onChangeText={onChange}
          error={getInputErrorText('text')}
          hint={t('details.editor.publicNote')}
          characterLimit={MAX_DETAIL_LENGTH}
          readOnly={isReadOnly}
          multiline
          autoFocus
        />
      ) : (
        <>
          {TIDE_BOUNDS.map((bound) => (
            <Field
              key={bound}
              label={t(`details.tide.${bound}`)}
              value={input[bound]}
              onChangeText={(text) => {
                onChange({ ...input, [bound]: text });
              }}
              error={getInputErrorText(bound)}
              placeholder={t('details.tide.noLimit')}
              suffix={t('details.tide.unit')}
              readOnly={isReadOnly}
              inputMode="decimal"
            />
          ))}
          <TideHint spotId={params.id} />
        </>
      )}
    </>
  );
}

function TideHint({ spotId }: { spotId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const tide = useSpotForecast(spotId).data?.tide;
  const heightsM = tide?.extremes.map(({ heightM }) => heightM) ?? [];
  const sentences = [
    tide && t('forecast.tide.station', { name: tide.station.name, datum: tide.station.chartDatum }),
    heightsM.length > 0 &&
      t('details.tide.extremes', {
        min: formatDecimal(Math.min(...heightsM)),
        max: formatDecimal(Math.max(...heightsM)),
      }),
    t('details.tide.effect'),
  ];

  return (
    <Text variant="note" color="textSecondary">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
