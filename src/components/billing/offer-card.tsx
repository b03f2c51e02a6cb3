import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { useFollows } from '@/hooks/spots/use-follows';
import { useSpot } from '@/hooks/spots/use-spot';

import { BenefitsCard } from './benefits-card';

export function OfferCard({ spotId }: { spotId?: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <BenefitsCard title={t('billing.offer.title')}>
        <Text color="textSecondary">
          {spotId ? <LimitMessage spotId={spotId} /> : t('billing.offer.message')}
        </Text>
      </BenefitsCard>
      <Text variant="note" color="textSecondary" align="center">
        {t('billing.offer.freeNote')}
      </Text>
    </>
  );
}

function LimitMessage({ spotId }: { spotId: string }): ReactNode {
  const { t } = useTranslation();
  const name = useSpot(spotId).data?.name;
  const limit = useFollows().data?.followLimit;
  return name && limit
    ? t('billing.offer.limitMessage', { name, limit })
    : t('billing.offer.message');
}
