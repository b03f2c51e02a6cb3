import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';

import type { SpotForecast } from '../forecast-types';
import { MethodBlock } from './method-block';
import { SECTOR_WIDTH_DEG, ShelterRose } from './shelter-rose';

/** A spot whose lowest factor reaches this value is described as open. */
const MIN_OPEN_FACTOR = 0.95;
/** With less room beside the rose, the text goes under it. */
const MIN_TEXT_WIDTH = 125;

interface ShelterBlockProps {
  terrain: SpotForecast['terrain'];
  seawardBearingDeg: number;
  dirDeg: number | null;
}

export function ShelterBlock({ terrain, seawardBearingDeg, dirDeg }: ShelterBlockProps): ReactNode {
  const { t } = useTranslation();
  const { formatDirection } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const title = t('method.shelter.title');
  if (!terrain) return <MethodBlock title={title} note={t('method.shelter.noData')} />;

  const { factors, hasLandCover } = terrain;
  const selectedSector = dirDeg === null ? null : Math.floor(dirDeg / SECTOR_WIDTH_DEG);
  const selectedFactor = selectedSector === null ? undefined : factors[selectedSector];
  const minFactor = Math.min(...factors);
  const shelteredDirection = formatDirection((factors.indexOf(minFactor) + 0.5) * SECTOR_WIDTH_DEG);

  return (
    <MethodBlock
      title={title}
      note={t(hasLandCover ? 'method.shelter.withLandCover' : 'method.shelter.withoutLandCover')}
    >
      <View style={styles.body}>
        <ShelterRose
          factors={factors}
          seawardBearingDeg={seawardBearingDeg}
          selectedSector={selectedSector}
        />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {dirDeg !== null && selectedFactor !== undefined && (
            <Text variant="strong">
              {t('method.shelter.keeps', {
                direction: formatDirection(dirDeg),
                percent: Math.round(100 * selectedFactor),
              })}
            </Text>
          )}
          <Text variant="note" color="textSecondary">
            {minFactor >= MIN_OPEN_FACTOR
              ? t('method.shelter.open')
              : t('method.shelter.mostSheltered', {
                  direction: shelteredDirection,
                  percent: Math.round(100 * minFactor),
                })}
          </Text>
        </View>
      </View>
    </MethodBlock>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  // No `flexShrink`: Yoga ignores the basis of a row's only child that both grows and shrinks.
  texts: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xxs },
});
