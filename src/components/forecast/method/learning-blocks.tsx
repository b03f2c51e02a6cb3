import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { convertFromKnots } from '@/domain/format/units';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useSettings } from '@/hooks/app/use-settings';

import type { SpotForecast } from '../forecast-types';
import { BarRow, MethodBlock } from './method-block';

const MAX_MODEL_ROW_COUNT = 6;
/** A smaller correction disappears when speeds are rounded. */
const MIN_VISIBLE_CORRECTION_KT = 0.5;

/** Beaufort is not linear, so a difference between two speeds is given in knots instead. */
function useSpeedDifferenceFormatter(): (differenceKt: number) => string {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { windUnit } = useSettings();
  const unit = windUnit === 'bft' ? 'kt' : windUnit;

  return (differenceKt) =>
    `${formatDecimal(convertFromKnots(Math.abs(differenceKt), unit))} ${t(`common.windUnits.${unit}`)}`;
}

export function ModelMixBlock({
  modelMix,
  modelNames,
}: Pick<SpotForecast, 'modelMix' | 'modelNames'>): ReactNode {
  const { t } = useTranslation();
  const models = Object.entries(modelMix)
    .map(([modelId, weight]) => ({ name: modelNames[modelId] ?? modelId, weight }))
    .sort((a, b) => b.weight - a.weight);
  const title = t('method.mix.title');

  if (new Set(Object.values(modelMix)).size <= 1) {
    return (
      <MethodBlock
        title={title}
        note={t('method.mix.equal', { names: models.map(({ name }) => name).join(', ') })}
      >
        <Text variant="strong">{t('method.mix.equalCount', { count: models.length })}</Text>
      </MethodBlock>
    );
  }

  const minorModels = models.slice(MAX_MODEL_ROW_COUNT - 1);
  const minorRow = {
    name: t('method.mix.others', { modelCount: minorModels.length }),
    weight: minorModels.reduce((sum, { weight }) => sum + weight, 0),
  };
  const rows =
    models.length > MAX_MODEL_ROW_COUNT
      ? [...models.slice(0, MAX_MODEL_ROW_COUNT - 1), minorRow]
      : models;

  return (
    <MethodBlock title={title}>
      {rows.map((row) => (
        <BarRow
          key={row.name}
          label={row.name}
          fraction={row.weight}
          color={row === minorRow ? 'textSecondary' : 'wind'}
          value={t('method.percent', { percent: Math.round(100 * row.weight) })}
        />
      ))}
    </MethodBlock>
  );
}

export function CorrectionBlock({
  learning: { peakCorrectionKt },
}: Pick<SpotForecast, 'learning'>): ReactNode {
  const { t } = useTranslation();
  const formatSpeedDifference = useSpeedDifferenceFormatter();
  const title = t('method.correction.title');
  if (Math.abs(peakCorrectionKt) < MIN_VISIBLE_CORRECTION_KT)
    return <MethodBlock title={title} note={t('method.correction.none')} />;

  const sign = peakCorrectionKt > 0 ? 'positive' : 'negative';
  return (
    <MethodBlock title={title} note={t(`method.correction.${sign}.reason`)}>
      <Text variant="strong">
        {t(`method.correction.${sign}.amount`, { speed: formatSpeedDifference(peakCorrectionKt) })}
      </Text>
    </MethodBlock>
  );
}

export function AccuracyBlock({
  learning: { accuracy },
}: Pick<SpotForecast, 'learning'>): ReactNode {
  const { t } = useTranslation();
  const formatSpeedDifference = useSpeedDifferenceFormatter();
  const title = t('method.accuracy.title');
  if (!accuracy) return <MethodBlock title={title} note={t('method.accuracy.tooFewReports')} />;

  const { maeKt, blendMaeKt } = accuracy;
  const fullScaleKt = Math.max(maeKt, blendMaeKt, 1);
  return (
    <MethodBlock title={title} note={t('method.accuracy.note')}>
      <BarRow
        label="Whitecap"
        value={formatSpeedDifference(maeKt)}
        fraction={maeKt / fullScaleKt}
      />
      <BarRow
        label={t('method.accuracy.plainBlend')}
        value={formatSpeedDifference(blendMaeKt)}
        fraction={blendMaeKt / fullScaleKt}
        color="textSecondary"
      />
    </MethodBlock>
  );
}
